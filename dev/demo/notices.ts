import { buildDeepLink } from '@cavalletto/domain/common/deepLinks';
import { HOUR_MS, MINUTE_MS } from '@cavalletto/domain/common/time';
import { buildBookingNotice, describeConfirmation } from '@cavalletto/domain/exams/examNotices';
import type { Module, Room } from '@cavalletto/domain/modules/types';
import { ALL_NOTICES_ID, buildNoticeRead } from '@cavalletto/domain/notices/reads';
import { buildSystemNotice } from '@cavalletto/domain/notices/systemNotice';
import type { Notice, NoticeRead } from '@cavalletto/domain/notices/types';
import { createAuthoredNotices } from './authoredNotices';
import type { DemoExam } from './exams';
import { getRelativeTime } from './getRelativeTime';
import { getLessonId } from './lessons';
import { FEATURED_STUDENT_ID, STAFF_ID } from './people';

interface ExamRecords {
  exams: DemoExam[];
  modules: Module[];
  rooms: Room[];
}

function createTimetableNotices(now: number): Notice[] {
  const textsByModuleId = {
    ANA2: {
      en: {
        title: 'Anatomia artistica 2 has moved',
        body: 'At 14:00: Gipsoteca instead of Aula 4.',
      },
      it: {
        title: 'Anatomia artistica 2 cambia aula',
        body: 'Alle 14:00: Gipsoteca invece di Aula 4.',
      },
    },
    EST: {
      en: { title: 'Estetica is cancelled', body: 'The lesson at 16:30 will not take place.' },
      it: { title: 'Lezione annullata: Estetica', body: 'La lezione delle 16:30 non si terrà.' },
    },
  };
  return Object.entries(textsByModuleId).map(([moduleId, texts], index) =>
    buildSystemNotice(
      {
        id: `timetable-${moduleId}`,
        audience: 'module',
        audienceValue: moduleId,
        category: 'timetable',
        deepLink: buildDeepLink('LessonDetail', getLessonId(moduleId, now)),
        createdAt: now - 25 * MINUTE_MS - index * HOUR_MS,
      },
      (locale) => texts[locale],
    ),
  );
}

/** Returns the confirmation of each booking of the featured student. */
function createBookingNotices({ exams, modules, rooms }: ExamRecords): Notice[] {
  return exams.flatMap(({ session, bookings }) => {
    const booking = bookings.find(({ studentId }) => studentId === FEATURED_STUDENT_ID);
    const module = modules.find(({ id }) => id === session.moduleId);
    const room = rooms.find(({ id }) => id === session.roomId);
    if (!booking || !module || !room) return [];

    const exam = { session, module, room };
    const notice = buildBookingNotice(
      { id: `booked-${booking.id}`, booking, exam, isCancelled: false, now: booking.createdAt },
      (locale) => describeConfirmation(exam, locale),
    );
    // Without `examEvent`, seeding sends no email.
    return { ...notice, examEvent: null };
  });
}

export function createNotices(examRecords: ExamRecords, now: number): Notice[] {
  return [
    ...createTimetableNotices(now),
    ...createBookingNotices(examRecords),
    ...createAuthoredNotices(now),
  ];
}

/** Leaves each featured login only its latest notices to read. */
export function createNoticeReads(now: number): NoticeRead[] {
  const dayOffsetsByProfileId = {
    [FEATURED_STUDENT_ID]: -1,
    'marco-bellini': -4,
    'elena-conti': -2,
    [STAFF_ID]: -2,
  };
  return Object.entries(dayOffsetsByProfileId).map(([profileId, dayOffset]) =>
    buildNoticeRead(profileId, ALL_NOTICES_ID, getRelativeTime(now, dayOffset, '19:00')),
  );
}
