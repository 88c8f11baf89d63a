import { moduleMessages } from '@cavalletto/domain/modules/messages';
import { findPrerequisiteCycle } from '@cavalletto/domain/modules/prerequisites';
import type { Module } from '@cavalletto/domain/modules/types';
import { compact, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../common/database';
import { findRecord, queryRecords, requireRecords } from '../common/records';
import { RefusalError } from '../common/RefusalError';

type GraphNode = Pick<Module, 'id' | 'title' | 'prerequisiteIds'>;

export async function assertUniqueCode(
  transaction: Transaction,
  { id, code }: Pick<Module, 'id' | 'code'>,
): Promise<void> {
  const query = getCollection('modules').where('code', '==', code);
  const duplicate = (await queryRecords(query, transaction)).find((module) => module.id !== id);
  if (!duplicate) return;
  throw new RefusalError(
    'duplicate_code',
    (locale) => moduleMessages[locale].duplicateCode(code, duplicate.title),
    'code',
  );
}

export async function assertActiveTeacher(
  transaction: Transaction,
  teacherId: string,
): Promise<void> {
  const profile = await findRecord('profiles', teacherId, transaction);
  if (profile?.role === 'teacher' && profile.isActive) return;
  throw new RefusalError(
    'invalid_teacher',
    (locale) => moduleMessages[locale].inactiveTeacher,
    'teacherId',
  );
}

/** Reads the transitive prerequisites under lock, so two concurrent saves cannot close a cycle. */
async function readPrerequisiteGraph(
  transaction: Transaction,
  module: GraphNode,
): Promise<Map<string, GraphNode>> {
  const modulesById = new Map<string, GraphNode>();
  let frontier = [module];
  while (frontier.length > 0) {
    for (const node of frontier) modulesById.set(node.id, node);
    const prerequisiteIds = uniq(frontier.flatMap((node) => node.prerequisiteIds));
    const unreadIds = prerequisiteIds.filter((id) => !modulesById.has(id));
    frontier = await requireRecords('modules', unreadIds, transaction);
  }
  return modulesById;
}

/** Refuses a prerequisite that does not exist, or that leads back to `module`. */
export async function assertValidPrerequisites(
  transaction: Transaction,
  module: GraphNode,
): Promise<void> {
  const modulesById = await readPrerequisiteGraph(transaction, module);
  const cycle = findPrerequisiteCycle(module.id, modulesById);
  if (!cycle) return;
  const titles = compact(cycle.map((id) => modulesById.get(id)?.title));
  throw new RefusalError(
    'prerequisite_cycle',
    (locale) => moduleMessages[locale].prerequisiteCycle(titles),
    'prerequisiteIds',
  );
}
