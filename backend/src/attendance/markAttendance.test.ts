import { DAY_MS } from '@cavalletto/domain/common/time';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { writeRecords } from '../../../dev/demo/writeRecords';
import { createLessonWithStudent } from '../../../tests/support/attendanceFixtures';
import { buildTestAttendance } from '../../../tests/support/builders';
import { callAs } from '../../../tests/support/callAs';
import {
  createEnrolledStudent,
  createProfile,
  createStaff,
  createTeacher,
  listRecords,
} from '../../../tests/support/fixtures';

function markStudents(caller, lesson, students, fields = {}) {
  const studentIds = students.map(({ id }) => id);
  return callAs(caller, 'markAttendance', {
    lessonId: lesson.id,
    studentIds,
    present: true,
    ...fields,
  });
}

describe('a teacher', () => {
  it("overwrites the student's record with source teacher", async () => {
    const { teacher, student, lesson } = await createLessonWithStudent();
    await writeRecords({ attendance: [buildTestAttendance(lesson, { studentId: student.id })] });

    await markStudents(teacher, lesson, [student], { present: false });

    expect(await listRecords('attendance')).toMatchObject([{ present: false, source: 'teacher' }]);
  });

  it('marks several students in one call', async () => {
    const { teacher, student, lesson, module } = await createLessonWithStudent();

    await markStudents(teacher, lesson, [student, await createEnrolledStudent(module)]);

    expect(await listRecords('attendance')).toMatchObject([{ present: true }, { present: true }]);
  });

  it('saves ten concurrent toggles', async () => {
    const { teacher, lesson, module } = await createLessonWithStudent();
    const students = await Promise.all(range(10).map(() => createEnrolledStudent(module)));

    await Promise.all(students.map((student) => markStudents(teacher, lesson, [student])));

    expect(await listRecords('attendance')).toHaveLength(10);
  });

  it('records a lesson that has no students', async () => {
    const { teacher, lesson } = await createLessonWithStudent();

    await markStudents(teacher, lesson, []);

    expect(await listRecords('lessons')).toMatchObject([{ isAttendanceRecorded: true }]);
  });

  it('is refused after 7 days', async () => {
    const { teacher, student, lesson } = await createLessonWithStudent({
      startsAt: Date.now() - 8 * DAY_MS,
    });

    expect(await markStudents(teacher, lesson, [student])).toMatchObject({ code: 'too_late' });
  });

  it("is refused for another teacher's module", async () => {
    const { student, lesson } = await createLessonWithStudent();

    expect(await markStudents(await createTeacher(), lesson, [student])).toMatchObject({
      code: 'forbidden',
    });
  });

  it('changes nothing when one of the students is not enrolled', async () => {
    const { teacher, student, lesson } = await createLessonWithStudent();

    const result = await markStudents(teacher, lesson, [student, await createProfile()]);

    expect(result).toMatchObject({ code: 'not_enrolled' });
    expect(await listRecords('attendance')).toEqual([]);
  });

  it('is told the limit of 1,000 students', async () => {
    const students = range(1001).map((index) => ({ id: `student-${index}` }));

    expect(await markStudents(await createTeacher(), { id: 'lesson' }, students)).toMatchObject({
      message: 'Choose at most 1,000.',
    });
  });
});

describe('staff', () => {
  it('correct a record after 7 days, with an audit entry', async () => {
    const { student, lesson } = await createLessonWithStudent({
      startsAt: Date.now() - 30 * DAY_MS,
    });
    await writeRecords({ attendance: [buildTestAttendance(lesson, { studentId: student.id })] });
    const staff = await createStaff();

    await markStudents(staff, lesson, [student], { present: false, reason: 'Left early' });

    expect(await listRecords('auditEntries')).toMatchObject([
      {
        documentPath: `attendance/${lesson.id}_${student.id}`,
        authorId: staff.id,
        previousValue: { present: true, source: 'code' },
        newValue: { present: false, source: 'teacher' },
        reason: 'Left early',
      },
    ]);
  });

  it('are refused without a reason', async () => {
    const { student, lesson } = await createLessonWithStudent();

    expect(await markStudents(await createStaff(), lesson, [student])).toMatchObject({
      code: 'reason_required',
      field: 'reason',
    });
  });

  it('leave one audit entry for a retried correction', async () => {
    const { student, lesson } = await createLessonWithStudent();
    const staff = await createStaff();

    await markStudents(staff, lesson, [student], { reason: 'Paper register' });
    await markStudents(staff, lesson, [student], { reason: 'Paper register' });

    expect(await listRecords('auditEntries')).toHaveLength(1);
  });
});
