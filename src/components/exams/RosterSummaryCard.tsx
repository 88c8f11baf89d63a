import type { Roster } from '@cavalletto/domain/exams/roster';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { Card } from '../ui/Card';
import { FactGrid } from '../ui/FactGrid';
import { IconText } from '../ui/IconText';
import { SessionProgress } from './SessionProgress';

interface RosterSummaryCardProps {
  roster: Roster;
  /** The office's actions on the exam session. */
  children: ReactNode;
}

export function RosterSummaryCard({ roster, children }: RosterSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { startsAt, bookingClosesAt, minAttendancePct } = roster.session;
  return (
    <Card>
      <FactGrid
        columnCount={2}
        facts={[
          {
            label: t('examManagement.roster.exam'),
            value: formatDate(startsAt, 'dayMonthTime'),
            caption: roster.room.name,
          },
          {
            label: t('examManagement.roster.deadline'),
            value: formatDate(bookingClosesAt, 'dayMonthTime'),
            caption: t('examManagement.roster.minAttendance', { percentage: minAttendancePct }),
          },
        ]}
      />
      <IconText icon="person-outline">{roster.teacherName}</IconText>
      <SessionProgress exam={roster} />
      {children}
    </Card>
  );
}
