import type { AreaRoutes } from '../types';

export type StudyPlanParams = {
  PlanModule: { moduleId: string };
};

export const studyPlanRoutes: AreaRoutes = { tabs: [], stack: [] };
