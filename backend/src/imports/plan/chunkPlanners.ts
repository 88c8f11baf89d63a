import type { ImportKind } from '@cavalletto/domain/imports/columns';
import { planEnrolments } from './planEnrolments';
import { planModules } from './planModules';
import { planPeople } from './planPeople';
import type { Chunk, ChunkPlan } from './types';

export const chunkPlanners: Record<ImportKind, (chunk: Chunk) => Promise<ChunkPlan>> = {
  people: planPeople,
  modules: planModules,
  enrolments: planEnrolments,
};
