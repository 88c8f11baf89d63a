import type { StudyPlan } from '@cavalletto/domain/study-plan/plan';
import { groupPlanByYear, type PlanYear } from '@cavalletto/domain/study-plan/summary';
import { useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { type ListSection, ScreenList } from '../ui/ScreenList';
import { SectionHeader } from '../ui/SectionHeader';
import { CompletedYearRow } from './CompletedYearRow';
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

/** The plan by year. A completed year before `studentYear` is collapsed to one row. */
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
    const entryRows = entries.map((entry) => ({
      key: entry.module.id,
      content: <PlanEntryRow entry={entry} />,
    }));
    if (!isComplete || year >= studentYear) {
      return { key, header: <SectionHeader title={title} caption={caption} />, items: entryRows };
    }

    const isExpanded = expandedYears.includes(year);
    const yearRow = {
      key: 'year',
      content: (
        <CompletedYearRow
          title={title}
          caption={caption}
          isExpanded={isExpanded}
          onToggle={() => setExpandedYears(xor(expandedYears, [year]))}
        />
      ),
    };
    return { key, items: isExpanded ? [yearRow, ...entryRows] : [yearRow] };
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
