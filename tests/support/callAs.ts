import { randomUUID } from 'node:crypto';
import type { CallableName } from '@cavalletto/domain/callables';
import { REQUEST_LIFETIME_MS } from '@cavalletto/domain/common/contract';
import { handleCall } from '../../backend/src/callableHandlers';

interface Identified {
  id: string;
}

/** Runs a callable in this process, through the same wrapper as a deployed one. */
export function callAs<Name extends CallableName>(caller: Identified, name: Name, input: unknown) {
  return handleCall(name, caller.id, input);
}

function getRequestExpiry() {
  return Date.now() + REQUEST_LIFETIME_MS;
}

function buildSeatRequest(session: Identified) {
  return { sessionId: session.id, requestId: randomUUID(), expiresAt: getRequestExpiry() };
}

export function bookExam(student: Identified, session: Identified, overrides: object = {}) {
  return callAs(student, 'bookExam', { ...buildSeatRequest(session), ...overrides });
}

export function cancelBooking(student: Identified, booking: Identified, overrides: object = {}) {
  return callAs(student, 'cancelBooking', {
    bookingId: booking.id,
    expiresAt: getRequestExpiry(),
    ...overrides,
  });
}

export function moveBooking(student: Identified, session: Identified, overrides: object = {}) {
  return callAs(student, 'moveBooking', { ...buildSeatRequest(session), ...overrides });
}

export function joinWaitlist(student: Identified, session: Identified) {
  return callAs(student, 'joinWaitlist', { sessionId: session.id });
}

export function leaveWaitlist(student: Identified, session: Identified) {
  return callAs(student, 'leaveWaitlist', { sessionId: session.id });
}
