import type { PlanEntry } from '@cavalletto/domain/study-plan/plan';
import type { PlanModule } from '@cavalletto/domain/study-plan/planModule';
import { isPassed } from '@cavalletto/domain/study-plan/summary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { PlanEntryRow } from './PlanEntryRow';

interface EntrySectionProps {
  title: string;
  caption?: string;
  entries: PlanEntry[];
}

function EntrySection({ entries, ...headerProps }: EntrySectionProps): ReactNode {
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader {...headerProps} />
      <RowGroup>
        {entries.map((entry) => (
          <PlanEntryRow key={entry.module.id} entry={entry} />
        ))}
      </RowGroup>
    </>
  );
}

export function PrerequisiteSection({
  entry: { prerequisites },
}: {
  entry: PlanModule;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EntrySection
      title={t('studyPlan.detail.prerequisites')}
      caption={t('studyPlan.detail.passedCount', {
        passedCount: prerequisites.filter(isPassed).length,
        totalCount: prerequisites.length,
      })}
      entries={prerequisites}
    />
  );
}

export function DependentSection({ entry }: { entry: PlanModule }): ReactNode {
  const { t } = useTranslation();
  return (
    <EntrySection
      title={t(isPassed(entry) ? 'studyPlan.detail.prerequisiteFor' : 'studyPlan.detail.unlocks')}
      entries={entry.dependents}
    />
  );
}
