import { test } from '../support/preview';

test.use({ academy: 'empty' });

test('sign-in', async ({ page, preview, t }) => {
  await page.goto('/');
  await preview.waitForText(t('auth.signIn'));
  await preview.captureScreen('auth-sign-in');
  await preview.signIn('Account without a profile');
  await preview.captureScreen('auth-not-enabled');
});
