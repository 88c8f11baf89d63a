// Records with valid defaults. A test overrides only the fields that matter to it.
import { randomUUID } from 'node:crypto';
import { getAttendanceId } from '@cavalletto/domain/attendance/summary';
import type { Attendance } from '@cavalletto/domain/attendance/types';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import { DAY_MS, HOUR_MS } from '@cavalletto/domain/common/time';
import type { Booking, ExamSession } from '@cavalletto/domain/exams/types';
import type { Module, Room } from '@cavalletto/domain/modules/types';
import { getAudienceKey } from '@cavalletto/domain/notices/systemNotice';
import type { Notice } from '@cavalletto/domain/notices/types';
import { buildProfile } from '@cavalletto/domain/people/profile';
import type { Profile } from '@cavalletto/domain/people/types';
import { buildEnrolment } from '@cavalletto/domain/study-plan/enrolment';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';

export function buildTestProfile(fields: Partial<Profile> = {}): Profile {
  const { id = randomUUID(), role = 'student' } = fields;
  const defaults = {
    id,
    role,
    email: `${id}@accademia.example`,
    fullName: 'Giulia Ferri',
    year: role === 'student' ? 2 : null,
    studentNumber: null,
    programmeId: null,
  };
  return {
    ...buildProfile({ ...defaults, ...fields }, Date.now() - 365 * DAY_MS),
    locale: 'en',
    ...fields,
  };
}

export function buildTestModule(fields: Partial<Module> = {}): Module {
  return {
    id: randomUUID(),
    code: 'PIT2',
    title: 'Pittura 2',
    year: 2,
    hours: 150,
    credits: 12,
    prerequisiteIds: [],
    teacherId: 'teacher',
    substituteTeacherIds: [],
    isGraded: true,
    isArchived: false,
    colorIndex: 0,
    updatedAt: 0,
    ...fields,
  };
}

export function buildTestRoom(fields: Partial<Room> = {}): Room {
  return {
    id: randomUUID(),
    name: 'Aula Magna',
    kind: 'classroom',
    capacity: 120,
    isArchived: false,
    updatedAt: 0,
    ...fields,
  };
}

/** The default attendance period covers 2020 to 2089. */
export function buildTestEnrolment(fields: Partial<Enrolment> = {}): Enrolment {
  const { studentId = 'student', moduleId = 'module' } = fields;
  const period = { startsAt: Date.UTC(2020, 0), endsAt: Date.UTC(2090, 0) };
  return { ...buildEnrolment(studentId, moduleId, period), ...fields };
}

export function buildTestLesson(fields: Partial<Lesson> = {}): Lesson {
  const { startsAt = Date.now() } = fields;
  return {
    id: randomUUID(),
    moduleId: 'module',
    teacherId: 'teacher',
    roomId: 'room',
    type: 'lesson',
    startsAt,
    endsAt: startsAt + 2 * HOUR_MS,
    status: 'scheduled',
    changeNote: null,
    previousValues: {},
    seriesId: null,
    isAttendanceOpen: false,
    isAttendanceRecorded: false,
    updatedAt: 0,
    ...fields,
  };
}

export function buildTestAttendance(lesson: Lesson, fields: Partial<Attendance> = {}): Attendance {
  const { studentId = 'student' } = fields;
  return {
    id: getAttendanceId(lesson.id, studentId),
    lessonId: lesson.id,
    moduleId: lesson.moduleId,
    studentId,
    present: true,
    source: 'code',
    recordedAt: lesson.startsAt,
    ...fields,
  };
}

/** By default booking is open now, closes in 7 days, and the exam is in 14 days. */
export function buildTestExamSession(fields: Partial<ExamSession> = {}): ExamSession {
  const now = Date.now();
  return {
    id: randomUUID(),
    moduleId: 'module',
    roomId: 'room',
    startsAt: now + 14 * DAY_MS,
    seats: 24,
    bookingOpensAt: now - 7 * DAY_MS,
    bookingClosesAt: now + 7 * DAY_MS,
    minAttendancePct: 80,
    status: 'open',
    calendarSequence: 0,
    updatedAt: 0,
    ...fields,
  };
}

export function buildTestBooking(fields: Partial<Booking> = {}): Booking {
  return {
    id: randomUUID(),
    sessionId: 'session',
    moduleId: 'module',
    studentId: 'student',
    status: 'booked',
    outcome: null,
    grade: null,
    seatNumber: 1,
    createdAt: Date.now(),
    ...fields,
  };
}

export function buildTestNotice(fields: Partial<Notice> = {}): Notice {
  const { audience = 'all', audienceValue = null, category = 'office' } = fields;
  return {
    id: randomUUID(),
    authorId: null,
    category,
    pushCategory: category,
    title: 'Office hours',
    body: 'Open from 9:30.',
    audience,
    audienceValue,
    audienceKey: getAudienceKey({ audience, audienceValue }),
    translations: null,
    deepLink: null,
    examEvent: null,
    createdAt: Date.now(),
    ...fields,
  };
}
