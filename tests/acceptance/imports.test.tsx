import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createExamSession, createStaff, createTeacher, listRecords } from '../support/fixtures';
import { importAs } from '../support/importAs';
import { openTab, pressButton, pressControl, selectOption } from '../support/interactions';
import { interceptCallable } from '../support/interceptCallable';
import { phone } from '../support/TestPhone';

const peopleFile = readFileSync('tests/data/people-office.csv');
const studyPlanFile = readFileSync('dev/demo/painting-study-plan.csv');

async function openImport(kindLabel: string) {
  await phone.signIn(await createStaff());
  await openTab('Modules');
  await pressButton('Import modules');
  await pressControl('radio', kindLabel);
}

async function chooseFile(content: string | Buffer, byteCount = content.length) {
  phone.files.pickSpreadsheet.mockResolvedValue({
    name: 'import.csv',
    byteCount,
    readBase64: async () => Buffer.from(content).toString('base64'),
  });
  await pressButton('Choose a file');
}

it('lets an imported student book an exam whose prerequisite came from the file', async () => {
  const staff = await createStaff();
  const defaults = { teacherId: (await createTeacher()).id, academicYear: 2026 };
  const enrolmentLines = [
    'Matricola;Codice;Voto;Data',
    '024117;PIT1;30L;25/06/2025',
    '024117;PIT2',
  ];
  await importAs(staff, 'people', peopleFile);
  await importAs(staff, 'modules', studyPlanFile, { defaults });
  await importAs(staff, 'enrolments', enrolmentLines, { defaults });
  await createExamSession((await listRecords('modules')).find(({ code }) => code === 'PIT2'));
  await phone.signIn({ email: 'studente1@accademia.example' });
  await openTab('Exams');

  await pressButton(/^Book Pittura 2/);

  expect(await screen.findByText('In bocca al lupo, Niccolò.')).toBeOnTheScreen();
});

it('shows the row, column and cause of a refusal, and writes nothing before confirmation', async () => {
  await openImport('People');

  await chooseFile(
    'E-mail;Nome;Ruolo;Anno\na@x.example;Anna;studente;1\nb@x.example;Luca;studente;7',
  );

  expect(await screen.findByText('Row 3')).toBeOnTheScreen();
  expect(screen.getByText('Anno: 7')).toBeOnTheScreen();
  expect(screen.getByText('Enter 5 or less.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'New: 1' })).toBeOnTheScreen();
  expect(await listRecords('profiles')).toHaveLength(1);
});

it('shares the refused rows as CSV', async () => {
  await openImport('People');
  await chooseFile('E-mail;Nome;Ruolo;Anno\nb@x.example;Luca;studente;7');

  await pressButton('Share refused rows');

  expect(phone.files.shareCsv).toHaveBeenCalledWith(
    'refused-rows.csv',
    '\uFEFFRow;Record;Column;Value;Cause\r\n2;Luca;Anno;7;Enter 5 or less.',
  );
});

it('returns to the previous screen after the summary', async () => {
  await openImport('People');
  await chooseFile(peopleFile);
  await pressButton('Import 3 rows');

  await pressButton('Done');

  expect(await screen.findByRole('tab', { name: 'Modules' })).toBeOnTheScreen();
  expect(screen.queryByText('3 rows saved')).not.toBeOnTheScreen();
});

it('asks for a teacher and imports the study plan', async () => {
  await createTeacher({ fullName: 'Elena Conti' });
  await openImport('Modules');
  await chooseFile(studyPlanFile);

  await selectOption('Teacher', 'Elena Conti');
  await pressButton('Show the preview');
  await pressButton('Import 25 rows');

  expect(await screen.findByText('25 rows saved')).toBeOnTheScreen();
  expect(await listRecords('modules')).toHaveLength(25);
});

it('continues after a lost reply and counts every row once', async () => {
  const lines = range(101).map((index) => `t${index}@x.example,Anna,teacher`);
  await openImport('People');
  await chooseFile(['email,name,role', ...lines].join('\n'));
  const inputs = interceptCallable('commitImportRows', async (sendRequest) => {
    const response = await sendRequest();
    if (inputs.length === 2) throw new TypeError('Network request failed');
    return response;
  });
  await pressButton('Import 101 rows');

  await pressButton('Try again');

  expect(await screen.findByText('101 rows saved')).toBeOnTheScreen();
  expect(inputs.map(({ rows }) => rows.length)).toEqual([100, 1, 1]);
});

it('refuses a file above 5 MB without uploading it', async () => {
  await openImport('People');
  const inputs = interceptCallable('parseImportFile', (sendRequest) => sendRequest());

  await chooseFile('email', 5 * 1024 * 1024 + 1);

  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
  expect(inputs).toEqual([]);
});

it('shares the template of the selected kind', async () => {
  await openImport('Enrolments');

  await pressButton('Share the template');

  expect(phone.files.shareCsv).toHaveBeenCalledWith(
    'enrolments.csv',
    '\uFEFFEmail;Student number;Module code;Academic year;Grade;Exam date',
  );
});
