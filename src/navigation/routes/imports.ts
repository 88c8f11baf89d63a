import type { ImportKind } from '@cavalletto/domain/imports/columns';
import { ImportScreen } from '../../screens/imports/ImportScreen';
import type { AreaRoutes } from '../types';

export type ImportsParams = {
  Import: { kind: ImportKind };
};

export const importsRoutes: AreaRoutes = {
  tabs: [],
  stack: [{ name: 'Import', roles: ['staff'], component: ImportScreen }],
};
