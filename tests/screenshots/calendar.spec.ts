import { formatDate } from '@cavalletto/domain/common/formatDate';
import { addDays, getWeekRange, HOUR_MS, toDateKey } from '@cavalletto/domain/common/time';
import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getRelativeTime } from '../../dev/demo/getRelativeTime';
import { getLessonId } from '../../dev/demo/lessons';
import { FEATURED_STUDENT_ID } from '../../dev/demo/people';
import { callAs } from '../support/callAs';
import { createRoom, createTeacher, listRecords, updateRecord } from '../support/fixtures';
import { editLesson } from '../support/lessonCalls';
import { test } from '../support/preview';

/** Opens the date or time picker `label`, and confirms `text`. */
async function pickValue(page: Page, t: TFunction, label: string, text: string) {
  await page.getByRole('button', { name: label, exact: true }).click();
  await page.locator('input[type=date], input[type=time]').fill(text);
  await page.getByRole('button', { name: t('common.done'), exact: true }).click();
}

async function pickOption(page: Page, label: string, option: string | RegExp) {
  await page.getByRole('button', { name: label, exact: true }).last().click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

async function showWeek(page: Page, t: TFunction) {
  await page
    .getByRole('radio', { name: t('calendar.modes.week') })
    .or(page.getByRole('button', { name: t('calendar.showMode.week') }))
    .click();
}

test('student calendar', async ({ context, page, preview, t }) => {
  const now = Date.now();
  const lessonId = getLessonId('PIT2', now);
  const startsAt = Math.floor(now / HOUR_MS) * HOUR_MS;
  await updateRecord('lessons', lessonId, { startsAt, endsAt: startsAt + 4 * HOUR_MS });
  await callAs({ id: 'elena-conti' }, 'openAttendance', { lessonId });
  await preview.signIn('Giulia Ferri');
  await preview.waitForText(t('attendance.actions.register'));
  await preview.captureScreen('calendar-day');
  await preview.pressButton(/^Pittura 2/);
  await preview.captureScreen('calendar-lesson-now');
  await preview.pressButton(t('common.back'));

  await editLesson(
    { id: getLessonId('ANA2', now) },
    {
      teacherId: 'chiara-lombardi',
      startsAt: getRelativeTime(now, 0, '13:30'),
      endsAt: getRelativeTime(now, 0, '15:00'),
    },
  );
  await preview.waitForText('Chiara Lombardi');
  await preview.scrollDown(200);
  await preview.captureScreen('calendar-changes');
  await preview.pressButton(/^Anatomia artistica 2/);
  await preview.captureScreen('calendar-lesson-changed');
  await preview.pressButton(t('common.back'));

  await pickValue(page, t, t('calendar.goToDate'), toDateKey(addDays(getWeekRange(now).endsAt, 5)));
  await preview.captureScreen('calendar-empty');

  const bookings = await listRecords('bookings');
  const booking = bookings.find(({ studentId }) => studentId === FEATURED_STUDENT_ID);
  const session = (await listRecords('examSessions')).find(({ id }) => id === booking.sessionId);
  await pickValue(page, t, t('calendar.goToDate'), toDateKey(session.startsAt));
  await preview.waitForText(t('calendar.exam.booked'));
  await preview.captureScreen('calendar-exam');

  await preview.pressButton(t('calendar.today'));
  await context.setOffline(true);
  await preview.captureScreen('calendar-offline');
  await showWeek(page, t);
  await preview.pressButton(t('calendar.nextWeek'));
  await preview.captureScreen('calendar-week-offline');
});

test('teacher calendar', async ({ locale, page, preview, t }) => {
  const findSelectedDay = (time: number) =>
    page
      .locator('[aria-selected=true]')
      .and(page.getByLabel(formatDate(time, 'longDate', locale === 'it-IT' ? 'it' : 'en')));

  await preview.signIn('Elena Conti');
  await preview.captureScreen('calendar-teacher');
  await preview.pressButton(/^Pittura 2/);
  await preview.captureScreen('calendar-teacher-lesson');
  await preview.pressButton(t('common.back'));

  await page.mouse.move(280, 300);
  await page.mouse.down();
  await page.mouse.move(100, 300, { steps: 10 });
  await page.mouse.up();
  await expect(findSelectedDay(addDays(Date.now(), 1))).toBeInViewport();
  await pickValue(page, t, t('calendar.goToDate'), toDateKey(addDays(Date.now(), 800)));
  await expect(findSelectedDay(addDays(Date.now(), 800))).toBeInViewport();
  await preview.captureScreen('calendar-no-next-lesson');

  await preview.pressButton(t('calendar.today'));
  await showWeek(page, t);
  await preview.captureScreen('calendar-week');
});

test('pickers without options', async ({ context, page, preview, t }) => {
  await preview.signIn('Paola Rinaldi');
  await preview.pressButton(/^Anatomia artistica 2/);
  await page.getByRole('button', { name: t('common.edit'), exact: true }).waitFor();
  await page.route('**/Listen/**', () => undefined);
  await preview.pressButton(t('common.edit'));
  await preview.captureScreen('calendar-form-loading', { isLoading: true });
  await preview.waitForText(t('common.form.optionsFailed'));
  await preview.captureScreen('calendar-form-load-error');
  await context.setOffline(true);
  await preview.captureScreen('calendar-form-offline');
});

test('staff calendar', async ({ page, preview, t }) => {
  await preview.signIn('Paola Rinaldi');
  await preview.captureScreen('calendar-staff');
  await preview.pressButton(t('common.fields.room'));
  await preview.captureScreen('calendar-staff-filter-sheet');
  await page.getByRole('radio', { name: 'Gipsoteca' }).click();
  await preview.captureScreen('calendar-staff-filtered');

  await preview.pressButton(/^Anatomia artistica 2/);
  await preview.captureScreen('calendar-staff-lesson');
  await preview.pressButton(t('common.edit'));
  await pickOption(page, t('common.fields.room'), 'Laboratorio di Pittura');
  await pickValue(page, t, t('calendar.fields.start'), '12:00');
  await preview.waitForText(t('calendar.overlap.canSave'));
  await preview.captureScreen('calendar-form-edit');
  await preview.pressButton(t('calendar.form.saveChange'));
  await preview.waitForText(t('calendar.form.saved'));
  await expect(page.getByText(t('calendar.form.saved'))).toBeHidden();

  await preview.pressButton(t('calendar.cancelLesson.action'));
  await page.getByLabel(t('calendar.fields.reason')).fill('Sciopero dei trasporti');
  await preview.captureScreen('calendar-cancel');
  await preview.pressButton(t('calendar.cancelLesson.confirm'));
  await preview.waitForText(t('calendar.cancelLesson.done'));
  await preview.captureScreen('calendar-lesson-cancelled');
  await expect(page.getByText(t('calendar.cancelLesson.done'))).toBeHidden();
  await preview.pressButton(t('calendar.restoreLesson.action'));
  await preview.captureScreen('calendar-restore');
  await preview.pressButton(t('common.close'));
  await preview.pressButton(t('common.back'));

  await preview.pressButton(t('calendar.form.newLesson'));
  await preview.pressButton(t('calendar.form.add', { count: 1 }));
  await preview.captureScreen('calendar-form-refused');
  await page.getByRole('switch').click();
  await page.getByRole('checkbox').nth(2).click();
  await preview.scrollDown(1000);
  await preview.captureScreen('calendar-form-series');
});

test.describe('new academy', () => {
  test.use({ academy: 'empty' });

  test('set-up checklist', async ({ preview, t }) => {
    await preview.signIn('Paola Rinaldi');
    await preview.waitForText(t('calendar.setup.title'));
    await preview.captureScreen('calendar-setup');
    await Promise.all([createRoom(), createTeacher()]);
    await preview.waitForText(t('calendar.setup.progress', { completedCount: 2, stepCount: 6 }));
    await preview.captureScreen('calendar-setup-progress');
  });
});
