import { joinTitles } from '@cavalletto/domain/modules/titles';
import { findMissingPrerequisites } from '@cavalletto/domain/study-plan/enrolment';
import { getModuleState } from '@cavalletto/domain/study-plan/moduleState';
import type { PlanModule } from '@cavalletto/domain/study-plan/planModule';
import { getCredits } from '@cavalletto/domain/study-plan/summary';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { ListRow } from '../ui/ListRow';
import { StatusIcon } from '../ui/StatusIcon';
import { ModuleStateBadge } from './ModuleStateBadge';

const STATE_ICONS = {
  passed: { icon: 'checkmark', tone: 'success' },
  in_progress: { icon: 'brush-outline', tone: 'primary' },
  locked: { icon: 'lock-closed-outline', tone: 'warning' },
  not_enrolled: { icon: 'time-outline', tone: 'neutral' },
  outside_plan: { icon: 'information', tone: 'neutral' },
} as const;

/** The student's state in a module, with its reason or the next step. */
export function ModuleStateRow({ entry }: { entry: PlanModule }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { enrolment, prerequisites } = entry;
  const state = entry.isInPlan ? getModuleState(entry) : 'outside_plan';

  function describeState(): string {
    switch (state) {
      case 'passed':
        return compact([
          enrolment?.passedAt && formatDate(enrolment.passedAt, 'dayMonthYear'),
          t('common.credits', { count: getCredits(entry) }),
        ]).join(' · ');
      case 'in_progress':
        return t(
          enrolment?.activeBookingId ? 'studyPlan.detail.booked' : 'studyPlan.detail.notBooked',
        );
      case 'locked':
        return t('studyPlan.missingPrerequisites', {
          titles: joinTitles(findMissingPrerequisites(prerequisites)),
        });
      case 'not_enrolled':
      case 'outside_plan':
        return t('studyPlan.detail.askOffice');
    }
  }

  return (
    <ListRow
      accessible
      title={t(`studyPlan.states.${state}`)}
      subtitle={describeState()}
      leading={<StatusIcon {...STATE_ICONS[state]} size={40} />}
      trailing={Boolean(enrolment?.grade) && <ModuleStateBadge entry={entry} />}
    />
  );
}
