import { CURRENT_DATA_FORMAT } from '../../backend/src/migrateDatabase';
import { createAttendance } from './attendance';
import { createModules, createProgramme, createRooms } from './catalogue';
import { createEnrolments } from './enrolments';
import { applyBookings, createExams } from './exams';
import { createLessons } from './lessons';
import { createNoticeReads, createNotices } from './notices';
import { createStaffProfile, createStudents, createTeachers } from './people';
import { type RecordSet, writeRecords } from './writeRecords';

export function createDemoAcademy(now: number): RecordSet {
  const modules = createModules(now);
  const rooms = createRooms(now);
  const students = createStudents(now);
  const lessons = modules.flatMap((module) => createLessons(module, now));
  const initialEnrolments = students.flatMap((student) => createEnrolments(student, modules, now));
  const exams = createExams(initialEnrolments, now);
  const enrolments = initialEnrolments.map((enrolment) => applyBookings(enrolment, exams, modules));

  function listModuleIds(profileId: string): string[] {
    const taughtModules = modules.filter(({ teacherId }) => teacherId === profileId);
    const activeEnrolments = enrolments.filter(
      ({ studentId, state }) => studentId === profileId && state === 'in_progress',
    );
    return [
      ...taughtModules.map(({ id }) => id),
      ...activeEnrolments.map(({ moduleId }) => moduleId),
    ];
  }

  return {
    metadata: [CURRENT_DATA_FORMAT],
    profiles: [createStaffProfile(now), ...createTeachers(now), ...students].map((profile) => ({
      ...profile,
      moduleIds: listModuleIds(profile.id),
    })),
    programmes: [createProgramme(modules, now)],
    rooms,
    modules,
    enrolments,
    lessons,
    attendance: enrolments.flatMap((enrolment) => createAttendance(enrolment, lessons)),
    examSessions: exams.map(({ session }) => session),
    seatAvailability: exams.map(({ availability }) => availability),
    bookings: exams.flatMap(({ bookings }) => bookings),
    notices: createNotices({ exams, modules, rooms }, now),
    noticeReads: createNoticeReads(now),
  };
}

export function seedDemoAcademy(now: number): Promise<void> {
  return writeRecords(createDemoAcademy(now));
}

export function seedFirstStaff(now: number): Promise<void> {
  return writeRecords({ profiles: [createStaffProfile(now)] });
}
