import type { CollectionName } from '@cavalletto/domain/collections';
import { limit, where } from 'firebase/firestore';
import { createListQuery, type LiveQuery } from '../firebase/liveQuery';

/** The records that a new academy needs, in the order in which they depend on each other. */
export const SETUP_STEPS = ['room', 'teacher', 'module', 'student', 'enrolment', 'lesson'] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];

const STEP_COLLECTIONS: Record<SetupStep, CollectionName> = {
  room: 'rooms',
  teacher: 'profiles',
  module: 'modules',
  student: 'profiles',
  enrolment: 'enrolments',
  lesson: 'lessons',
};

/** At most one record, whose existence completes `step`. */
export function querySetupRecord(step: SetupStep): LiveQuery<unknown[]> {
  const name = STEP_COLLECTIONS[step];
  return createListQuery(name, {
    key: ['setup', step],
    persistence: 'never',
    constraints: [...(name === 'profiles' ? [where('role', '==', step)] : []), limit(1)],
  });
}
