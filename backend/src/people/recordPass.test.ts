import { DAY_MS } from '@cavalletto/domain/common/time';
import { beforeEach, describe, expect, it } from 'vitest';
import { callAs } from '../../../tests/support/callAs';
import {
  createEnrolledStudent,
  createModule,
  createStaff,
  listRecords,
  updateRecord,
} from '../../../tests/support/fixtures';
import { requireRecord } from '../common/records';

const ENROLMENT_ID = 'giulia_painting';
const PASSED_AT = Date.UTC(2025, 5, 10);

let staff;

beforeEach(async () => {
  staff = await createStaff();
  await createEnrolledStudent(await createModule({ id: 'painting', credits: 12 }), {
    id: 'giulia',
  });
});

function recordPass(fields = {}) {
  return callAs(staff, 'recordPass', {
    enrolmentId: ENROLMENT_ID,
    grade: 28,
    passedAt: PASSED_AT,
    reason: null,
    ...fields,
  });
}

function undoPass(reason = 'Wrong student') {
  return callAs(staff, 'undoPass', { enrolmentId: ENROLMENT_ID, reason });
}

function readEnrolment() {
  return requireRecord('enrolments', ENROLMENT_ID);
}

describe('recordPass', () => {
  it('stores the grade, the date and the credits', async () => {
    await recordPass();

    expect(await readEnrolment()).toMatchObject({
      state: 'passed',
      grade: 28,
      passedAt: PASSED_AT,
      earnedCredits: 12,
    });
  });

  it('removes the module from those of the profile', async () => {
    await recordPass();

    expect((await requireRecord('profiles', 'giulia')).moduleIds).toEqual([]);
  });

  it('audits a repeated request once', async () => {
    await recordPass();
    await recordPass();

    expect(await listRecords('auditEntries')).toMatchObject([
      {
        documentPath: 'enrolments/giulia_painting',
        authorId: staff.id,
        previousValue: { state: 'in_progress' },
        newValue: { state: 'passed', grade: 28, passedAt: PASSED_AT },
      },
    ]);
  });

  it('passes a module that is not graded without a grade', async () => {
    await updateRecord('modules', 'painting', { isGraded: false });

    await recordPass({ grade: null });

    expect(await readEnrolment()).toMatchObject({
      state: 'passed',
      grade: null,
      earnedCredits: 12,
    });
  });

  it.each([
    ['grade', null],
    ['grade', 17],
    ['grade', 32],
    ['passedAt', Date.now() + 2 * DAY_MS],
  ])('refuses an invalid %s (case %#)', async (field, value) => {
    expect(await recordPass({ [field]: value })).toMatchObject({ code: 'invalid_input', field });
  });

  it('refuses to replace a pass without a reason', async () => {
    await recordPass();

    expect(await recordPass({ grade: 30 })).toMatchObject({ code: 'already_passed' });
  });

  it('corrects the grade and keeps the credits earned at the time', async () => {
    await recordPass();
    await updateRecord('modules', 'painting', { credits: 6 });

    await recordPass({ grade: 31, reason: 'Typing error' });

    expect(await readEnrolment()).toMatchObject({ grade: 31, earnedCredits: 12 });
  });
});

describe('undoPass', () => {
  beforeEach(() => recordPass());

  it('returns the module to in progress', async () => {
    await undoPass();

    expect(await readEnrolment()).toMatchObject({
      state: 'in_progress',
      grade: null,
      earnedCredits: null,
    });
    expect((await requireRecord('profiles', 'giulia')).moduleIds).toEqual(['painting']);
  });

  it('audits the reason once when repeated', async () => {
    await undoPass();
    await undoPass();

    expect((await listRecords('auditEntries')).filter(({ reason }) => reason)).toMatchObject([
      { reason: 'Wrong student', previousValue: { grade: 28 } },
    ]);
  });

  it('refuses a blank reason', async () => {
    expect(await undoPass(' ')).toMatchObject({ code: 'invalid_input', field: 'reason' });
  });
});

describe('a pass earned at an exam session', () => {
  beforeEach(() =>
    updateRecord('enrolments', ENROLMENT_ID, { state: 'passed', passedBookingId: 'booking' }),
  );

  it('cannot be corrected by hand', async () => {
    expect(await recordPass({ reason: 'Typing error' })).toMatchObject({ code: 'passed_at_exam' });
  });

  it('cannot be undone by hand', async () => {
    expect(await undoPass()).toMatchObject({ code: 'passed_at_exam' });
  });
});
