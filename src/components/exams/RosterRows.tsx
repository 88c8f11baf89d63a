import { getExamResult } from '@cavalletto/domain/exams/outcome';
import type { RosterEntry, WaitingStudent } from '@cavalletto/domain/exams/roster';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { ResultBadge } from './ResultBadge';

interface BookedStudentRowProps {
  entry: RosterEntry;
  isOutcomeDue: boolean;
  onSelect?: (entry: RosterEntry) => void;
}

export function BookedStudentRow({
  entry,
  isOutcomeDue,
  onSelect,
}: BookedStudentRowProps): ReactNode {
  const { t } = useTranslation();
  const { fullName, studentNumber } = entry.student;
  const result = getExamResult(entry.booking);
  const pendingBadge = isOutcomeDue && (
    <Badge tone="neutral" label={t('examManagement.roster.toRecord')} />
  );
  return (
    <ListRow
      accessible
      title={fullName}
      subtitle={studentNumber && t('examManagement.roster.studentNumber', { studentNumber })}
      leading={<Avatar fullName={fullName} />}
      trailing={result ? <ResultBadge result={result} /> : pendingBadge}
      onPress={onSelect && (() => onSelect(entry))}
    />
  );
}

export function WaitingStudentRow({ student, position, joinedAt }: WaitingStudent): ReactNode {
  const { t } = useTranslation();
  const date = useFormatDate()(joinedAt, 'dayMonthTime');
  return (
    <ListRow
      accessible
      title={student.fullName}
      subtitle={t('examManagement.roster.waitingSince', { date })}
      leading={<Avatar fullName={student.fullName} />}
      trailing={<Badge tone="primary" label={t('examManagement.roster.position', { position })} />}
    />
  );
}
