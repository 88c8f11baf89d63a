import type { CallableContract } from '../common/contract';

export const importCallables = {} satisfies Record<string, CallableContract>;
