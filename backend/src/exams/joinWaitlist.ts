import { randomUUID } from 'node:crypto';
import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { formatDate } from '@cavalletto/domain/common/formatDate';
import { countSeatsLeft } from '@cavalletto/domain/exams/bookingChecks';
import { waitlistMessages } from '@cavalletto/domain/exams/waitlistMessages';
import { getDatabase } from '../common/database';
import { requireRecord } from '../common/records';
import { RefusalError } from '../common/RefusalError';
import type { CallContext } from '../common/runCallable';
import { readBookingCheckInput } from './readBookingCheckInput';
import { assertChecksPass } from './seatRequest';
import { settleWaitlist } from './settleWaitlist';
import { addWaitlistEntry } from './waitlistEntries';

export async function joinWaitlist(
  { caller, now }: CallContext,
  { sessionId }: CallableInput<'joinWaitlist'>,
): Promise<CallableOutput<'joinWaitlist'>> {
  const entryId = await getDatabase().runTransaction(async (transaction) => {
    const input = await readBookingCheckInput(transaction, caller.id, sessionId, now);
    const { session, availability, waitlistEntry } = input;
    if (waitlistEntry?.sessionId === sessionId) return waitlistEntry.id;

    assertChecksPass(input, 'no_seats');
    if (countSeatsLeft(session, availability) > 0) {
      throw new RefusalError(
        'seats_available',
        (locale) => waitlistMessages[locale].seatsAvailable,
      );
    }
    if (waitlistEntry) {
      const { startsAt } = await requireRecord('examSessions', waitlistEntry.sessionId);
      throw new RefusalError('already_waiting', (locale) =>
        waitlistMessages[locale].alreadyWaiting(formatDate(startsAt, 'shortDate', locale)),
      );
    }

    const id = randomUUID();
    addWaitlistEntry(transaction, {
      id,
      sessionId,
      moduleId: session.moduleId,
      studentId: caller.id,
      createdAt: now,
    });
    return id;
  });

  // A seat can have been freed after the unlocked read of `availability`.
  await settleWaitlist(sessionId);
  return { entryId };
}
