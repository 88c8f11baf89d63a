import type { Lesson } from '@cavalletto/domain/calendar/types';
import { writeRecords } from '../../dev/demo/writeRecords';
import {
  createEnrolledStudent,
  createLesson,
  createModule,
  createTeacher,
  updateRecord,
} from './fixtures';

export const VALID_CODE = '482917';
export const WRONG_CODE = '000000';

/** Creates a module with its teacher, one enrolled student, and a lesson that starts now. */
export async function createLessonWithStudent(lessonFields: Partial<Lesson> = {}) {
  const teacher = await createTeacher();
  const module = await createModule({ teacherId: teacher.id });
  const student = await createEnrolledStudent(module);
  return { teacher, module, student, lesson: await createLesson(module, lessonFields) };
}

/** Opens the window of a lesson with VALID_CODE, issued `codeAgeMs` ago. */
export async function createOpenWindow({ id }: Pick<Lesson, 'id'>, codeAgeMs = 0) {
  const codeIssuedAt = Date.now() - codeAgeMs;
  await writeRecords({
    attendanceWindows: [{ id, lessonId: id, code: VALID_CODE, codeIssuedAt, open: true }],
  });
  await updateRecord('lessons', id, { isAttendanceOpen: true, isAttendanceRecorded: true });
}
