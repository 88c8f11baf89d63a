import { CatalogueScreen } from '../../screens/modules/CatalogueScreen';
import { ModuleDetailScreen } from '../../screens/modules/ModuleDetailScreen';
import { ModuleFormScreen } from '../../screens/modules/ModuleFormScreen';
import { ProgrammeFormScreen } from '../../screens/modules/ProgrammeFormScreen';
import { RoomFormScreen } from '../../screens/modules/RoomFormScreen';
import type { AreaRoutes } from '../types';

export type ModulesParams = {
  ModuleDetail: { moduleId: string };
  ModuleForm: { moduleId: string } | undefined;
  RoomForm: { roomId: string } | undefined;
  ProgrammeForm: { programmeId: string } | undefined;
};

export const modulesRoutes: AreaRoutes = {
  tabs: [{ name: 'Modules', roles: ['staff'], component: CatalogueScreen }],
  stack: [
    { name: 'ModuleDetail', roles: ['staff'], component: ModuleDetailScreen },
    { name: 'ModuleForm', roles: ['staff'], component: ModuleFormScreen },
    { name: 'RoomForm', roles: ['staff'], component: RoomFormScreen },
    { name: 'ProgrammeForm', roles: ['staff'], component: ProgrammeFormScreen },
  ],
};
