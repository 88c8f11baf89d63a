import type { HeldLesson } from '@cavalletto/domain/attendance/summary';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { ListRow } from '../ui/ListRow';
import { PresenceBadge } from './PresenceBadge';

interface HeldLessonRowProps {
  heldLesson: HeldLesson;
  /** Given in a list of several modules, where it becomes the title. */
  moduleTitle?: string;
  onPress: () => void;
}

/** One line of a student's history. */
export function HeldLessonRow({
  heldLesson: { lesson, record },
  moduleTitle,
  onPress,
}: HeldLessonRowProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const source = record?.source ?? (lesson.isAttendanceRecorded ? 'none' : 'pending');
  const time = upperFirst(formatDate(lesson.startsAt, moduleTitle ? 'shortDate' : 'time'));
  return (
    <ListRow
      title={moduleTitle ?? upperFirst(formatDate(lesson.startsAt, 'longDate'))}
      subtitle={`${time} · ${t(`attendance.source.${source}`)}`}
      trailing={<PresenceBadge record={record} />}
      onPress={onPress}
    />
  );
}
