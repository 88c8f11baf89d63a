import { expect } from '@playwright/test';
import { updateRecord } from '../support/fixtures';
import { createNotices } from '../support/noticeFixtures';
import { test } from '../support/preview';

const DRAFT_TITLE = 'Giovedì si dipinge nel chiostro';
const DRAFT_BODY =
  'Ritrovo alle 9:00 in laboratorio. Portate un cavalletto da campagna e due cartoni telati.';

test('notices of a student', async ({ context, page, preview, t }) => {
  await preview.signIn('Giulia Ferri');
  await preview.openTab('Notices');
  await preview.waitForText(`${t('notices.categories.course')} · Pittura 2`);
  await preview.captureScreen('notices-feed');
  await preview.pressButton(new RegExp(`^${t('notices.unread')}, Anatomia`));
  await preview.captureScreen('notices-detail-lesson');
  await preview.pressButton(t('notices.detail.links.LessonDetail'));
  await preview.waitForText('Davide Marino');
  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('notices.categories.deadline'));
  await preview.waitForText('Seconda rata');
  await preview.captureScreen('notices-filtered');
  await preview.pressButton(/^Bando Erasmus/);
  await preview.waitForText('Paola Rinaldi');
  await preview.captureScreen('notices-detail');
  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('notices.allCategories'));

  await context.setOffline(true);
  await preview.captureScreen('notices-offline');
  await preview.pressButton(/^Portate una tela/);
  await preview.captureScreen('notices-detail-offline');
  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('notices.markAllRead'));
  await expect(
    page.getByRole('tab', { name: t('common.tabs.Notices'), exact: true }),
  ).toBeVisible();
  await preview.captureScreen('notices-all-read');

  await context.setOffline(false);
  await page.goto('/?notifications=undetermined');
  await preview.openTab('Notices');
  await preview.captureScreen('notices-permission-prompt');
});

test('notices of a teacher', async ({ page, preview, t }) => {
  await preview.signIn('Elena Conti');
  await preview.openTab('Notices');
  await preview.captureScreen('notices-teacher-feed');
  await preview.pressButton(t('notices.composer.title'));
  await preview.pressButton(t('notices.composer.send'));
  await preview.captureScreen('notices-composer-invalid');
  await preview.pressButton(t('common.fields.module'));
  await page.getByRole('radio', { name: 'Pittura 2' }).click();
  await page.getByRole('textbox', { name: t('notices.composer.noticeTitle') }).fill(DRAFT_TITLE);
  await page.getByRole('textbox', { name: t('notices.composer.body') }).fill(DRAFT_BODY);
  await preview.waitForText(t('notices.composer.recipientCount', { count: 24 }));
  await preview.captureScreen('notices-composer-teacher');

  await page.route('**/sendNotice', (route) => route.abort(), { times: 1 });
  await preview.pressButton(t('notices.composer.send'));
  await preview.waitForText(t('common.errors.unavailable'));
  await preview.captureScreen('notices-composer-failed');
  await preview.pressButton(t('common.tryAgain'));
  await page.getByRole('radio', { name: t('notices.sources.sent') }).click();
  await preview.captureScreen('notices-sent');

  await preview.pressButton(new RegExp(`^${DRAFT_TITLE}`));
  await expect(page.getByText(t('notices.composer.done'))).toBeHidden();
  await preview.captureScreen('notices-detail-own');
  await preview.pressButton(t('notices.withdrawal.action'));
  await preview.captureScreen('notices-withdraw');
  await preview.pressButton(t('notices.withdrawal.confirm'));
  await preview.waitForText(t('notices.withdrawal.done'));
  await expect(page.getByText(DRAFT_TITLE)).toHaveCount(0);
});

test('notices of a teacher without modules', async ({ page, preview, t }) => {
  await updateRecord('profiles', 'helen-whitaker', { moduleIds: [] });
  await preview.signIn('Helen Whitaker');
  await preview.openTab('Notices');
  await page.getByRole('radio', { name: t('notices.sources.sent') }).click();
  await preview.captureScreen('notices-sent-empty');
  await preview.pressButton(t('notices.empty.sentAction'));
  await preview.captureScreen('notices-composer-no-modules');
});

test.describe('new academy', () => {
  test.use({ academy: 'empty' });

  test('notices of the office', async ({ context, page, preview, t }) => {
    await preview.signIn('Paola Rinaldi');
    await preview.openTab('Notices');
    await preview.captureScreen('notices-empty');
    await preview.pressButton(t('notices.categories.timetable'));
    await preview.captureScreen('notices-category-empty');

    await createNotices(24);
    await preview.pressButton(t('notices.allCategories'));
    await expect(async () => {
      await preview.scrollDown(3000);
      await expect(page.getByText('Notice 23')).toBeInViewport({ timeout: 500 });
    }).toPass();
    await preview.captureScreen('notices-second-page');

    await preview.pressButton(t('notices.composer.title'));
    await page.getByRole('radio', { name: t('notices.audiences.year') }).click();
    await preview.pressButton(t('notices.composer.year'));
    await page.getByRole('radio', { name: t('common.year', { year: 2 }) }).click();
    await page.getByRole('textbox', { name: t('notices.composer.noticeTitle') }).fill(DRAFT_TITLE);
    await preview.waitForText(t('notices.composer.recipientCount', { count: 0 }));
    await preview.captureScreen('notices-composer-staff');
    await context.setOffline(true);
    await preview.captureScreen('notices-composer-offline');
    await preview.pressButton(t('common.back'));
    await preview.captureScreen('notices-composer-discard');
  });
});
