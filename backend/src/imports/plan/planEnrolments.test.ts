import { beforeEach, describe, expect, it } from 'vitest';
import { callAs } from '../../../../tests/support/callAs';
import {
  createBooking,
  createEnrolment,
  createExamSession,
  createModule,
  createProfile,
  createStaff,
  listRecords,
  updateRecord,
} from '../../../../tests/support/fixtures';
import { importAs } from '../../../../tests/support/importAs';
import { runImport } from '../../../../tests/support/runImport';
import { requireRecord } from '../../common/records';

const HEADER = 'matricola;codice;voto;data;anno accademico;email';
const PASSED_AT = Date.parse('2025-06-05T00:00+02:00');
const STORED_PASS = { state: 'passed', grade: 28, passedAt: PASSED_AT, earnedCredits: 12 };
let staff;
let student;
let module;

beforeEach(async () => {
  staff = await createStaff();
  student = await createProfile({ email: 'giulia@x.example', studentNumber: '024117' });
  module = await createModule({ code: 'PIT2', credits: 12 });
});

function importRows(...rows: string[]) {
  return importAs(staff, 'enrolments', [HEADER, ...rows], { defaults: { academicYear: 2026 } });
}

async function readStudentModuleIds() {
  return (await requireRecord('profiles', student.id)).moduleIds;
}

describe('a new enrolment', () => {
  it('is in progress in the chosen academic year', async () => {
    await importRows(';pit2;;;;Giulia@x.example');

    expect(await listRecords('enrolments')).toMatchObject([
      { state: 'in_progress', attendanceStartsAt: Date.parse('2026-09-01T00:00+02:00') },
    ]);
    expect(await readStudentModuleIds()).toEqual([module.id]);
  });

  it('takes the academic year of its row', async () => {
    await importRows('024117;PIT2;;;2025/26');

    expect(await listRecords('enrolments')).toMatchObject([
      { attendanceStartsAt: Date.parse('2025-09-01T00:00+02:00') },
    ]);
  });

  it('with a grade is passed, in the academic year of its exam', async () => {
    await importRows('024117;PIT2;30 e lode;05/06/2025');

    expect(await listRecords('enrolments')).toMatchObject([
      {
        state: 'passed',
        grade: 31,
        passedAt: PASSED_AT,
        earnedCredits: 12,
        attendanceStartsAt: Date.parse('2024-09-01T00:00+02:00'),
      },
    ]);
    expect(await readStudentModuleIds()).toEqual([]);
  });

  it('with idoneo passes a module that is not graded', async () => {
    await createModule({ code: 'ING', isGraded: false, credits: 4 });

    await importRows('024117;ING;idoneo;2025-06-05');

    expect(await listRecords('enrolments')).toMatchObject([
      { state: 'passed', grade: null, earnedCredits: 4 },
    ]);
  });

  it.each([
    ['999;PIT2', 'studentNumber', 'Nobody has this number'],
    [';PIT2', 'studentNumber', 'email or student number'],
    [';PIT2;;;;anna@x.example', 'email', 'Nobody has this email'],
    ['999;PIT2;;;;giulia@x.example', 'studentNumber', 'whose number is 024117'],
    ['024117;SCU1', 'code', 'No module has this code'],
    ['024117;PIT2;17;05/06/2025', 'grade', 'from 18 to 30'],
    ['024117;PIT2;idoneo;05/06/2025', 'grade', 'Choose a grade'],
    ['024117;PIT2;;05/06/2025', 'grade', 'exam date but no grade'],
    ['024117;PIT2;28', 'examDate', 'needs the date'],
    ['024117;PIT2;28;05/06/2098', 'examDate', 'cannot be in the future'],
  ])('is refused for the row %s', async (row, field, expectedText) => {
    expect(await importRows(row)).toMatchObject([
      { status: 'refused', field, detail: expect.stringContaining(expectedText) },
    ]);
  });

  it('finds a student number that lost its leading zero', async () => {
    await importRows('24117;PIT2');

    expect(await listRecords('enrolments')).toMatchObject([{ studentId: student.id }]);
  });

  it('is refused when a number without its zeros fits two students', async () => {
    await createProfile({ studentNumber: '0024117' });

    expect(await importRows('24117;PIT2')).toMatchObject([
      { status: 'refused', detail: expect.stringContaining('leading zeros') },
    ]);
  });

  it('is refused for a deactivated student', async () => {
    await updateRecord('profiles', student.id, { isActive: false });

    expect(await importRows('024117;PIT2')).toMatchObject([
      { field: 'studentNumber', detail: 'Giulia Ferri is not an active student.' },
    ]);
  });

  it('is refused for an archived module', async () => {
    await updateRecord('modules', module.id, { isArchived: true });

    expect(await importRows('024117;PIT2')).toMatchObject([
      { field: 'code', detail: 'Pittura 2 is archived and takes no enrolments.' },
    ]);
  });

  it('is created once when one row has the number and another the email', async () => {
    const results = await importRows('024117;PIT2', ';PIT2;;;;giulia@x.example');

    expect(results).toMatchObject([{ status: 'new' }, { status: 'refused' }]);
  });
});

