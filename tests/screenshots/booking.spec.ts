import { createProfile } from '../support/fixtures';
import { test } from '../support/preview';

test('booking', async ({ preview, t }) => {
  await preview.signIn('Giulia Ferri');
  await preview.openTab('Exams');
  await preview.captureScreen('booking-open-sessions');
  await preview.pressButton(/^Pittura 2/);
  await preview.captureScreen('booking-eligible');
  await preview.pressButton(t('booking.book'));
  await preview.waitForText(t('booking.confirmation.greeting', { name: 'Giulia' }));
  await preview.captureScreen('booking-confirmation');
  await preview.pressButton(t('common.done'));
  await preview.pressButton(t('booking.viewBooking'));
  await preview.captureScreen('booking-detail');
  await preview.pressButton(t('booking.cancellation.action'));
  await preview.captureScreen('booking-cancel');
  await preview.pressButton(t('booking.cancellation.confirm'));
  await preview.waitForText(t('booking.cancellation.done'));
  await preview.captureScreen('booking-cancelled');
});

test('booking refusals', async ({ context, page, preview, t }) => {
  await preview.signIn('Giulia Ferri');
  await preview.openTab('Exams');
  await preview.pressButton(/^Anatomia artistica 2/);
  await preview.pressButton(t('booking.book'));
  await page.getByRole('alert').waitFor();
  await preview.captureScreen('booking-refused');
  await preview.pressButton(t('common.back'));
  await preview.scrollDown(820);
  await preview.captureScreen('booking-ineligible-sessions');
  await preview.scrollDown(-2000);
  await context.setOffline(true);
  await preview.captureScreen('booking-offline');
});

test('my bookings', async ({ page, preview, t }) => {
  await preview.signIn('Giulia Ferri');
  await preview.openTab('Exams');
  await page.getByRole('radio', { name: t('booking.myBookings') }).click();
  await preview.captureScreen('booking-my-bookings');
});

test('waiting list, date change and prerequisite', async ({ page, preview, t }) => {
  await preview.signIn('Giulia Ferri');
  await page.goto('/exams/EST-first');
  await preview.waitForText(t('booking.joinWaitlist.action'));
  await preview.captureScreen('booking-full');
  await preview.pressButton(t('booking.joinWaitlist.action'));
  await preview.waitForText(t('booking.joinWaitlist.done'));
  await preview.captureScreen('booking-waiting');
  await page.goto('/exams/STA2-second');
  await preview.pressButton(t('booking.moveBooking.action'));
  await preview.captureScreen('booking-move');
  await page.goto('/exams/INC-first');
  await preview.waitForText(t('booking.advice.seeSessions'));
  await preview.captureScreen('booking-prerequisite');
  await page.goto('/exams/unknown');
  await preview.waitForText(t('common.notFound.title'));
  await preview.captureScreen('booking-not-found');
});

test('empty exams', async ({ page, preview, t }) => {
  await createProfile({ fullName: 'Nora Villa' });
  await preview.signIn('Nora Villa');
  await preview.openTab('Exams');
  await preview.captureScreen('booking-no-sessions');
  await page.getByRole('radio', { name: t('booking.myBookings') }).click();
  await preview.captureScreen('booking-no-bookings');
});

test('unresponsive server', async ({ page, preview, t }) => {
  await preview.signIn('Giulia Ferri');
  await preview.openTab('Exams');
  await page.route('**/bookExam', () => undefined);
  await preview.pressButton(new RegExp(`^${t('booking.book')} Pittura 2`));
  await preview.captureScreen('booking-submitting');
  await preview.waitForText(t('common.tryAgain'));
  await preview.captureScreen('booking-timeout');

  await page.route('**/Listen/**', () => undefined);
  await page.goto('/exams/FEN-first');
  await page.getByRole('progressbar').waitFor();
  await preview.captureScreen('booking-loading', { isLoading: true });
  await preview.waitForText(t('common.errors.loadTitle'));
  await preview.captureScreen('booking-load-error');
});
