import type { Roster } from '@cavalletto/domain/exams/roster';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { Card } from '../ui/Card';
import { FactGrid } from '../ui/FactGrid';
import { IconText } from '../ui/IconText';
import { Row } from '../ui/Row';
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
          { label: t('examManagement.roster.exam'), value: formatDate(startsAt, 'dayMonthTime') },
          {
            label: t('examManagement.roster.deadline'),
            value: formatDate(bookingClosesAt, 'dayMonthTime'),
          },
        ]}
      />
      <Row isWrapping>
        <IconText icon="location-outline">{roster.room.name}</IconText>
        <IconText icon="person-outline">{roster.teacherName}</IconText>
        {minAttendancePct > 0 && (
          <IconText icon="stats-chart-outline">
            {t('examManagement.roster.minAttendance', { percentage: minAttendancePct })}
          </IconText>
        )}
      </Row>
      <SessionProgress exam={roster} />
      {children}
    </Card>
  );
}
