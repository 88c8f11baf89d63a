import { PlanModuleScreen } from '../../screens/study-plan/PlanModuleScreen';
import { StudyPlanScreen } from '../../screens/study-plan/StudyPlanScreen';
import type { AreaRoutes } from '../types';

export type StudyPlanParams = {
  PlanModule: { moduleId: string };
};

export const studyPlanRoutes: AreaRoutes = {
  tabs: [{ name: 'StudyPlan', roles: ['student'], component: StudyPlanScreen }],
  stack: [{ name: 'PlanModule', roles: ['student'], component: PlanModuleScreen }],
};
