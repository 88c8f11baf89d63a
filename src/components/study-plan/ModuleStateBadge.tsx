import { getModuleState } from '@cavalletto/domain/study-plan/moduleState';
import type { PlanEntry } from '@cavalletto/domain/study-plan/plan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';
import { GradeBadge } from './GradeBadge';

/** A pass shows its grade. The state `not_enrolled` has no badge: its row has a caption instead. */
export function ModuleStateBadge({ entry }: { entry: PlanEntry }): ReactNode {
  const { t } = useTranslation();
  switch (getModuleState(entry)) {
    case 'passed':
      return <GradeBadge grade={entry.enrolment?.grade ?? null} />;
    case 'in_progress':
      return <Badge tone="primary" label={t('studyPlan.states.in_progress')} />;
    case 'locked':
      return <Badge tone="neutral" label={t('studyPlan.states.locked')} />;
    case 'not_enrolled':
      return null;
  }
}