describe('an enrolment in progress', () => {
  it('is passed by a grade', async () => {
    await createEnrolment(student, module);

    await importRows('024117;PIT2;28/30;05/06/2025');

    expect(await listRecords('enrolments')).toMatchObject([STORED_PASS]);
    expect(await readStudentModuleIds()).toEqual([]);
  });

  it('gets an audit entry for its pass', async () => {
    await createEnrolment(student, module);

    await importRows('024117;PIT2;28;05/06/2025');

    expect(await listRecords('auditEntries')).toMatchObject([
      { authorId: staff.id, previousValue: { grade: null }, newValue: { grade: 28 } },
    ]);
  });

  it.each(['', '2025/26'])(
    'keeps a late start for the academic year "%s"',
    async (academicYear) => {
      await createEnrolment(student, module, { attendanceStartsAt: Date.parse('2025-11-10') });

      expect(await importRows(`024117;PIT2;;;${academicYear}`)).toMatchObject([
        { status: 'unchanged' },
      ]);
    },
  );

  it('moves to another academic year that its row names', async () => {
    await createEnrolment(student, module, { attendanceStartsAt: Date.parse('2025-11-10') });

    await importRows('024117;PIT2;;;2026/27');

    expect(await listRecords('enrolments')).toMatchObject([
      { attendanceStartsAt: Date.parse('2026-09-01T00:00+02:00') },
    ]);
  });

  it('is not passed while the student has booked its exam', async () => {
    await createEnrolment(student, module);
    await createBooking(student, await createExamSession(module));

    expect(await importRows('024117;PIT2;28;05/06/2025')).toMatchObject([
      { status: 'refused', detail: expect.stringContaining('booked or waiting') },
    ]);
  });
});

describe('a passed enrolment', () => {
  it.each([
    ['28;05/06/2025', { status: 'unchanged' }],
    [';;2026/27', { status: 'unchanged' }],
    [
      '30;05/06/2025',
      {
        status: 'refused',
        detail: 'The recorded grade is 28/30. An import never changes a grade.',
      },
    ],
    ['28;06/06/2025', { status: 'refused', field: 'examDate' }],
  ])('is not changed by the cells %s', async (cells, expectedResult) => {
    const enrolment = await createEnrolment(student, module, STORED_PASS);

    expect(await importRows(`024117;PIT2;${cells}`)).toMatchObject([expectedResult]);
    expect(await listRecords('enrolments')).toEqual([enrolment]);
  });
});

describe('a module code that changes after the file is parsed', () => {
  async function callAndChangeCode(name, input) {
    const result = await callAs(staff, name, input);
    if (name === 'parseImportFile') await updateRecord('modules', module.id, { code: 'PIT3' });
    return result;
  }

  it.each([
    ['PIT2', { status: 'refused', field: 'code' }],
    ['PIT3', { status: 'new' }],
  ])('gives a row for %s the result %j', async (code, expectedResult) => {
    const content = `${HEADER}\n024117;${code};;;2025/26`;

    const results = await runImport(callAndChangeCode, 'enrolments', content);

    expect(results).toMatchObject([expectedResult]);
  });
});
