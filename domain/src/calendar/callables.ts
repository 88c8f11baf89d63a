import type { CallableContract } from '../common/contract';

export const calendarCallables = {} satisfies Record<string, CallableContract>;
