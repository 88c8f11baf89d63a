import { isAttendancePending } from '@cavalletto/domain/attendance/access';
import { SECOND_MS } from '@cavalletto/domain/common/time';
import { range } from 'es-toolkit';
import { getRelativeTime } from '../../dev/demo/getRelativeTime';
import { getLessonId } from '../../dev/demo/lessons';
import { createOpenWindow, VALID_CODE, WRONG_CODE } from '../support/attendanceFixtures';
import { callAs } from '../support/callAs';
import {
  createEnrolment,
  createLesson,
  createProfile,
  listRecords,
  updateRecord,
} from '../support/fixtures';
import { test } from '../support/preview';

const lesson = { id: getLessonId('PIT2', Date.now()) };

function sendCode(studentId, code) {
  return callAs({ id: studentId }, 'registerAttendance', { lessonId: lesson.id, code });
}

function createOverdueLesson() {
  const module = { id: 'PIT1', teacherId: 'elena-conti' };
  return createLesson(module, {
    roomId: 'pittura',
    startsAt: getRelativeTime(Date.now(), -10, '14:00'),
  });
}

test('student attendance', async ({ context, page, preview, t }) => {
  await preview.signIn('Giulia Ferri');
  await preview.openTab('Attendance');
  await preview.captureScreen('attendance-student');
  await preview.pressButton(/^Pittura 2.*%/);
  await preview.scrollDown(260);
  await preview.captureScreen('attendance-student-can-miss');

  await preview.pressButton(t('attendance.student.all'));
  await preview.scrollDown(-2000);
  for (const id of ['MET', 'FEN', 'TIR', 'FIN'])
    await createEnrolment({ id: 'giulia-ferri' }, { id });
  await page.getByText('FIN', { exact: true }).waitFor();
  await context.setOffline(true);
  await preview.captureScreen('attendance-student-twelve-modules-offline');
});

test('register attendance', async ({ page, preview, t }) => {
  await preview.signIn('Giulia Ferri');
  await preview.openTab('Attendance');
  await createOpenWindow(lesson);
  await preview.pressButton(t('attendance.actions.register'));
  await page.getByRole('textbox').pressSequentially('482');
  await preview.captureScreen('attendance-register');
  await page.keyboard.type('911');
  await preview.pressButton(t('attendance.register.confirm'));
  await page.getByRole('alert').waitFor();
  await preview.captureScreen('attendance-register-invalid');
  await page.getByRole('textbox').fill('482 917');
  await preview.pressButton(t('attendance.register.confirm'));
  await preview.waitForText(t('attendance.yourAttendance'));
  await preview.captureScreen('attendance-register-done');
});

test('register attendance refusals', async ({ context, page, preview, t }) => {
  await createOpenWindow(lesson);
  await Promise.all(range(4).map(() => sendCode('giulia-ferri', WRONG_CODE)));
  await preview.signIn('Giulia Ferri');
  await preview.openTab('Attendance');
  await preview.pressButton(t('attendance.actions.register'));
  await callAs({ id: 'elena-conti' }, 'closeAttendance', { lessonId: lesson.id });
  await preview.waitForText(t('attendance.register.refusals.closed'));
  await preview.captureScreen('attendance-register-closed');
  await createOpenWindow(lesson);
  await page.getByRole('textbox').fill(WRONG_CODE);
  await context.setOffline(true);
  await preview.captureScreen('attendance-register-offline');
  await context.setOffline(false);
  await preview.pressButton(t('attendance.register.confirm'));
  await preview.waitForText(t('attendance.register.refusals.blocked'));
  await preview.captureScreen('attendance-register-blocked');
});

