import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { chooseColorIndex, COLOR_SAMPLE_SIZE } from '@cavalletto/domain/modules/color';
import { getCollection, getDatabase } from '../common/database';
import { assertNoEditConflict, isAlreadySaved } from '../common/editConflict';
import { findRecord, queryRecords } from '../common/records';
import type { CallContext } from '../common/runCallable';
import { assertActiveTeacher, assertUniqueCode, assertValidPrerequisites } from './moduleChecks';
import { listSubstituteTeacherIds, writeModule } from './writeModule';

async function findLeastUsedColorIndex(year: number): Promise<number> {
  const modules = await queryRecords(
    getCollection('modules').where('year', '==', year).limit(COLOR_SAMPLE_SIZE),
  );
  return chooseColorIndex(year, modules);
}

export async function saveModule(
  { now }: CallContext,
  { expectedUpdatedAt, ...fields }: CallableInput<'saveModule'>,
): Promise<CallableOutput<'saveModule'>> {
  await getDatabase().runTransaction(async (transaction) => {
    const stored = await findRecord('modules', fields.id, transaction);
    if (isAlreadySaved(stored, fields)) return;
    assertNoEditConflict(stored, expectedUpdatedAt);
    if (fields.code !== stored?.code) await assertUniqueCode(transaction, fields);
    if (fields.teacherId !== stored?.teacherId) {
      await assertActiveTeacher(transaction, fields.teacherId);
    }
    await assertValidPrerequisites(transaction, fields);

    const module = {
      ...fields,
      substituteTeacherIds: await listSubstituteTeacherIds(stored, fields.teacherId),
      colorIndex: stored?.colorIndex ?? (await findLeastUsedColorIndex(fields.year)),
      isArchived: stored?.isArchived ?? false,
      updatedAt: now,
    };
    writeModule(transaction, module, stored);
  });
  return { id: fields.id };
}
