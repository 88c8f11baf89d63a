import type { CallableContract } from '../common/contract';

export const examManagementCallables = {} satisfies Record<string, CallableContract>;
