import type { AreaRoutes } from '../types';

export type ImportsParams = {
  Import: { kind: 'people' | 'modules' | 'enrolments' };
};

export const importsRoutes: AreaRoutes = { tabs: [], stack: [] };
