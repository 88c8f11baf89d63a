import { range } from 'es-toolkit';
import { test } from '../support/preview';

const FIRST_NAMES = ['Alice', 'Matteo', 'Noemi', 'Tommaso', 'Irene', 'Pietro', 'Viola'];
const SURNAMES = ['Caruso', 'De Santis', 'Fabbri', 'Lombardi', 'Pellegrini'];

const PEOPLE_LINES = [
  'Matricola;Cognome;Nome;E-mail;Anno;Telefono',
  ...range(236).map(
    (index) =>
      `0${31_000 + index};${SURNAMES[index % 5]};${FIRST_NAMES[index % 7]};s${31_000 + index}@accademia.example;I;`,
  ),
  '031900;Vitale;Sofia;sofia.vitale@accademia;I;',
  '031901;Moretti;Elia;elia.moretti@accademia.example;fuori corso;',
];

const MODULE_LINES = [
  'Codice;Titolo;Anno;Ore;CFA;Propedeuticità',
  'SCU1;Scultura 1;1;150;12;',
  'SCU2;Scultura 2;2;150;12;SCU1',
  'FOT;Fotografia;1;120;10;',
];

async function openImport({ preview, t }) {
  await preview.signIn('Paola Rinaldi');
  await preview.openTab('Modules');
  await preview.pressButton(t('modules.import'));
}

async function selectKind({ page, t }, kind: string) {
  await page.getByRole('radio', { name: t(`imports.kinds.${kind}`), exact: true }).click();
}

async function chooseFile({ page, preview, t }, name: string, lines: string[], encoding = 'utf8') {
  const fileChooser = page.waitForEvent('filechooser');
  await preview.pressButton(t('imports.setup.chooseFile'));
  const buffer = Buffer.from(lines.join('\n'), encoding);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer });
}

/** Lets the first commit request through, and resolves with the route of the second, unanswered. */
function interceptSecondCommit(page) {
  let requestCount = 0;
  return new Promise((resolve) => {
    void page.route('**/commitImportRows', (route) => {
      requestCount += 1;
      return requestCount === 2 ? resolve(route) : route.continue();
    });
  });
}

test('import of people', async ({ page, preview, t }) => {
  await openImport({ preview, t });
  await selectKind({ page, t }, 'people');
  await preview.captureScreen('import-people');
  await chooseFile({ page, preview, t }, 'Immatricolati.csv', PEOPLE_LINES);
  await preview.waitForText(t('imports.defaults.title'));
  await preview.captureScreen('import-default-role');
  await preview.pressButton(t('imports.defaults.submit'));
  await preview.waitForText(t('imports.preview.refusedNote'));
  await preview.captureScreen('import-preview-refused');
  await page.getByRole('radio', { name: t('imports.statuses.new') }).click();
  await preview.captureScreen('import-preview-new');

  const secondCommit = interceptSecondCommit(page);
  await preview.pressButton(t('imports.preview.confirm', { count: 236 }));
  const route = await secondCommit;
  await preview.captureScreen('import-progress');
  await route.abort();
  await page.getByRole('alert').waitFor();
  await preview.captureScreen('import-interrupted');
  await preview.pressButton(t('common.back'));
  await preview.captureScreen('import-stop');
  await preview.pressButton(t('imports.progress.stopDismiss'));
  await preview.pressButton(t('common.tryAgain'));
  await preview.waitForText(t('imports.summary.saved', { count: 236 }));
  await preview.captureScreen('import-summary');
});

test('import of modules and enrolments', async ({ context, page, preview, t }) => {
  await openImport({ preview, t });
  await chooseFile({ page, preview, t }, 'Corsi.csv', MODULE_LINES, 'latin1');
  await page.getByRole('alert').waitFor();
  await preview.captureScreen('import-file-refused');
  await chooseFile({ page, preview, t }, 'Corsi.csv', MODULE_LINES);
  await preview.pressButton(t('common.fields.teacher'));
  await page.getByRole('radio', { name: 'Elena Conti' }).click();
  await preview.captureScreen('import-default-teacher');
  await preview.pressButton(t('imports.defaults.submit'));
  await preview.waitForText(t('imports.preview.note'));
  await preview.captureScreen('import-preview-updated');

  await preview.pressButton(t('common.back'));
  await selectKind({ page, t }, 'enrolments');
  await chooseFile({ page, preview, t }, 'Iscrizioni.csv', ['Matricola;Codice', '099999;PIT2']);
  await preview.waitForText(t('imports.defaults.title'));
  await preview.captureScreen('import-default-year');
  await preview.pressButton(t('people.fields.academicYear'));
  await page
    .getByRole('radio', { name: /^\d{4}\// })
    .nth(1)
    .click();
  await preview.pressButton(t('imports.defaults.submit'));
  await preview.waitForText(t('imports.preview.nothingAccepted'));
  await preview.captureScreen('import-preview-empty');
  await preview.pressButton(t('imports.preview.chooseAnother'));
  await context.setOffline(true);
  await preview.captureScreen('import-offline');
});
