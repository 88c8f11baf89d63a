import type { Lesson } from '../calendar/types';
import { addDays, getDayRange, isSameDay } from '../common/time';
import type { Module } from '../modules/types';
import type { Profile } from '../people/types';

const TEACHER_EDIT_DAY_COUNT = 7;

export type AccessRefusalCode = 'forbidden' | 'lesson_cancelled' | 'too_early' | 'too_late';

export interface AccessInput {
  profile: Pick<Profile, 'id' | 'role'>;
  lesson: Lesson;
  module: Module;
  now: number;
}

/** Returns the last instant at which a teacher can change the attendance of `lesson`. */
export function getTeacherDeadline(lesson: Lesson): number {
  return addDays(lesson.endsAt, TEACHER_EDIT_DAY_COUNT);
}

/** Mirrors the Firestore rule for a module's enrolments and attendance records. */
export function canReadModuleAttendance(profile: AccessInput['profile'], module: Module): boolean {
  const teacherIds = [module.teacherId, ...module.substituteTeacherIds];
  return profile.role === 'staff' || teacherIds.includes(profile.id);
}

/** The lesson's own teacher and the module's teacher both manage its attendance. */
export function isLessonTeacher(profileId: string, lesson: Lesson, module: Module): boolean {
  return profileId === lesson.teacherId || profileId === module.teacherId;
}

/** Returns why `profile` cannot change the attendance of `lesson`, or null when they can. */
export function findAccessRefusal(input: AccessInput): AccessRefusalCode | null {
  const { profile, lesson, module, now } = input;
  const isStaff = profile.role === 'staff';
  if (!isStaff && !isLessonTeacher(profile.id, lesson, module)) return 'forbidden';
  if (lesson.status === 'cancelled') return 'lesson_cancelled';
  if (now < getDayRange(lesson.startsAt).startsAt) return 'too_early';
  if (!isStaff && now > getTeacherDeadline(lesson)) return 'too_late';
  return null;
}

/** Returns true when `lesson` has ended and its attendance was never taken. */
export function isAttendancePending(lesson: Lesson, now: number): boolean {
  return lesson.status !== 'cancelled' && lesson.endsAt <= now && !lesson.isAttendanceRecorded;
}

export function isRegistrationOpen(lesson: Lesson): boolean {
  return lesson.status !== 'cancelled' && lesson.isAttendanceOpen;
}

export function isLessonToday(lesson: Lesson, now: number): boolean {
  return isSameDay(lesson.startsAt, now) || isSameDay(lesson.endsAt, now);
}
