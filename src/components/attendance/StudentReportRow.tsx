import type { StudentReport } from '@cavalletto/domain/attendance/report';
import { formatPercentage } from '@cavalletto/domain/attendance/summary';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';

interface StudentReportRowProps {
  report: StudentReport;
  onPress: () => void;
}

export function StudentReportRow({ report, onPress }: StudentReportRowProps): ReactNode {
  const { t } = useTranslation();
  const { student, presentCount, heldCount, percentage, forecast, isAtRisk } = report;
  const hasHistory = heldCount > 0;
  const details = compact([
    hasHistory
      ? t('attendance.lessonRatio', { presentCount, count: heldCount })
      : t('attendance.noLessonsHeld'),
    forecast?.kind === 'mustAttend' &&
      t('attendance.module.mustAttend', { count: forecast.lessonCount }),
    forecast?.kind === 'unreachable' && t('attendance.module.unreachable'),
  ]);
  return (
    <ListRow
      accessible
      hasChevron={hasHistory}
      leading={<Avatar fullName={student.fullName} />}
      title={student.fullName}
      subtitle={details.join('\n')}
      trailing={
        <AppText variant="heading" color={isAtRisk ? 'danger' : 'text'}>
          {formatPercentage(percentage)}
        </AppText>
      }
      onPress={hasHistory ? onPress : undefined}
    />
  );
}
