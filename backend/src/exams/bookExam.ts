import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { assertNotExpired } from '../common/expiry';
import { requireRecord } from '../common/records';
import type { CallContext } from '../common/runCallable';
import { writeConfirmationNotice } from './bookingNotices';
import { readBookingCheckInput } from './readBookingCheckInput';
import { assertChecksPass, isReplayedRequest } from './seatRequest';
import { runSeatTransaction, takeSeat } from './seats';

export async function bookExam(
  { caller, now }: CallContext,
  request: CallableInput<'bookExam'>,
): Promise<CallableOutput<'bookExam'>> {
  await runSeatTransaction(async (transaction) => {
    if (await isReplayedRequest(transaction, caller.id, request)) return;

    const input = await readBookingCheckInput(transaction, caller.id, request.sessionId, now);
    assertChecksPass(input);
    const room = await requireRecord('rooms', input.session.roomId);

    assertNotExpired(request.expiresAt, now);
    const booking = takeSeat(transaction, input, { id: request.requestId, studentId: caller.id });
    writeConfirmationNotice(transaction, booking, { ...input, room }, now);
  });
  return { bookingId: request.requestId };
}
