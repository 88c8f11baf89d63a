import { createProfile, updateRecord } from '../support/fixtures';
import { buildPassFields } from '../support/planBuilders';
import { test } from '../support/preview';

test('study plan', async ({ context, preview, t }) => {
  await preview.signIn('Giulia Ferri');
  await preview.openTab('StudyPlan');
  await preview.captureScreen('study-plan');
  await preview.scrollDown(1000);
  await preview.captureScreen('study-plan-next-year');

  await preview.pressButton(/^Pittura 2/);
  await preview.captureScreen('study-plan-module-in-progress');
  await preview.scrollDown(2000);
  await preview.captureScreen('study-plan-module-related');
  await preview.pressButton(/^Pittura 3/);
  await preview.captureScreen('study-plan-module-locked');
  await preview.pressButton(/^Tecniche pittoriche 2/);
  await preview.captureScreen('study-plan-module-passed');

  await context.setOffline(true);
  await preview.pressButton(/^Tecniche pittoriche 1/);
  await preview.waitForText(t('common.offline.notCached'));
  await preview.captureScreen('study-plan-module-offline');
});

test('study plan with a completed year', async ({ context, preview, t }) => {
  await updateRecord('enrolments', 'giulia-ferri_DIS', buildPassFields(27, 8));
  await preview.signIn('Giulia Ferri');
  await preview.openTab('StudyPlan');
  await preview.captureScreen('study-plan-year-collapsed');
  await preview.pressButton(new RegExp(`^${t('common.year', { year: 1 })}`));
  await preview.captureScreen('study-plan-year-expanded');
  await context.setOffline(true);
  await preview.captureScreen('study-plan-offline');
});

test('prerequisite outside the plan', async ({ preview, t }) => {
  await updateRecord('profiles', 'giulia-ferri', { programmeId: null });
  await updateRecord('modules', 'DIS', { prerequisiteIds: ['MET'] });
  await preview.signIn('Giulia Ferri');
  await preview.openTab('StudyPlan');
  await preview.pressButton(/^Disegno/);
  await preview.pressButton(/^Metodologia/);
  await preview.waitForText(t('studyPlan.states.outside_plan'));
  await preview.captureScreen('study-plan-module-outside-plan');
});

test.describe('empty academy', () => {
  test.use({ academy: 'empty' });

  test('empty study plan', async ({ preview }) => {
    await createProfile();
    await preview.signIn('Giulia Ferri');
    await preview.openTab('StudyPlan');
    await preview.captureScreen('study-plan-empty');
  });
});
