import type { CallableContract } from '../common/contract';

export const peopleCallables = {} satisfies Record<string, CallableContract>;
