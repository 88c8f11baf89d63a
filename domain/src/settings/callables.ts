import type { CallableContract } from '../common/contract';

export const settingsCallables = {} satisfies Record<string, CallableContract>;
