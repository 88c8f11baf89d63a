import { REQUEST_LIFETIME_MS } from '@cavalletto/domain/common/contract';
import { isPastDeadline, listFailedCheckCodes } from '@cavalletto/domain/exams/bookingChecks';
import type { ExamDetails } from '@cavalletto/domain/exams/examNotices';
import type { WaitlistEntry } from '@cavalletto/domain/exams/types';
import { getEnrolmentId } from '@cavalletto/domain/study-plan/enrolment';
import { compact } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { getDatabase } from '../common/database';
import { assertNotExpired } from '../common/expiry';
import { findRecord, findRecords, requireRecord } from '../common/records';
import { writeNotice } from '../notices/writeNotice';
import { readExamDetails, writeConfirmationNotice } from './bookingNotices';
import { readBookingCheckInput } from './readBookingCheckInput';
import { runSeatTransaction, takeSeat } from './seats';
import { removeWaitlistEntry } from './waitlistEntries';
import { buildRemovalNotice, buildWaitlistEndNotice } from './waitlistNotices';

const END_CONCURRENCY = 20;

async function listWaitlistEntryIds(sessionId: string): Promise<string[]> {
  return (await requireRecord('seatAvailability', sessionId)).waitlistEntryIds;
}

/** Books or removes the student of `entryId`. Returns false when they have to keep waiting. */
function promoteEntry(entryId: string): Promise<boolean> {
  const now = Date.now();
  return runSeatTransaction(async (transaction) => {
    const entry = await findRecord('waitlistEntries', entryId, transaction);
    if (!entry) return true;

    const input = await readBookingCheckInput(transaction, entry.studentId, entry.sessionId, now);
    // Check 5 reserves free seats for the waiting list, and this student is first in it.
    const failedCodes = listFailedCheckCodes({
      ...input,
      availability: { ...input.availability, waitlistEntryIds: [] },
    });
    // The office can reopen a closed exam session, so `window` does not remove anyone either.
    if (failedCodes.includes('no_seats') || failedCodes.includes('window')) return false;

    const [refusalCode] = failedCodes;
    if (refusalCode) {
      removeWaitlistEntry(transaction, entry, input.enrolment);
      writeNotice(transaction, buildRemovalNotice(entry, refusalCode, input));
      return true;
    }

    const exam = await readExamDetails(input.session);
    assertNotExpired(now + REQUEST_LIFETIME_MS, now);
    writeConfirmationNotice(transaction, takeSeat(transaction, input, entry), exam, now);
    return true;
  });
}

async function promoteWaitingStudents(sessionId: string): Promise<void> {
  const handledEntryIds = new Set<string>();
  while (true) {
    const entryId = (await listWaitlistEntryIds(sessionId)).find((id) => !handledEntryIds.has(id));
    if (!entryId || !(await promoteEntry(entryId))) return;
    handledEntryIds.add(entryId);
  }
}

function endEntry(entry: WaitlistEntry, exam: ExamDetails): Promise<void> {
  return getDatabase().runTransaction(async (transaction) => {
    if (!(await findRecord('waitlistEntries', entry.id, transaction))) return;
    const enrolment = await findRecord(
      'enrolments',
      getEnrolmentId(entry.studentId, entry.moduleId),
      transaction,
    );
    removeWaitlistEntry(transaction, entry, enrolment);
    writeNotice(transaction, buildWaitlistEndNotice(entry, exam));
  });
}

/**
 * Gives each free seat to the first waiting student who passes the checks, or ends the list when
 * booking is over. Call it after a commit that frees or adds seats or changes the booking window.
 * It never rejects, because that commit has succeeded; `settleWaitlists` repeats a failed run.
 */
export async function settleWaitlist(sessionId: string): Promise<void> {
  try {
    const entryIds = await listWaitlistEntryIds(sessionId);
    if (entryIds.length === 0) return;

    const session = await requireRecord('examSessions', sessionId);
    const isBookingOver =
      isPastDeadline(session, Date.now()) || ['cancelled', 'held'].includes(session.status);
    if (!isBookingOver) return await promoteWaitingStudents(sessionId);

    const exam = await readExamDetails(session);
    const entries = compact(await findRecords('waitlistEntries', entryIds));
    await pMap(entries, (entry) => endEntry(entry, exam), { concurrency: END_CONCURRENCY });
  } catch (error) {
    logger.error(`Settling the waiting list of sessionId ${sessionId} failed`, error);
  }
}
