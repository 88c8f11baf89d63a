import { formatPercentage } from '@cavalletto/domain/attendance/summary';
import type { StudyPlan } from '@cavalletto/domain/study-plan/plan';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAttendanceSummaries } from '../../hooks/people/useAttendanceSummaries';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { ProgressBar } from '../ui/ProgressBar';
import { QueryFallback } from '../ui/QueryFallback';
import { RowGroup } from '../ui/RowGroup';
import { ModuleSummaryRow } from './ModuleSummaryRow';

/** The student's attendance in each module that they have in progress. */
export function StudentAttendance({
  studentId,
  plan,
}: {
  studentId: string;
  plan: StudyPlan;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: summaries, error } = useAttendanceSummaries(
    plan.entries.filter(({ enrolment }) => enrolment?.state === 'in_progress'),
  );

  if (!summaries) return <QueryFallback error={error} skeleton="rows" />;
  if (summaries.length === 0) {
    return (
      <EmptyState
        illustration="attendance"
        title={t('people.record.noAttendance.title')}
        message={t('people.record.noAttendance.message')}
      />
    );
  }
  return (
    <RowGroup>
      {summaries.map(({ module, presentCount, heldCount, percentage }) => (
        <ModuleSummaryRow
          key={module.id}
          module={module}
          subtitle={t('people.record.lessonCount', { presentCount, count: heldCount })}
          trailing={
            <View style={styles.meter}>
              <AppText variant="heading" align="right">
                {formatPercentage(percentage)}
              </AppText>
              <ProgressBar fraction={(percentage ?? 0) / 100} />
            </View>
          }
          onPress={() => navigation.navigate('Enrolment', { studentId, moduleId: module.id })}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ meter: { minWidth: 56, gap: spacing.xs } });
