import { ROLES } from '@cavalletto/domain/people/types';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { AreaRoutes } from '../types';

export type SettingsParams = { Settings: undefined };

export const settingsRoutes: AreaRoutes = {
  tabs: [],
  stack: [{ name: 'Settings', roles: ROLES, component: SettingsScreen }],
};
