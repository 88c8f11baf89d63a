import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanList } from '../../components/study-plan/PlanList';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useProfile } from '../../contexts/ProfileContext';
import { useStudyPlan } from '../../hooks/study-plan/useStudyPlan';

export function StudyPlanScreen(): ReactNode {
  const { t } = useTranslation();
  const student = useProfile();
  const plan = useStudyPlan(student);
  const overline = compact([
    plan.data?.programme?.name,
    student.year && t('common.year', { year: student.year }),
  ]).join(' · ');
  return (
    <Screen
      title={t('studyPlan.title')}
      overline={overline || t('studyPlan.overline')}
      isHeaderOverlapped={plan.data?.entries.length !== 0}
    >
      <QueryView query={plan} skeleton="detail">
        {(data) => <PlanList plan={data} studentYear={student.year ?? 1} />}
      </QueryView>
    </Screen>
  );
}
