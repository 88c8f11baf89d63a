import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsNarrowScreen } from '../../hooks/common/useIsNarrowScreen';
import { useLessonFilterOptions } from '../../hooks/calendar/useLessonFilterOptions';
import type { LessonFilter } from '../../services/calendar/lessonQueries';
import { Chip } from '../ui/ChipBar';
import { OptionSheet } from '../ui/OptionSheet';
import { Row } from '../ui/Row';

const FIELD_LABEL_KEYS = {
  roomId: 'common.fields.room',
  teacherId: 'common.fields.teacher',
  moduleId: 'common.fields.module',
} as const;

const FIELDS = ['roomId', 'teacherId', 'moduleId'] as const;

interface LessonFilterBarProps {
  filter: LessonFilter | null;
  onChange: (filter: LessonFilter | null) => void;
}

/** The chips wrap instead of scrolling, because a horizontal drag changes the day. */
export function LessonFilterBar({ filter, onChange }: LessonFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const [openField, setOpenField] = useState<LessonFilter['field'] | null>(null);
  const options = useLessonFilterOptions(filter?.field ?? openField);

  if (filter) {
    const option = options[filter.field].find(({ value }) => value === filter.id);
    return (
      <Row>
        <Chip
          isSelected
          label={option?.label ?? t(FIELD_LABEL_KEYS[filter.field])}
          trailingIcon="close"
          onPress={() => onChange(null)}
        />
      </Row>
    );
  }
  return (
    <Row gap="sm" isWrapping>
      {FIELDS.map((field) => (
        <Chip
          key={field}
          isSelected={false}
          label={t(FIELD_LABEL_KEYS[field])}
          trailingIcon={isNarrow ? undefined : 'chevron-down'}
          onPress={() => setOpenField(field)}
        />
      ))}
      {openField && (
        <OptionSheet
          title={t(FIELD_LABEL_KEYS[openField])}
          options={options[openField]}
          selectedValues={[]}
          onSelect={(id) => onChange({ field: openField, id })}
          onClose={() => setOpenField(null)}
        />
      )}
    </Row>
  );
}
