import { formatDate } from '../common/formatDate';
import type { Locale } from '../common/locale';
import { findMissingPrerequisites } from '../study-plan/enrolment';
import {
  type BookingCheckInput,
  type BookingRefusalCode,
  getBookingWindowState,
} from './bookingChecks';
import { bookingMessages } from './bookingMessages';

function describeWindowRefusal({ session, now }: BookingCheckInput, locale: Locale): string {
  const messages = bookingMessages[locale];
  switch (getBookingWindowState(session, now)) {
    case 'not_yet_open':
      return messages.opensOn(formatDate(session.bookingOpensAt, 'shortDateTime', locale));
    case 'expired':
      return messages.closedOn(formatDate(session.bookingClosesAt, 'shortDateTime', locale));
    case 'cancelled':
      return messages.sessionCancelled;
    default:
      return messages.closedByOffice;
  }
}

/** Returns the message for `code`, with the student's own figures from `input`. */
export function describeBookingRefusal(
  code: BookingRefusalCode,
  input: BookingCheckInput,
  locale: Locale,
): string {
  const messages = bookingMessages[locale];
  const { module, session, prerequisites, attendance, bookedSession } = input;
  switch (code) {
    case 'not_enrolled':
      return messages.notEnrolled(module.title);
    case 'already_passed':
      return messages.alreadyPassed(module.title);
    case 'prereq': {
      const titles = findMissingPrerequisites(prerequisites).map(({ title }) => title);
      return messages.prerequisitesMissing(titles.join(', '));
    }
    case 'attendance':
      return messages.attendanceTooLow(attendance.percentage ?? 0, session.minAttendancePct);
    case 'window':
      return describeWindowRefusal(input, locale);
    case 'no_seats':
      return messages.noSeats;
    case 'duplicate':
      if (!bookedSession) return messages.duplicate(module.title);
      return messages.duplicateOn(
        module.title,
        formatDate(bookedSession.startsAt, 'shortDateTime', locale),
      );
  }
}
