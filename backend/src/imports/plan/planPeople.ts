import type { Profile } from '@cavalletto/domain/people/types';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../../common/database';
import { queryRecords } from '../../common/records';
import { writeAuditEntry } from '../../common/writeAuditEntry';
import { writeProfile } from '../../people/profileRecords';
import { evaluatePerson } from './evaluatePerson';
import { evaluateRows } from './evaluateRows';
import { readProfileIndex } from './profileIndex';
import type { Chunk, ChunkPlan, RowChange } from './types';

function writePerson(
  transaction: Transaction,
  chunk: Chunk,
  { stored, record }: RowChange<Profile>,
): void {
  writeProfile(transaction, record, stored);
  if (stored) return;
  writeAuditEntry(transaction, chunk, {
    documentPath: `profiles/${record.id}`,
    previousValue: null,
    newValue: { role: record.role, email: record.email },
    reason: null,
  });
}

export async function planPeople(chunk: Chunk): Promise<ChunkPlan> {
  const [programmes, profiles] = await Promise.all([
    queryRecords(getCollection('programmes')),
    readProfileIndex(chunk),
  ]);
  const { results, changes } = await evaluateRows(chunk, (row) =>
    evaluatePerson(chunk, row, profiles, programmes),
  );
  return {
    results,
    writeChanges: (transaction) =>
      changes.forEach((change) => writePerson(transaction, chunk, change)),
  };
}
