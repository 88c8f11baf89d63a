import type { PlanEntry, StudyPlan } from '@cavalletto/domain/study-plan/plan';
import { groupPlanByYear, isPassed, type PlanYear } from '@cavalletto/domain/study-plan/summary';
import { useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { type ListSection, ScreenList } from '../ui/ScreenList';
import { SectionHeader } from '../ui/SectionHeader';
import { PastYearRow } from './PastYearRow';
import { PlanEntryRow } from './PlanEntryRow';
import { PlanSummaryCard } from './PlanSummaryCard';

interface PlanListProps {
  plan: StudyPlan;
  studentYear: number;
}

interface PlanRow {
  key: string;
  content: ReactNode;
}

function buildEntryRow(entry: PlanEntry): PlanRow {
  return { key: entry.module.id, content: <PlanEntryRow entry={entry} /> };
}

/** The plan by year. A year before `studentYear` hides its passes until it is expanded. */
export function PlanList({ plan, studentYear }: PlanListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [expandedYears, setExpandedYears] = useState<number[]>([]);

  function buildSection({
    year,
    entries,
    earnedCredits,
    totalCredits,
    isComplete,
  }: PlanYear): ListSection<PlanRow> {
    const key = String(year);
    const title = t('common.year', { year });
    const caption = t('studyPlan.yearCredits', { earnedCredits, totalCredits });
    if (year >= studentYear || !entries.some(isPassed)) {
      return {
        key,
        header: <SectionHeader title={title} caption={caption} />,
        items: entries.map(buildEntryRow),
      };
    }

    const isExpanded = expandedYears.includes(year);
    const yearRow = {
      key: 'year',
      content: (
        <PastYearRow
          title={title}
          caption={caption}
          isComplete={isComplete}
          isExpanded={isExpanded}
          onToggle={() => setExpandedYears(xor(expandedYears, [year]))}
        />
      ),
    };
    const visibleEntries = entries.filter((entry) => isExpanded || !isPassed(entry));
    return { key, items: [yearRow, ...visibleEntries.map(buildEntryRow)] };
  }

  return (
    <ScreenList
      isGrouped
      header={plan.entries.length > 0 && <PlanSummaryCard plan={plan} />}
      sections={groupPlanByYear(plan).map(buildSection)}
      getItemKey={({ key }) => key}
      renderItem={({ content }) => content}
      emptyState={
        <EmptyState
          illustration="studyPlan"
          title={t('studyPlan.empty.title')}
          message={t('studyPlan.empty.message')}
          action={{
            label: t('studyPlan.empty.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Notices' }),
          }}
        />
      }
    />
  );
}
