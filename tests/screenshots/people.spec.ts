import { formatAcademicYear } from '@cavalletto/domain/common/formatDate';
import { getAcademicYear } from '@cavalletto/domain/common/time';
import { expect } from '@playwright/test';
import { test } from '../support/preview';

const ACADEMIC_YEAR = formatAcademicYear(getAcademicYear(Date.now()));

test.beforeEach(async ({ preview }) => {
  await preview.signIn('Paola Rinaldi');
  await preview.openTab('People');
});

function selectRadio(page, name: string) {
  return page.getByRole('radio', { name }).last().click();
}

async function openPerson({ page, preview }, fullName: string) {
  await page.getByRole('searchbox').fill(fullName);
  await preview.pressButton(new RegExp(fullName));
}

test('list and selection', async ({ context, page, preview, t }) => {
  await preview.captureScreen('people-list');
  await expect(async () => {
    await preview.scrollDown(3000);
    await expect(page.getByText('Yuxi Chen')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await preview.captureScreen('people-last-page');
  await page.getByRole('searchbox').fill('ma');
  await preview.captureScreen('people-search');
  await page.getByRole('searchbox').fill('zzz');
  await preview.captureScreen('people-no-results');
  await preview.pressButton(t('common.search.showAll'));
  await preview.pressButton(t('people.selection.start'));
  await preview.pressButton(t('people.fields.year'));
  await selectRadio(page, t('common.year', { year: 1 }));
  await preview.pressButton(t('people.selection.selectAll'));
  await preview.waitForText(t('people.selection.count', { count: 20 }));
  await page.getByRole('checkbox', { name: 'Aurora Longo' }).click();
  await preview.captureScreen('people-selection');
  await preview.pressButton(t('people.deactivate.action'));
  await preview.captureScreen('people-deactivate');
  await preview.pressButton(t('common.notNow'));
  await preview.pressButton(t('people.promote.action'));
  await preview.captureScreen('people-promote');
  await preview.pressButton(t('people.promote.confirm'));
  await preview.waitForText(t('people.promote.done', { count: 19 }));
  await preview.captureScreen('people-promoted');

  await preview.pressButton(t('people.tools.title'));
  await preview.captureScreen('people-tools');
  await preview.pressButton(new RegExp(t('people.tools.cohort.title')));
  await preview.captureScreen('people-cohort-start');
  await preview.pressButton(t('people.fields.programme'));
  await selectRadio(page, 'Pittura');
  await preview.pressButton(t('people.fields.year'));
  await selectRadio(page, t('common.year', { year: 2 }));
  await preview.pressButton(t('people.fields.academicYear'));
  await selectRadio(page, ACADEMIC_YEAR);
  await preview.captureScreen('people-cohort-preview');
  await preview.pressButton(t('people.cohort.submit', { count: 20 }));
  await preview.waitForText(t('people.cohort.complete'));
  await preview.captureScreen('people-cohort-done');
  await preview.pressButton(t('common.back'));
  await context.setOffline(true);
  await preview.captureScreen('people-offline');
});

test('student record', async ({ page, preview, t }) => {
  await openPerson({ page, preview }, 'Giulia Ferri');
  await preview.captureScreen('person-student');
  await selectRadio(page, t('people.record.bookings'));
  await preview.captureScreen('person-bookings');
  await selectRadio(page, t('people.record.attendance'));
  await preview.captureScreen('person-attendance');
  await preview.pressButton(/^Pittura 2/);
  await preview.captureScreen('person-enrolment');
  await preview.pressButton(new RegExp(t('people.period.title')));
  await preview.captureScreen('person-period');
  await preview.pressButton(t('common.save'));
  await preview.pressButton(new RegExp(t('people.pass.action')));
  await selectRadio(page, '28');
  await preview.captureScreen('person-pass');
  await preview.pressButton(t('people.pass.confirm'));
  await preview.waitForText(t('people.pass.done'));
  await preview.captureScreen('person-passed');
  await preview.pressButton(new RegExp(t('people.pass.correct')));
  await preview.pressButton(t('people.pass.confirmCorrection'));
  await preview.captureScreen('person-pass-correction');
  await preview.pressButton(t('common.close'));
  await preview.pressButton(t('people.undoPass.action'));
  await page.getByLabel(t('common.fields.reason')).fill('Errore di trascrizione');
  await preview.captureScreen('person-undo-pass');
  await preview.pressButton(t('people.undoPass.confirm'));
  await preview.pressButton(t('people.removal.action'));
  await preview.captureScreen('person-remove');
  await preview.pressButton(t('people.removal.confirm'));
  await preview.waitForText(t('people.removal.done'));
  await preview.captureScreen('person-removed');
});

test('teacher account', async ({ page, preview, t }) => {
  await openPerson({ page, preview }, 'Elena Conti');
  await preview.captureScreen('person-teacher');
  await preview.pressButton(t('common.edit'));
  await preview.pressButton(t('people.fields.role'));
  await selectRadio(page, t('common.roles.staff'));
  await preview.pressButton(t('common.save'));
  await preview.waitForText(t('common.form.checkFields'));
  await preview.captureScreen('person-form-refused');
  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('common.form.discard'));
  await preview.pressButton(t('people.account.deactivate'));
  await preview.pressButton(t('people.deactivate.confirm', { count: 1 }));
  await preview.waitForText(t('people.deactivate.done', { count: 1 }));
  await preview.scrollDown(-2000);
  await preview.captureScreen('person-deactivated');
  await preview.pressButton(t('people.account.reactivate'));
  await preview.waitForText(t('people.account.reactivated'));
});

test('enrolment form', async ({ context, page, preview, t }) => {
  await preview.pressButton(t('people.tools.title'));
  await preview.pressButton(new RegExp(t('people.tools.enrol.title')));
  await preview.pressButton(t('people.enrol.modules'));
  await page.getByRole('checkbox', { name: 'Anatomia artistica 2' }).click();
  await preview.captureScreen('people-enrol-modules');
  await preview.pressButton(t('common.done'));
  await preview.pressButton(t('people.filters.student'));
  await page.getByRole('checkbox', { name: 'Alice Bruno' }).click();
  await page.getByRole('checkbox', { name: 'Alessio Piras' }).click();
  await preview.captureScreen('people-enrol-students');
  await preview.pressButton(t('common.done'));
  await preview.captureScreen('people-enrol');
  await context.setOffline(true);
  await preview.captureScreen('people-enrol-offline');
});

test.describe('empty academy', () => {
  test.use({ academy: 'empty' });

  test('first student', async ({ page, preview, t }) => {
    await preview.captureScreen('people-empty');
    await preview.pressButton(t('people.form.add'));
    await page.getByLabel(t('people.fields.fullName')).fill('Anna Riva');
    await page
      .getByLabel(t('people.fields.email'), { exact: true })
      .fill('anna.riva@accademia.example');
    await preview.captureScreen('person-form');
    await preview.pressButton(t('people.form.submit'));
    await preview.pressButton(/Anna Riva/);
    await preview.captureScreen('person-empty');
  });
});
