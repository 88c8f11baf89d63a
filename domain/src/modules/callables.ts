import type { CallableContract } from '../common/contract';

export const moduleCallables = {} satisfies Record<string, CallableContract>;
