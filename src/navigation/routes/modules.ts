import type { AreaRoutes } from '../types';

export type ModulesParams = {
  ModuleDetail: { moduleId: string };
  ModuleForm: { moduleId: string } | undefined;
  RoomForm: { roomId: string } | undefined;
  ProgrammeForm: { programmeId: string } | undefined;
};

export const modulesRoutes: AreaRoutes = { tabs: [], stack: [] };
