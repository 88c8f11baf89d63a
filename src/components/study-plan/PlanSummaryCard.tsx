import { formatAverageGrade } from '@cavalletto/domain/study-plan/grade';
import { MODULE_STATES } from '@cavalletto/domain/study-plan/moduleState';
import type { StudyPlan } from '@cavalletto/domain/study-plan/plan';
import { isPassed, summarizePlan } from '@cavalletto/domain/study-plan/summary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { CreditBar } from './CreditBar';

/** Credits earned out of credits required, the weighted average, and the count of each state. */
export function PlanSummaryCard({ plan }: { plan: StudyPlan }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { earnedCredits, requiredCredits, averageGrade, stateCounts } = summarizePlan(plan);
  const requiredText = t('studyPlan.summary.ofRequired', { count: requiredCredits });
  const stateTexts = MODULE_STATES.filter((state) => stateCounts[state] > 0).map((state) =>
    t(`studyPlan.summary.${state}`, { count: stateCounts[state] }),
  );
  return (
    <Card>
      <Row isJustified isWrapping gap="sm">
        <Row accessible aria-label={`${earnedCredits} ${requiredText}`} style={styles.credits}>
          <AppText variant="display">{earnedCredits}</AppText>
          <AppText color="textSecondary">{requiredText}</AppText>
        </Row>
        {averageGrade !== null && (
          <Badge
            tone="primary"
            label={t('studyPlan.summary.average', {
              average: formatAverageGrade(averageGrade, locale),
            })}
          />
        )}
      </Row>
      <CreditBar
        passes={plan.entries.filter(isPassed)}
        missingCredits={Math.max(requiredCredits - earnedCredits, 0)}
      />
      {stateTexts.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {stateTexts.join(' · ')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  credits: { flexShrink: 1, alignItems: 'baseline', columnGap: 6 },
});
