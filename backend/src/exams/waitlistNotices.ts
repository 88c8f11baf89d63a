import { randomUUID } from 'node:crypto';
import { buildDeepLink } from '@cavalletto/domain/common/deepLinks';
import { formatDate } from '@cavalletto/domain/common/formatDate';
import type { Locale } from '@cavalletto/domain/common/locale';
import type { BookingCheckInput, BookingRefusalCode } from '@cavalletto/domain/exams/bookingChecks';
import { describeBookingRefusal } from '@cavalletto/domain/exams/describeBookingRefusal';
import type { ExamDetails } from '@cavalletto/domain/exams/examNotices';
import type { WaitlistEntry } from '@cavalletto/domain/exams/types';
import { waitlistMessages } from '@cavalletto/domain/exams/waitlistMessages';
import { buildSystemNotice } from '@cavalletto/domain/notices/systemNotice';
import type { Notice, NoticeText } from '@cavalletto/domain/notices/types';

function buildWaitlistNotice(
  entry: WaitlistEntry,
  createText: (locale: Locale) => NoticeText,
): Notice {
  return buildSystemNotice(
    {
      id: randomUUID(),
      audience: 'profile',
      audienceValue: entry.studentId,
      category: 'office',
      pushCategory: 'booking',
      deepLink: buildDeepLink('ExamSession', entry.sessionId),
      createdAt: Date.now(),
    },
    createText,
  );
}

export function buildRemovalNotice(
  entry: WaitlistEntry,
  code: BookingRefusalCode,
  input: BookingCheckInput,
): Notice {
  return buildWaitlistNotice(entry, (locale) => ({
    title: waitlistMessages[locale].removedTitle(input.module.title),
    body: waitlistMessages[locale].removedBody(describeBookingRefusal(code, input, locale)),
  }));
}

export function buildWaitlistEndNotice(
  entry: WaitlistEntry,
  { session, module }: ExamDetails,
): Notice {
  return buildWaitlistNotice(entry, (locale) => {
    const messages = waitlistMessages[locale];
    const date = formatDate(session.startsAt, 'shortDate', locale);
    return {
      title: messages.endedTitle(module.title),
      body:
        session.status === 'cancelled'
          ? messages.sessionCancelled(date)
          : messages.noSeatFreed(date),
    };
  });
}
