import { formatDate } from '@cavalletto/domain/common/formatDate';
import type { Locale } from '@cavalletto/domain/common/locale';
import { buildCalendarEntry } from '@cavalletto/domain/exams/calendarEntry';
import { emailMessages } from '@cavalletto/domain/notices/emailMessages';
import { getNoticeText } from '@cavalletto/domain/notices/systemNotice';
import type { ExamEvent, Notice } from '@cavalletto/domain/notices/types';
import type { Profile } from '@cavalletto/domain/people/types';
import {
  ICalAttendeeStatus,
  ICalCalendar,
  ICalCalendarMethod,
  ICalEventStatus,
} from 'ical-generator';
import { type EmailContent, renderEmailHtml, renderEmailText } from './emailTemplate';
import type { Email, Mailbox } from './smtpMailer';

interface ExamEmailInput {
  notice: Notice;
  exam: ExamEvent;
  recipient: Profile;
  sender: Mailbox;
}

/** Headers and iCalendar properties end at a line break, so a name must not contain one. */
function toSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** An iCalendar parameter is enclosed in double quotes, and has no escape sequence for them. */
function toCalendarName(name: string): string {
  return toSingleLine(name).replaceAll('"', "'");
}

function formatFullDateTime(time: number, locale: Locale): string {
  return `${formatDate(time, 'fullDate', locale)}, ${formatDate(time, 'time', locale)}`;
}

function buildContent({ notice, exam, recipient, sender }: ExamEmailInput): EmailContent {
  const { locale } = recipient;
  const messages = emailMessages[locale];
  const facts = [
    { label: messages.when, value: formatFullDateTime(exam.startsAt, locale) },
    { label: messages.where, value: exam.roomName },
  ];
  const isBeforeDeadline = notice.createdAt <= exam.bookingClosesAt;
  if (recipient.role === 'student' && !exam.isCancelled && isBeforeDeadline) {
    const deadline = formatFullDateTime(exam.bookingClosesAt, locale);
    facts.push({ label: messages.cancelUntil, value: deadline });
  }
  return {
    ...getNoticeText(notice, locale),
    locale,
    academyName: sender.name,
    greeting: messages.greeting(toSingleLine(recipient.fullName)),
    moduleTitle: exam.moduleTitle,
    dayOfMonth: formatDate(exam.startsAt, 'dayOfMonth', locale),
    month: formatDate(exam.startsAt, 'shortMonth', locale),
    isCancelled: exam.isCancelled,
    facts,
    calendarNote: exam.isCancelled ? messages.calendarRemoval : messages.calendarUpdate,
    footer: messages.footer,
  };
}

function buildCalendarAttachment(input: ExamEmailInput): Email['icalEvent'] {
  const { notice, exam, recipient, sender } = input;
  const entry = buildCalendarEntry(exam, recipient.locale);
  const method = exam.isCancelled ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.REQUEST;
  const calendar = new ICalCalendar({ method, prodId: '//Cavalletto//Exams//EN' });
  calendar.createEvent({
    id: `${exam.uid}@cavalletto`,
    sequence: exam.sequence,
    status: exam.isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    stamp: new Date(notice.createdAt),
    start: new Date(entry.startsAt),
    end: new Date(entry.endsAt),
    summary: toSingleLine(entry.title),
    location: toSingleLine(entry.location),
    organizer: { name: toCalendarName(sender.name), email: sender.address },
    attendees: [
      {
        name: toCalendarName(recipient.fullName),
        email: recipient.email,
        status: ICalAttendeeStatus.ACCEPTED,
        rsvp: false,
      },
    ],
  });
  const filename = emailMessages[recipient.locale].attachmentName;
  return { method, filename, content: calendar.toString() };
}

export function buildExamEmail(input: ExamEmailInput): Email {
  const { notice, recipient, sender } = input;
  const content = buildContent(input);
  return {
    // A retry has the same Message-ID, which lets a mail server discard a duplicate.
    messageId: `<${notice.id}.${recipient.id}.${sender.address}>`,
    to: { name: toSingleLine(recipient.fullName), address: recipient.email },
    subject: toSingleLine(content.title),
    text: renderEmailText(content),
    html: renderEmailHtml(content),
    icalEvent: buildCalendarAttachment(input),
  };
}
