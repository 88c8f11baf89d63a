import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import type { ExamDetails } from '@cavalletto/domain/exams/examNotices';
import { managementMessages } from '@cavalletto/domain/exams/managementMessages';
import { describeMove } from '@cavalletto/domain/exams/managementNotices';
import { isExamMoved } from '@cavalletto/domain/exams/sessionSchedule';
import type { ExamSession } from '@cavalletto/domain/exams/types';
import type { Transaction } from 'firebase-admin/firestore';
import { getDatabase, getReference, toTimestamp } from '../common/database';
import { assertNoEditConflict, isAlreadySaved } from '../common/editConflict';
import { findRecord, requireRecord } from '../common/records';
import { RefusalError } from '../common/RefusalError';
import type { CallContext } from '../common/runCallable';
import { readExamDetails } from './bookingNotices';
import { type ExamChange, writeStudentNotice, writeTeacherNotice } from './managementNotices';
import { renumberSeats } from './renumberSeats';
import { listSessionBookings } from './sessionBookings';
import { assertNotCancelled } from './sessionStatus';
import { settleWaitlist } from './settleWaitlist';

function createArchivedRefusal(name: string, field: string): RefusalError {
  return new RefusalError('archived', (locale) => managementMessages[locale].archived(name), field);
}

/** Locks the module and room of `session`. An archived one is accepted only if `stored` has it. */
async function lockExamDetails(
  transaction: Transaction,
  session: ExamSession,
  stored: ExamSession | null,
): Promise<ExamDetails> {
  const module = await requireRecord('modules', session.moduleId, transaction);
  const room = await requireRecord('rooms', session.roomId, transaction);
  if (module.isArchived && module.id !== stored?.moduleId) {
    throw createArchivedRefusal(module.title, 'moduleId');
  }
  if (room.isArchived && room.id !== stored?.roomId) {
    throw createArchivedRefusal(room.name, 'roomId');
  }
  return { session, module, room };
}

async function createSession(transaction: Transaction, session: ExamSession): Promise<void> {
  await lockExamDetails(transaction, session, null);
  transaction.create(getReference('examSessions', session.id), session);
  transaction.create(getReference('seatAvailability', session.id), {
    id: session.id,
    startsAt: session.startsAt,
    activeBookingCount: 0,
    takenSeatNumbers: [],
    waitlistEntryIds: [],
  });
}

async function updateSession(
  transaction: Transaction,
  stored: ExamSession,
  edited: ExamSession,
): Promise<void> {
  const isModuleChanged = edited.moduleId !== stored.moduleId;
  const isMoved = isExamMoved(stored, edited);
  const session = { ...edited, calendarSequence: stored.calendarSequence + (isMoved ? 1 : 0) };
  const exam = await lockExamDetails(transaction, session, stored);
  const previousExam = await readExamDetails(stored);
  // Every booking and cancellation writes `seatAvailability`, so its lock keeps `bookings` current.
  await requireRecord('seatAvailability', session.id, transaction);
  const bookings = await listSessionBookings(session.id);
  const seatedBookings = bookings.filter(({ status }) => status !== 'cancelled');

  if (isModuleChanged && bookings.length > 0) {
    throw new RefusalError(
      'module_locked',
      (locale) => managementMessages[locale].moduleLocked,
      'moduleId',
    );
  }
  if (session.seats < seatedBookings.length) {
    throw new RefusalError(
      'seats_below_booked',
      (locale) => managementMessages[locale].seatsBelowBooked(seatedBookings.length),
      'seats',
    );
  }

  transaction.set(getReference('examSessions', session.id), session);
  transaction.update(getReference('seatAvailability', session.id), {
    startsAt: toTimestamp(session.startsAt),
  });
  renumberSeats(transaction, session, seatedBookings);
  if (!isMoved) return;

  const change: ExamChange = {
    exam,
    isCancelled: false,
    now: session.updatedAt,
    createText: (locale) => describeMove(exam, previousExam, locale),
  };
  writeTeacherNotice(transaction, change);
  for (const booking of bookings.filter(({ status }) => status === 'booked')) {
    writeStudentNotice(transaction, booking, change);
  }
}

export async function saveExamSession(
  { now }: CallContext,
  { expectedUpdatedAt, ...fields }: CallableInput<'saveExamSession'>,
): Promise<CallableOutput<'saveExamSession'>> {
  await getDatabase().runTransaction(async (transaction) => {
    const stored = await findRecord('examSessions', fields.id, transaction);
    if (isAlreadySaved(stored, fields)) return;
    assertNoEditConflict(stored, expectedUpdatedAt);

    const savedFields = { ...fields, updatedAt: now };
    if (!stored) {
      return createSession(transaction, { ...savedFields, status: 'open', calendarSequence: 0 });
    }
    assertNotCancelled(stored);
    return updateSession(transaction, stored, { ...stored, ...savedFields });
  });

  await settleWaitlist(fields.id);
  return { sessionId: fields.id };
}
