import type { AuditValue } from '@cavalletto/domain/common/auditEntry';
import { getEnrolmentId } from '@cavalletto/domain/study-plan/enrolment';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import { compact, pick, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { encodeTimes, getReference } from '../../common/database';
import { findRecords } from '../../common/records';
import { writeAuditEntry } from '../../common/writeAuditEntry';
import { writeNewEnrolments } from '../../people/enrolmentRecords';
import { toPassAuditValue } from '../../people/manualPass';
import { writePass } from '../../study-plan/passRecords';
import { findRowModule, readEnrolmentModules } from './enrolmentModules';
import { type EnrolmentLookups, evaluateEnrolment, findStudent } from './evaluateEnrolment';
import { evaluateRows } from './evaluateRows';
import { readProfileIndex } from './profileIndex';
import type { Chunk, ChunkPlan, RowChange } from './types';

const PERIOD_FIELDS = ['attendanceStartsAt', 'attendanceEndsAt'] as const;

async function readLookups(chunk: Chunk): Promise<EnrolmentLookups> {
  const [profiles, modulesByCode] = await Promise.all([
    readProfileIndex(chunk),
    readEnrolmentModules(chunk.rows),
  ]);
  const enrolmentIds = chunk.rows.map((row) => {
    const student = findStudent(row.cells, profiles);
    const module = findRowModule(row, modulesByCode);
    return student && module && getEnrolmentId(student.id, module.id);
  });
  const enrolments = await findRecords(
    'enrolments',
    uniq(compact(enrolmentIds)),
    chunk.transaction,
  );
  const storedById = new Map(compact(enrolments).map((enrolment) => [enrolment.id, enrolment]));
  return { profiles, modulesByCode, storedById };
}

function toAuditValue(enrolment: Enrolment): AuditValue {
  return { ...toPassAuditValue(enrolment), ...pick(enrolment, PERIOD_FIELDS) };
}

function updateEnrolment(transaction: Transaction, enrolment: Enrolment): void {
  const { id, grade, passedAt, earnedCredits } = enrolment;
  transaction.update(getReference('enrolments', id), encodeTimes(pick(enrolment, PERIOD_FIELDS)));
  if (passedAt === null || earnedCredits === null) return;
  writePass(transaction, enrolment, { grade, passedAt, earnedCredits, passedBookingId: null });
}

function writeEnrolments(
  transaction: Transaction,
  chunk: Chunk,
  changes: RowChange<Enrolment>[],
): void {
  const newEnrolments = changes.filter(({ stored }) => !stored).map(({ record }) => record);
  writeNewEnrolments(transaction, newEnrolments);
  for (const { stored, record } of changes) {
    if (stored) updateEnrolment(transaction, record);
    if (stored || record.state === 'passed') {
      writeAuditEntry(transaction, chunk, {
        documentPath: `enrolments/${record.id}`,
        previousValue: stored && toAuditValue(stored),
        newValue: toAuditValue(record),
        reason: null,
      });
    }
  }
}

export async function planEnrolments(chunk: Chunk): Promise<ChunkPlan> {
  const lookups = await readLookups(chunk);
  const { results, changes } = await evaluateRows(chunk, (row) =>
    evaluateEnrolment(chunk, row, lookups),
  );
  return { results, writeChanges: (transaction) => writeEnrolments(transaction, chunk, changes) };
}
