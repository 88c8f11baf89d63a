import { buildDeepLink } from '../common/deepLinks';
import { formatDate } from '../common/formatDate';
import type { Locale } from '../common/locale';
import type { Module, Room } from '../modules/types';
import { buildSystemNotice } from '../notices/systemNotice';
import type { ExamEvent, Notice, NoticeText } from '../notices/types';
import type { Booking, ExamSession } from './types';

export interface ExamDetails {
  session: ExamSession;
  module: Module;
  room: Room;
}

export interface BookingNoticeInput {
  /** Id of the notice. */
  id: string;
  booking: Booking;
  exam: ExamDetails;
  /** True when the notice ends the booking, so that its email cancels the calendar event. */
  isCancelled: boolean;
  now: number;
}

const en = {
  bookedTitle: (moduleTitle: string) => `You're booked for ${moduleTitle}`,
  bookedBody: (schedule: string, deadline: string) =>
    `${schedule}. You can cancel until ${deadline}.`,
  cancelledTitle: (moduleTitle: string) => `Booking cancelled: ${moduleTitle}`,
  cancelledBody: (schedule: string) => `You no longer have a seat for ${schedule}.`,
};

const it: typeof en = {
  bookedTitle: (moduleTitle) => `Prenotazione confermata: ${moduleTitle}`,
  bookedBody: (schedule, deadline) => `Appello di ${schedule}. Puoi annullare fino a ${deadline}.`,
  cancelledTitle: (moduleTitle) => `Prenotazione annullata: ${moduleTitle}`,
  cancelledBody: (schedule) => `Non hai più un posto all’appello di ${schedule}.`,
};

const messages = { en, it };

/** Returns, for example, "Tue 9 Feb, 09:30 · Aula Magna". */
export function describeExamSchedule({ session, room }: ExamDetails, locale: Locale): string {
  return `${formatDate(session.startsAt, 'shortDateTime', locale)} · ${room.name}`;
}

export function buildExamEvent(
  uid: string,
  { session, module, room }: ExamDetails,
  isCancelled: boolean,
): ExamEvent {
  return {
    uid,
    isCancelled,
    // A calendar applies a cancellation only when its SEQUENCE exceeds that of the last update.
    sequence: session.calendarSequence + (isCancelled ? 1 : 0),
    moduleTitle: module.title,
    roomName: room.name,
    startsAt: session.startsAt,
    bookingClosesAt: session.bookingClosesAt,
  };
}

/** Returns a personal notice about a booking, which is also pushed and emailed to its student. */
export function buildBookingNotice(
  { id, booking, exam, isCancelled, now }: BookingNoticeInput,
  createText: (locale: Locale) => NoticeText,
): Notice {
  return buildSystemNotice(
    {
      id,
      audience: 'profile',
      audienceValue: booking.studentId,
      category: 'office',
      pushCategory: 'booking',
      deepLink: buildDeepLink('Booking', booking.id),
      examEvent: buildExamEvent(booking.id, exam, isCancelled),
      createdAt: now,
    },
    createText,
  );
}

export function describeConfirmation(exam: ExamDetails, locale: Locale): NoticeText {
  const deadline = formatDate(exam.session.bookingClosesAt, 'shortDateTime', locale);
  return {
    title: messages[locale].bookedTitle(exam.module.title),
    body: messages[locale].bookedBody(describeExamSchedule(exam, locale), deadline),
  };
}

export function describeCancellation(exam: ExamDetails, locale: Locale): NoticeText {
  return {
    title: messages[locale].cancelledTitle(exam.module.title),
    body: messages[locale].cancelledBody(describeExamSchedule(exam, locale)),
  };
}
