import type { AreaRoutes } from '../types';

export type ExamManagementParams = {
  Roster: { sessionId: string };
  ExamSessionForm: { sessionId?: string; moduleId?: string } | undefined;
};

export const examManagementRoutes: AreaRoutes = { tabs: [], stack: [] };
