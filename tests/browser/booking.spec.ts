import { expect } from '@playwright/test';
import { Preview, test } from '../support/preview';

test('the demo student books an exam and cancels it', async ({ page, preview }) => {
  await preview.signIn('Giulia Ferri');
  await preview.openTab('Exams');
  await expect(page.getByText('4 of 24 seats left')).toBeVisible();

  await preview.pressButton(/^Book Pittura 2/);
  await expect(page.getByRole('heading', { name: 'You’re booked' })).toBeVisible();
  await preview.pressButton('Done');
  await expect(page.getByText('3 of 24 seats left')).toBeVisible();

  await preview.pressButton(/^View booking/);
  await preview.pressButton('Cancel');
  await preview.pressButton('Cancel booking');
  await preview.waitForText(/^Booking cancelled$/);
  await preview.pressButton('Back');
  await expect(page.getByText('4 of 24 seats left')).toBeVisible();
});

test('two tabs hold two accounts', async ({ context, page, preview, t }) => {
  await preview.signIn('Giulia Ferri');
  await new Preview(await context.newPage(), t, 'browser').signIn('Marco Bellini');

  await page.reload();

  await expect(page.getByRole('button', { name: 'Settings' })).toHaveText('GF');
});
