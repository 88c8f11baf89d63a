import { ports } from '../../dev/ports';
import { test } from '../support/preview';

async function bookPainting({ preview, t }) {
  await preview.openTab('Exams');
  await preview.pressButton(new RegExp(`^${t('booking.book')} Pittura 2`));
  await preview.waitForText(t('settings.confirmationSent'));
}

test('settings', async ({ context, page, preview, t }) => {
  await preview.signIn('Giulia Ferri');
  await preview.pressButton(t('settings.title'));
  await page.getByRole('switch', { name: t('settings.categories.event') }).click();
  await preview.captureScreen('settings');
  await preview.pressButton(new RegExp(`^${t('settings.reminder.title')}`));
  await preview.captureScreen('settings-reminder-timing');
  await page
    .getByRole('radio', { name: t('settings.reminder.daysBefore', { dayCount: 2 }) })
    .click();
  await preview.pressButton(t('auth.signOut'));
  await preview.captureScreen('settings-sign-out');
  await preview.pressButton(t('common.notNow'));

  await context.setOffline(true);
  await preview.pressButton(new RegExp(`^${t('settings.language')}`));
  await preview.captureScreen('settings-language');
  await page.getByRole('radio', { name: /Italiano|English/, checked: false }).click();
  await preview.scrollDown(-2000);
  await preview.captureScreen('settings-offline-language-changed');
});

test('notification permission', async ({ page, preview, t }) => {
  await preview.signIn('Giulia Ferri');
  await page.goto('/?notifications=undetermined');
  await preview.openTab('Notices');
  await preview.captureScreen('settings-permission-prompt-in-feed');
  await preview.pressButton(t('settings.title'));
  await preview.captureScreen('settings-permission-request');
  await preview.pressButton(t('common.back'));
  await bookPainting({ preview, t });
  await preview.scrollDown(2000);
  await preview.captureScreen('reminder-permission-request');
  await preview.pressButton(t('settings.permission.undetermined.action'));
  await preview.waitForText(t('settings.reminder.scheduled'));

  await page.goto('/?notifications=denied');
  await preview.openTab('Exams');
  await preview.pressButton(new RegExp(`^${t('booking.viewBooking')}`));
  await page.getByText(t('settings.calendar.add')).scrollIntoViewIfNeeded();
  await preview.captureScreen('reminder-notifications-off');
  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('settings.title'));
  await preview.captureScreen('settings-notifications-off');
  page.once('dialog', (dialog) => dialog.accept());
  await preview.pressButton(t('settings.permission.denied.action'));
  await page.getByText(t('settings.permission.denied.title')).waitFor({ state: 'hidden' });
});

test('confirmation', async ({ page, preview, t }) => {
  const registration = page.waitForResponse((response) =>
    response.url().endsWith('/registerPushToken'),
  );
  await preview.signIn('Giulia Ferri');
  await registration;
  await bookPainting({ preview, t });
  await page.locator('#notification-banner').click();
  await preview.waitForText(t('booking.yourBooking'));
  await preview.captureScreen('reminder-booking-opened-from-push');
  await preview.pressButton(t('common.back'));
  await preview.captureScreen('reminder-set');
  page.once('dialog', (dialog) => dialog.accept());
  await preview.pressButton(t('settings.calendar.add'));
  await preview.waitForText(t('settings.calendar.saved'));
  await preview.captureScreen('reminder-added-to-calendar');

  await page.goto(`http://127.0.0.1:${ports.standIns}/outbox`);
  await preview.captureScreen('outbox');
  await page.setContent(await page.locator('iframe').first().getAttribute('srcdoc'));
  await preview.captureScreen('outbox-confirmation-email');
});
