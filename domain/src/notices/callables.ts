import type { CallableContract } from '../common/contract';

export const noticeCallables = {} satisfies Record<string, CallableContract>;
