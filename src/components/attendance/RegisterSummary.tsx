import { calculatePercentage, formatPercentage } from '@cavalletto/domain/attendance/summary';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModuleRegister } from '../../hooks/attendance/useModuleRegister';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';

/** The average of a module's students, and the threshold that puts a student at risk. */
export function RegisterSummary({
  register: { reports, nextSession },
}: {
  register: ModuleRegister;
}): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const averagePct = calculatePercentage(
    sumBy(reports, ({ presentCount }) => presentCount),
    sumBy(reports, ({ heldCount }) => heldCount),
  );
  return (
    <Card accessible>
      <Row isJustified isWrapping>
        <AppText color="textSecondary">
          <AppText variant="display">{formatPercentage(averagePct)}</AppText>{' '}
          {t('attendance.module.average')}
        </AppText>
        <Badge tone="primary" label={t('attendance.studentCount', { count: reports.length })} />
      </Row>
      <ProgressBar fraction={(averagePct ?? 0) / 100} />
      <IconText icon="ribbon-outline">
        {nextSession
          ? t('attendance.module.threshold', {
              required: nextSession.minAttendancePct,
              date: formatDate(nextSession.startsAt, 'shortDate'),
            })
          : t('attendance.forecast.noSession')}
      </IconText>
    </Card>
  );
}
