import type { AttendanceReport } from '@cavalletto/domain/attendance/report';
import { formatPercentage } from '@cavalletto/domain/attendance/summary';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import { compact, upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useDescribeForecast } from '../../hooks/attendance/useDescribeForecast';
import { useModuleReports } from '../../hooks/attendance/useModuleReports';
import type { OwnAttendance } from '../../hooks/attendance/useOwnAttendance';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useNow } from '../../hooks/common/useNow';
import { useRecord } from '../../hooks/common/useRecords';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { CodeBoxes } from './CodeBoxes';
import { RegistrationResult } from './RegistrationResult';

function ReportCard({ report }: { report: AttendanceReport }): ReactNode {
  const { t } = useTranslation();
  const describeForecast = useDescribeForecast();
  const { percentage, presentCount, heldCount, isAtRisk } = report;
  return (
    <Card accessible>
      <Row>
        <View style={styles.titles}>
          <AppText variant="bodyStrong">{t('attendance.yourAttendance')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('attendance.lessonRatio', { presentCount, count: heldCount })}
          </AppText>
        </View>
        <AppText variant="display">{formatPercentage(percentage)}</AppText>
      </Row>
      <ProgressBar fraction={(percentage ?? 0) / 100} color={isAtRisk ? 'warning' : 'success'} />
      <AppText variant="caption" color="textSecondary">
        {describeForecast(report)}
      </AppText>
    </Card>
  );
}

interface RegistrationSuccessProps {
  lesson: Lesson;
  ownAttendance: OwnAttendance;
  /** Null when the teacher marked the student instead. */
  acceptedCode: string | null;
}

export function RegistrationSuccess({
  lesson,
  ownAttendance: { enrolment, record },
  acceptedCode,
}: RegistrationSuccessProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const now = useNow();
  const room = useRecord('rooms', lesson.roomId).data;
  const report = useModuleReports([enrolment]).data?.[0];
  const recordedTime = upperFirst(formatDate(record?.recordedAt ?? now, 'shortDateTime'));
  return (
    <View style={styles.success}>
      <RegistrationResult
        icon="checkmark"
        tone="success"
        title={t('attendance.register.done')}
        message={compact([recordedTime, room?.name]).join(' · ')}
      />
      {acceptedCode !== null && <CodeBoxes code={acceptedCode} tone="success" />}
      {record && report && <ReportCard report={report} />}
    </View>
  );
}

const styles = StyleSheet.create({ success: { gap: spacing.xxl }, titles: { flex: 1 } });
