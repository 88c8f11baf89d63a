import { buildSync } from 'esbuild';
import { getFunctionsBuildOptions } from './functionsBuildOptions';

buildSync(getFunctionsBuildOptions('backend/src/index.ts', 'backend/lib/index.js'));
