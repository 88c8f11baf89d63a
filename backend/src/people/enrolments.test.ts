import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { writeRecords } from '../../../dev/demo/writeRecords';
import { callAs } from '../../../tests/support/callAs';
import {
  createEnrolment,
  createModule,
  createProfile,
  createStaff,
  listRecords,
} from '../../../tests/support/fixtures';
import { requireRecord } from '../common/records';

let staff;
let student;
let painting;

beforeEach(async () => {
  staff = await createStaff();
  student = await createProfile({ id: 'giulia', programmeId: 'pittura', year: 2 });
  painting = await createModule({ id: 'painting', year: 2 });
});

function enrolStudents(studentIds = ['giulia'], moduleIds = ['painting']) {
  return callAs(staff, 'enrolStudents', { studentIds, moduleIds, academicYear: 2026 });
}

describe('enrolStudents', () => {
  it('enrols each student in each module', async () => {
    await createProfile({ id: 'marco' });
    await createModule({ id: 'anatomy' });

    await enrolStudents(['giulia', 'marco', 'marco'], ['anatomy', 'painting']);

    expect((await listRecords('enrolments')).map(({ id }) => id)).toEqual([
      'giulia_anatomy',
      'giulia_painting',
      'marco_anatomy',
      'marco_painting',
    ]);
  });

  it('sets the attendance period to the academic year in Rome', async () => {
    await enrolStudents();

    expect(await listRecords('enrolments')).toMatchObject([
      {
        attendanceStartsAt: Date.parse('2026-09-01T00:00+02:00'),
        attendanceEndsAt: Date.parse('2027-09-01T00:00+02:00'),
      },
    ]);
  });

  it('adds the module to those of the profile', async () => {
    await createEnrolment(student, await createModule({ id: 'anatomy' }));

    await enrolStudents();

    expect((await requireRecord('profiles', 'giulia')).moduleIds).toEqual(['anatomy', 'painting']);
  });

  it('never resets a pass', async () => {
    const pass = await createEnrolment(student, painting, { state: 'passed', grade: 28 });

    expect(await enrolStudents()).toMatchObject({ createdCount: 0, existingCount: 1 });
    expect(await listRecords('enrolments')).toEqual([pass]);
    expect((await requireRecord('profiles', 'giulia')).moduleIds).toEqual([]);
  });

  it.each([{ role: 'teacher' }, { isActive: false }] as const)(
    'enrols nobody when one profile has %j',
    async (fields) => {
      await createProfile({ id: 'marco', fullName: 'Marco Bellini', ...fields });

      expect(await enrolStudents(['giulia', 'marco'])).toMatchObject({
        message: 'Marco Bellini is not an active student.',
      });
      expect(await listRecords('enrolments')).toEqual([]);
    },
  );

  it('refuses an archived module', async () => {
    await createModule({ id: 'mosaic', isArchived: true });

    expect(await enrolStudents(['giulia'], ['mosaic'])).toMatchObject({ code: 'module_archived' });
  });

  it('refuses an unknown module', async () => {
    expect(await enrolStudents(['giulia'], ['unknown'])).toMatchObject({ code: 'not_found' });
  });

  it('states the limit for 1,001 enrolments', async () => {
    expect(await enrolStudents(range(91).map(String), range(11).map(String))).toMatchObject({
      message: 'Create at most 1,000 enrolments at a time.',
    });
  });
});

describe('previewCohort', () => {
  async function previewCohort(moduleIds = ['painting']) {
    await writeRecords({
      programmes: [
        {
          id: 'pittura',
          name: 'Pittura',
          requiredCredits: 180,
          moduleIds,
          isArchived: false,
          updatedAt: 0,
        },
      ],
    });
    return callAs(staff, 'previewCohort', { programmeId: 'pittura', year: 2 });
  }

  it('lists only the active students of the programme and year', async () => {
    await createProfile({ programmeId: 'pittura', year: 1 });
    await createProfile({ programmeId: 'scultura', year: 2 });
    await createProfile({ programmeId: 'pittura', year: 2, isActive: false });

    expect(await previewCohort()).toMatchObject({ studentCount: 1, pendingStudentIds: ['giulia'] });
  });

  it('omits archived modules and those of another year', async () => {
    await createModule({ id: 'mosaic', year: 2, isArchived: true });
    await createModule({ id: 'thesis', year: 3 });

    expect(await previewCohort(['painting', 'mosaic', 'thesis'])).toMatchObject({
      modules: [{ moduleId: 'painting', missingCount: 1 }],
    });
  });

  it.each(['in_progress', 'passed'] as const)(
    'does not count an enrolment that is %s',
    async (state) => {
      await createEnrolment(student, painting, { state });

      expect(await previewCohort()).toMatchObject({
        pendingStudentIds: [],
        modules: [{ missingCount: 0 }],
      });
    },
  );
});

describe('setAttendancePeriod', () => {
  async function setPeriod(firstDay: string, lastDay: string) {
    const { id } = await createEnrolment(student, painting);
    return callAs(staff, 'setAttendancePeriod', {
      enrolmentId: id,
      firstDayAt: Date.parse(firstDay),
      lastDayAt: Date.parse(lastDay),
    });
  }

  it('includes the whole of the first and the last day', async () => {
    await setPeriod('2026-11-16T15:00+01:00', '2027-06-30T09:00+02:00');

    expect(await listRecords('enrolments')).toMatchObject([
      {
        attendanceStartsAt: Date.parse('2026-11-16T00:00+01:00'),
        attendanceEndsAt: Date.parse('2027-07-01T00:00+02:00'),
      },
    ]);
  });

  it('refuses a last day before the first', async () => {
    expect(await setPeriod('2026-11-16', '2026-11-15')).toMatchObject({
      code: 'invalid_input',
      field: 'lastDayAt',
    });
  });
});

describe('removeEnrolment', () => {
  it('deletes the enrolment and its entry in the profile', async () => {
    const { id } = await createEnrolment(student, painting);

    await callAs(staff, 'removeEnrolment', { enrolmentId: id });

    expect(await listRecords('enrolments')).toEqual([]);
    expect((await requireRecord('profiles', 'giulia')).moduleIds).toEqual([]);
  });

  it('refuses a passed enrolment', async () => {
    const { id } = await createEnrolment(student, painting, { state: 'passed' });

    expect(await callAs(staff, 'removeEnrolment', { enrolmentId: id })).toMatchObject({
      code: 'already_passed',
    });
  });
});
