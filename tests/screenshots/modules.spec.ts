import { createTeacher } from '../support/fixtures';
import { test } from '../support/preview';

test('modules', async ({ context, page, preview, t }) => {
  await preview.signIn('Paola Rinaldi');
  await preview.openTab('Modules');
  await preview.captureScreen('modules-list');
  await page.getByRole('searchbox').fill('scultura');
  await preview.captureScreen('modules-no-results');
  await page.getByRole('searchbox').fill('conti');
  await preview.pressButton(/^Pittura 2/);
  await preview.captureScreen('modules-detail');
  await preview.pressButton(`${t('modules.detail.markPassed')}: Anna Riva`);
  await preview.captureScreen('modules-mark-passed');
  await preview.pressButton(t('common.close'));
  await preview.scrollDown(1600);
  await preview.captureScreen('modules-detail-students');

  await preview.pressButton(t('modules.moduleForm.edit'));
  await preview.captureScreen('modules-form');
  await preview.pressButton(t('modules.fields.prerequisites'));
  await page.getByRole('searchbox').fill('pit');
  await page.getByRole('checkbox', { name: 'Pittura 3' }).click();
  await preview.captureScreen('modules-form-prerequisites');
  await preview.pressButton(t('common.done'));
  await preview.pressButton(t('modules.moduleForm.save'));
  await preview.waitForText('→');
  await preview.scrollDown(1000);
  await preview.captureScreen('modules-form-refused');

  await preview.pressButton(t('modules.fields.remove', { title: 'Pittura 3' }));
  await preview.pressButton(t('modules.archive.action.modules'));
  await preview.captureScreen('modules-archive');
  await preview.pressButton(t('modules.archive.confirm'));
  await preview.pressButton(t('common.back'));
  await preview.scrollDown(-3000);
  await preview.captureScreen('modules-detail-archived');
  await context.setOffline(true);
  await preview.pressButton(t('common.back'));
  await preview.captureScreen('modules-offline');
});

test('rooms and programmes', async ({ context, page, preview, t }) => {
  await preview.signIn('Paola Rinaldi');
  await preview.openTab('Modules');
  await page.getByRole('radio', { name: t('modules.lists.programmes.label') }).click();
  await preview.captureScreen('modules-programmes');
  await preview.pressButton(/^Pittura,/);
  await preview.waitForText('Anatomia artistica 1');
  await preview.captureScreen('modules-programme-form');
  await preview.pressButton(t('common.back'));

  await page.getByRole('radio', { name: t('modules.lists.rooms.label') }).click();
  await preview.captureScreen('modules-rooms');
  await preview.pressButton(/^Aula 4/);
  await preview.captureScreen('modules-room-form');
  await context.setOffline(true);
  await preview.captureScreen('modules-room-form-offline');
});

test.describe('empty academy', () => {
  test.use({ academy: 'empty' });

  test('first module', async ({ page, preview, t }) => {
    await createTeacher();
    await preview.signIn('Paola Rinaldi');
    await preview.openTab('Modules');
    for (const collection of ['programmes', 'rooms', 'modules']) {
      await page
        .getByRole('radio', { name: t(`modules.lists.${collection}.label`), exact: true })
        .click();
      await preview.captureScreen(`modules-empty-${collection}`);
    }

    await preview.pressButton(t('common.fields.addModule'));
    await preview.pressButton(t('modules.moduleForm.save'));
    await preview.captureScreen('modules-form-incomplete');
    for (const [field, text] of Object.entries({
      title: 'Scultura 1',
      code: 'SCU1',
      credits: '12',
      hours: '150',
    })) {
      await page
        .getByRole('textbox', { name: t(`modules.fields.${field}`), exact: true })
        .fill(text);
    }
    await preview.pressButton(t('common.fields.teacher'));
    await page.getByRole('radio', { name: 'Elena Conti' }).click();
    await preview.pressButton(t('modules.moduleForm.save'));
    await preview.waitForText(t('modules.moduleForm.done'));
    await preview.captureScreen('modules-saved');
    await preview.pressButton(/^Scultura 1/);
    await preview.captureScreen('modules-detail-empty');
  });
});
