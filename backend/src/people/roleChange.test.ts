import { DAY_MS } from '@cavalletto/domain/common/time';
import { beforeEach, describe, expect, it } from 'vitest';
import { callAs } from '../../../tests/support/callAs';
import {
  createBookableExam,
  createBooking,
  createLesson,
  createModule,
  createProfile,
  createStaff,
  createTeacher,
  listRecords,
} from '../../../tests/support/fixtures';
import { requireRecord } from '../common/records';

let staff;

beforeEach(async () => {
  staff = await createStaff();
});

function changeRole(profile, role, caller = staff) {
  return callAs(caller, 'saveProfile', { ...profile, expectedUpdatedAt: profile.updatedAt, role });
}

describe('a role change', () => {
  it('grants access from the next request', async () => {
    const teacher = await createTeacher();

    await changeRole(teacher, 'staff');

    expect(await changeRole(await createProfile(), 'teacher', teacher)).toMatchObject({ ok: true });
  });

  it('removes access from the next request', async () => {
    await changeRole(staff, 'teacher', await createStaff());

    expect(await changeRole(await createProfile(), 'teacher')).toMatchObject({ code: 'forbidden' });
  });

  it('is audited', async () => {
    await changeRole(await createTeacher(), 'staff');

    expect(await listRecords('auditEntries')).toMatchObject([
      { authorId: staff.id, previousValue: { role: 'teacher' }, newValue: { role: 'staff' } },
    ]);
  });

  it('is refused for the last active staff profile', async () => {
    await createStaff({ isActive: false });

    expect(await changeRole(staff, 'teacher')).toMatchObject({ code: 'last_staff' });
  });

  it('leaves one of two staff profiles that demote themselves concurrently', async () => {
    const colleague = await createStaff();

    const results = await Promise.all(
      [staff, colleague].map((profile) => changeRole(profile, 'teacher', profile)),
    );

    expect(results.filter(({ ok }) => !ok)).toMatchObject([{ code: 'last_staff' }]);
  });

  it('names the modules of a teacher', async () => {
    const teacher = await createTeacher();
    await createModule({ teacherId: teacher.id, title: 'Estetica' });

    expect(await changeRole(teacher, 'staff')).toMatchObject({
      code: 'role_in_use',
      message: 'The role cannot change yet. Modules to reassign: Estetica.',
    });
  });

  it('names the future lessons of a substitute', async () => {
    const teacher = await createTeacher();
    await createLesson(await createModule(), {
      teacherId: teacher.id,
      startsAt: Date.UTC(2090, 0, 9, 8),
    });

    expect(await changeRole(teacher, 'staff')).toMatchObject({
      message: expect.stringContaining('reassign or cancel: 1, from Mon 9 Jan, 09:00.'),
    });
  });

  it('names the bookings and enrolments of a student', async () => {
    const { student, session } = await createBookableExam();
    await createBooking(student, session);

    expect(await changeRole(student, 'teacher')).toMatchObject({
      message: expect.stringContaining(
        'Bookings to cancel: Pittura 2. Enrolments to remove: Pittura 2.',
      ),
    });
  });

  it('is not blocked by archived modules, or by past and cancelled lessons', async () => {
    const teacher = await createTeacher();
    const module = await createModule({ teacherId: teacher.id, isArchived: true });
    await createLesson(module, { startsAt: Date.now() - DAY_MS });
    await createLesson(module, { startsAt: Date.now() + DAY_MS, status: 'cancelled' });

    await changeRole(teacher, 'staff');

    expect(await requireRecord('profiles', teacher.id)).toMatchObject({
      role: 'staff',
      moduleIds: [],
    });
  });
});
