import type { CallableContract } from '../common/contract';

export const attendanceCallables = {} satisfies Record<string, CallableContract>;
