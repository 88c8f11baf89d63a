import { getModuleState } from '@cavalletto/domain/study-plan/moduleState';
import type { PlanModule } from '@cavalletto/domain/study-plan/planModule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ModuleFactsCard } from '../../components/modules/ModuleFactsCard';
import { ModuleScreen } from '../../components/modules/ModuleScreen';
import { EnrolmentAttendanceCard } from '../../components/study-plan/EnrolmentAttendanceCard';
import { ExamHistory } from '../../components/study-plan/ExamHistory';
import { ModuleExamOffers } from '../../components/study-plan/ModuleExamOffers';
import { ModuleStateRow } from '../../components/study-plan/ModuleStateRow';
import { DependentSection, PrerequisiteSection } from '../../components/study-plan/RelatedModules';
import { QueryView } from '../../components/ui/QueryView';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { usePlanModule } from '../../hooks/study-plan/usePlanModule';
import type { StackScreenProps } from '../../navigation/types';

/** The student's next step comes first: the prerequisites when locked, otherwise the exam dates. */
function PlanModuleSections({ entry }: { entry: PlanModule }): ReactNode {
  const { t } = useTranslation();
  const state = getModuleState(entry);
  return (
    <ScreenScrollView>
      <ModuleFactsCard module={entry.module}>
        <ModuleStateRow entry={entry} />
      </ModuleFactsCard>
      {state === 'locked' && <PrerequisiteSection entry={entry} />}
      {state !== 'passed' && <ModuleExamOffers moduleId={entry.module.id} />}
      {entry.enrolment && (
        <>
          <SectionHeader title={t('studyPlan.detail.attendance')} />
          <EnrolmentAttendanceCard enrolment={entry.enrolment} />
          <SectionHeader title={t('studyPlan.detail.history')} />
          <ExamHistory enrolment={entry.enrolment} />
        </>
      )}
      {state !== 'locked' && <PrerequisiteSection entry={entry} />}
      <DependentSection entry={entry} />
    </ScreenScrollView>
  );
}

export function PlanModuleScreen({ route }: StackScreenProps<'PlanModule'>): ReactNode {
  const planModule = usePlanModule(route.params.moduleId);
  return (
    <ModuleScreen module={planModule.data?.module}>
      <QueryView query={planModule} skeleton="detail">
        {(entry) => <PlanModuleSections entry={entry} />}
      </QueryView>
    </ModuleScreen>
  );
}