test('open attendance', async ({ context, page, preview, t }) => {
  await preview.signIn('Elena Conti');
  await preview.openTab('Attendance');
  await preview.captureScreen('attendance-teacher');
  await preview.pressButton(t('attendance.actions.open'));
  await preview.waitForText(/^\d{3} \d{3}$/);
  // A running countdown would never be at rest.
  await page.clock.setFixedTime(Date.now());
  await createOpenWindow(lesson, 22 * SECOND_MS);
  const studentIds = [
    'andrea-barbieri',
    'anna-riva',
    'camilla-de-luca',
    'giulia-ferri',
    'yuxi-chen',
  ];
  await Promise.all(studentIds.map((studentId) => sendCode(studentId, VALID_CODE)));
  await page.getByRole('switch', { name: 'Beatrice Fontana' }).click();
  await preview.waitForText(t('attendance.record.markedPresent'));
  await preview.captureScreen('attendance-open');
  await preview.pressButton(t('attendance.marking.markAllPresent'));
  await preview.captureScreen('attendance-open-mark-all');
  await preview.pressButton(t('attendance.marking.present.confirm'));
  await preview.pressButton(t('attendance.actions.close'));
  await preview.waitForText(t('attendance.window.closed'));
  await preview.captureScreen('attendance-open-closed');
  await context.setOffline(true);
  await page.getByText(t('attendance.window.closed')).waitFor({ state: 'hidden' });
  await preview.captureScreen('attendance-open-offline');
});

test('pending lesson of a teacher', async ({ preview, t }) => {
  await preview.signIn('Elena Conti');
  await preview.openTab('Attendance');
  await preview.pressButton(/^Pittura 3.*14:00/);
  await preview.captureScreen('attendance-teacher-pending');
  await preview.scrollDown(2000);
  await preview.pressButton(t('attendance.marking.nobodyAttended'));
  await preview.captureScreen('attendance-teacher-nobody');
  await preview.pressButton(t('attendance.marking.absent.confirm'));
  await preview.waitForText(t('attendance.record.markedAbsent'));
});

test('module attendance', async ({ preview, t }) => {
  await createOverdueLesson();
  await preview.signIn('Elena Conti');
  await preview.openTab('Attendance');
  await preview.pressButton(new RegExp(t('attendance.pending.overdue')));
  await preview.captureScreen('attendance-teacher-past-limit');
  await preview.pressButton(t('common.back'));
  await preview.pressButton(new RegExp(`^Pittura 2.*${t('common.year', { year: 2 })}`));
  await preview.captureScreen('attendance-module');
  await preview.pressButton(/%$/);
  await preview.captureScreen('attendance-module-student');
  await preview.pressButton(t('common.close'));
  await preview.pressButton(t('attendance.module.previousYear'));
  await preview.pressButton(t('attendance.module.previousYear'));
  await preview.captureScreen('attendance-module-empty');
});

test('pending attendance', async ({ page, preview, t }) => {
  await createOverdueLesson();
  await preview.signIn('Paola Rinaldi');
  await preview.pressButton(
    new RegExp(t('attendance.pending.link', { count: 2 }).replace('2', '\\d+')),
  );
  await preview.captureScreen('attendance-pending');
  await preview.pressButton(new RegExp(t('attendance.pending.overdue')));
  await page.getByRole('switch').first().click();
  await preview.pressButton(t('attendance.marking.present.confirm'));
  await preview.waitForText(t('common.form.checkFields'));
  await preview.captureScreen('attendance-pending-reason');
  await page.getByRole('textbox', { name: t('common.fields.reason') }).fill('Registro cartaceo');
  await preview.pressButton(t('attendance.marking.present.confirm'));
  await preview.waitForText(t('attendance.marking.corrected'));
  await preview.captureScreen('attendance-pending-corrected');
  await page.getByText(t('attendance.marking.corrected')).waitFor({ state: 'hidden' });
  await preview.pressButton(t('attendance.lesson.details'));
  await preview.waitForText(t('attendance.actions.correct'));
  await preview.captureScreen('attendance-lesson-detail');

  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('common.back'));
  const lessons = await listRecords('lessons');
  for (const { id } of lessons.filter((candidate) => isAttendancePending(candidate, Date.now())))
    await updateRecord('lessons', id, { isAttendanceRecorded: true });
  await preview.waitForText(t('attendance.pending.emptyTitle'));
  await preview.captureScreen('attendance-pending-empty');
});

test.describe('without modules', () => {
  test.use({ academy: 'empty' });

  for (const role of ['student', 'teacher']) {
    test(`${role} attendance`, async ({ preview }) => {
      await preview.signIn((await createProfile({ role })).fullName);
      await preview.openTab('Attendance');
      await preview.captureScreen(`attendance-${role}-empty`);
    });
  }
});
