import { readFile } from 'node:fs/promises';
import { requireRecord } from '../../backend/src/common/records';
import { createWaitingStudent } from '../support/examFixtures';
import { createTeacher, updateRecord } from '../support/fixtures';
import { test } from '../support/preview';

test('office exam lists and outcomes', async ({ context, page, preview, t }) => {
  const selectRadio = (name: string) => page.getByRole('radio', { name, exact: true }).click();
  await preview.signIn('Paola Rinaldi');
  await preview.openTab('Exams');
  await preview.captureScreen('exams-upcoming');
  await page.getByRole('searchbox').fill('storia');
  await preview.captureScreen('exams-search');
  await preview.pressButton(t('common.search.clear'));
  await selectRadio(t('examManagement.stages.past'));
  await preview.captureScreen('exams-past');
  await selectRadio(t('examManagement.stages.awaiting'));
  await preview.pressButton(/^Storia/);

  await preview.pressButton(t('examManagement.outcome.recordAll'));
  const choices = ['27', '30 e lode', t('examManagement.outcomes.absent')];
  for (const [index, choice] of choices.entries()) {
    await selectRadio(choice);
    await preview.pressButton(t('examManagement.outcome.saveAndNext'));
    await preview.waitForText(
      t('examManagement.outcome.overline', { position: index + 2, total: 12 }),
    );
  }
  await selectRadio('28');
  await preview.captureScreen('exams-outcome');
  await preview.pressButton(t('common.close'));
  await page.getByText(`: ${t('examManagement.outcomes.absent')}`).waitFor({ state: 'hidden' });
  await preview.captureScreen('exams-roster-outcomes');

  await preview.pressButton(/27\/30/);
  await selectRadio(t('examManagement.outcomes.failed'));
  await preview.pressButton(t('examManagement.outcome.saveCorrection'));
  await preview.captureScreen('exams-correction-refused');
  await page.getByLabel(t('examManagement.outcome.reason')).fill('Errore di trascrizione');
  await preview.pressButton(t('examManagement.outcome.saveCorrection'));
  await preview.pressButton(new RegExp(t('examManagement.outcomes.failed')));
  await preview.waitForText('Errore di trascrizione');
  await preview.captureScreen('exams-history');
  await preview.pressButton(t('common.close'));
  await preview.pressButton(/30 e lode/);
  await preview.waitForText(t('examManagement.outcome.history'));
  await preview.captureScreen('exams-correction');
  await preview.pressButton(t('common.close'));

  await updateRecord('modules', 'STA1', { isGraded: false });
  await preview.pressButton(t('examManagement.outcome.recordAll'));
  await page.getByRole('radio', { name: '28' }).waitFor({ state: 'hidden' });
  await context.setOffline(true);
  await preview.captureScreen('exams-outcome-ungraded-offline');
});

test('office exam session management', async ({ page, preview, t }) => {
  const openAction = async (label: string) => {
    await preview.pressButton(t('examManagement.manage'));
    await preview.pressButton(new RegExp(`^${label}`));
  };
  await preview.signIn('Paola Rinaldi');
  await preview.openTab('Exams');
  await preview.pressButton(/^Pittura 2/);
  await preview.captureScreen('exams-roster');
  await preview.pressButton(/Andrea Barbieri/);
  await preview.captureScreen('exams-booking-menu');
  await preview.pressButton(t('examManagement.outcome.record'));
  await preview.captureScreen('exams-early-outcome');
  await preview.pressButton(t('common.notNow'));
  await preview.pressButton(/Andrea Barbieri/);
  await preview.pressButton(t('examManagement.cancelBooking.action'));
  await preview.captureScreen('exams-cancel-booking');
  await preview.pressButton(t('common.notNow'));

  await preview.pressButton(t('examManagement.manage'));
  await preview.captureScreen('exams-manage');
  await preview.pressButton(new RegExp(`^${t('examManagement.editSession.action')}`));
  await preview.pressButton(t('common.fields.room'));
  await page.getByRole('radio', { name: 'Gipsoteca' }).click();
  await page.getByLabel(t('examManagement.form.seats'), { exact: true }).fill('60');
  await preview.captureScreen('exams-form-edit');
  await preview.pressButton(t('common.save'));

  await openAction(t('examManagement.closeBooking.action'));
  await preview.captureScreen('exams-close');
  await preview.pressButton(t('examManagement.closeBooking.action'));
  await preview.waitForText(t('examManagement.closeBooking.done'));
  await preview.captureScreen('exams-closed');
  await openAction(t('examManagement.reopenBooking.action'));
  await preview.pressButton(t('examManagement.reopenBooking.action'));
  await openAction(t('examManagement.cancelSession.action'));
  await page.getByLabel(t('common.fields.reason')).fill('Sede chiusa per allerta meteo.');
  await preview.captureScreen('exams-cancel');
  await preview.pressButton(t('examManagement.cancelSession.action'));
  await preview.waitForText(t('examManagement.cancelSession.done'));
  await preview.captureScreen('exams-cancelled');

  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('examManagement.newSession'));
  await preview.pressButton(t('examManagement.form.bookingClosesAt.date'));
  await page.locator('input[type=date]').fill('2090-01-01');
  await preview.pressButton(t('common.done'));
  await page.getByLabel(t('examManagement.form.seats'), { exact: true }).fill('1001');
  await preview.pressButton(t('examManagement.form.publish'));
  await preview.captureScreen('exams-form-refused');
});

test('teacher exams and the printed roster', async ({ page, preview, t }) => {
  const module = await requireRecord('modules', 'EST');
  const session = await requireRecord('examSessions', 'EST-first');
  await updateRecord('examSessions', session.id, { minAttendancePct: 0 });
  await createWaitingStudent(module, session, { fullName: 'Irene Colombo' });
  await preview.signIn((await requireRecord('profiles', module.teacherId)).fullName);
  await preview.openTab('Exams');
  await preview.captureScreen('exams-teacher');
  await preview.pressButton(/^Estetica/);
  await preview.captureScreen('exams-teacher-roster');
  await preview.scrollDown(2000);
  await preview.waitForText('Irene Colombo');
  await preview.captureScreen('exams-waiting-list');
  await preview.pressButton(t('examManagement.export.action'));
  await preview.captureScreen('exams-export');

  const download = page.waitForEvent('download');
  await preview.pressButton(/PDF/);
  const html = await readFile(await (await download).path(), 'utf8');
  await page.goto('about:blank');
  await page.setViewportSize({ width: 794, height: 1123 });
  await page.setContent(html);
  await page.addStyleTag({ content: 'body { padding: 40pt }' });
  await preview.captureScreen('exams-printed-roster');
});

test.describe('in an empty academy', () => {
  test.use({ academy: 'empty' });

  test('office exam lists', async ({ page, preview, t }) => {
    await preview.signIn('Paola Rinaldi');
    await preview.openTab('Exams');
    await preview.captureScreen('exams-empty');
    await page.getByRole('radio', { name: t('examManagement.stages.awaiting') }).click();
    await preview.captureScreen('exams-empty-awaiting');
    await preview.pressButton(t('examManagement.newSession'));
    await preview.waitForText(t('common.fields.addModule'));
    await preview.captureScreen('exams-form-new');
  });

  test('teacher exam list', async ({ preview }) => {
    await createTeacher();
    await preview.signIn('Elena Conti');
    await preview.openTab('Exams');
    await preview.captureScreen('exams-teacher-empty');
  });
});
