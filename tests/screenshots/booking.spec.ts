import { test } from '../support/preview';

test('booking', async ({ page, preview, t }) => {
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

  await page.goto('/');
  await preview.openTab('Exams');
  await page.getByRole('radio', { name: t('booking.myBookings') }).click();
  await preview.captureScreen('booking-my-bookings');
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
