import { formatPercentage, summarizeAttendance } from '@cavalletto/domain/attendance/summary';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttendanceHistories } from '../../hooks/attendance/useAttendanceHistories';
import { useNow } from '../../hooks/common/useNow';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { SectionFallback } from '../ui/SectionFallback';

export function EnrolmentAttendanceCard({ enrolment }: { enrolment: Enrolment }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const histories = useAttendanceHistories([enrolment]);
  const history = histories.data?.get(enrolment.moduleId);
  if (!history) return <SectionFallback error={histories.error} />;

  const { presentCount, heldCount, percentage } = summarizeAttendance(history, enrolment, now);
  return (
    <Card accessible>
      <Row isJustified>
        <AppText variant="bodyStrong">
          {heldCount === 0
            ? t('studyPlan.detail.noLessons')
            : t('studyPlan.detail.lessonCount', { presentCount, count: heldCount })}
        </AppText>
        <AppText variant="title">{formatPercentage(percentage)}</AppText>
      </Row>
      {percentage !== null && <ProgressBar fraction={percentage / 100} />}
    </Card>
  );
}
