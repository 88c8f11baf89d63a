import { buildLessonEntry } from '@cavalletto/domain/calendar/agenda';
import { describeLesson } from '@cavalletto/domain/calendar/describeLesson';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import { isSameDay } from '@cavalletto/domain/common/time';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../contexts/LocaleContext';
import type { LessonFormValues } from '../../hooks/calendar/useLessonForm';
import { useLessonReferences } from '../../hooks/calendar/useLessonReferences';
import {
  type OverlapField,
  useOverlappingLessons,
} from '../../hooks/calendar/useOverlappingLessons';
import { Banner } from '../ui/Banner';

interface OverlapWarningProps {
  field: OverlapField;
  values: LessonFormValues;
  /** Null for a new lesson. */
  lesson: Lesson | null;
}

/** Names the first other lesson that has the form's room or teacher, and counts the rest. */
export function OverlapWarning({ field, values, lesson }: OverlapWarningProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const [overlap, ...laterOverlaps] = useOverlappingLessons(field, values, lesson);
  const references = useLessonReferences(overlap && [buildLessonEntry(overlap)]).data;
  if (!overlap || !references) return null;

  const { module, date, start, end, room, teacher } = describeLesson(
    overlap,
    {},
    references,
    locale,
  );
  const times = `${start.text}–${end.text}`;
  return (
    <Banner
      tone="warning"
      title={t(`calendar.overlap.${field}`, {
        room: room.text,
        teacher: teacher.text,
        time: isSameDay(overlap.startsAt, values.startsAt) ? times : `${date.text}, ${times}`,
      })}
      message={compact([
        t('calendar.overlap.module', { module: module.text }),
        laterOverlaps.length > 0 && t('calendar.overlap.more', { count: laterOverlaps.length }),
        t('calendar.overlap.canSave'),
      ]).join(' ')}
    />
  );
}
