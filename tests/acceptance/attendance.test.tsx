import { DAY_MS, SECOND_MS } from '@cavalletto/domain/common/time';
import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import {
  createLessonWithStudent,
  createOpenWindow,
  VALID_CODE,
  WRONG_CODE,
} from '../support/attendanceFixtures';
import { callAs } from '../support/callAs';
import {
  createAttendanceHistory,
  createEnrolledStudent,
  createStaff,
  listRecords,
} from '../support/fixtures';
import { openTab, pressButton, pressControl, typeText } from '../support/interactions';
import { interceptCallable } from '../support/interceptCallable';
import { phone } from '../support/TestPhone';

async function openAttendanceTab(profile) {
  await phone.signIn(profile);
  await openTab('Attendance');
}

async function submitCode(code) {
  await pressButton('Register attendance');
  await typeText('Six-digit code', code);
  await pressButton('Confirm');
}

describe('a student', () => {
  it('acceptance 3: the current code records the presence and updates the percentage', async () => {
    const { student, teacher, module, lesson } = await createLessonWithStudent();
    await createAttendanceHistory(student, module, { presentCount: 3, heldCount: 4 });
    await openAttendanceTab(student);
    await screen.findByRole('button', { name: 'Pittura 2, 75%' });

    const { code } = await callAs(teacher, 'openAttendance', { lessonId: lesson.id });
    await submitCode(code);

    expect(await screen.findByText('Present recorded.')).toBeOnTheScreen();
    await pressButton('Done');
    expect(await screen.findByRole('button', { name: 'Pittura 2, 80%' })).toBeOnTheScreen();
  });

  it('acceptance 4: a code older than 60 seconds is invalid and creates no record', async () => {
    const { student, lesson } = await createLessonWithStudent();
    await createOpenWindow(lesson, 61 * SECOND_MS);
    await openAttendanceTab(student);

    await submitCode(VALID_CODE);

    expect(await screen.findByText('Invalid code')).toBeOnTheScreen();
    expect(await listRecords('attendance')).toEqual([]);
  });

  it('sees the blocked state after the fifth wrong code', async () => {
    const { student, lesson } = await createLessonWithStudent();
    await createOpenWindow(lesson);
    const input = { lessonId: lesson.id, code: WRONG_CODE };
    await Promise.all(range(4).map(() => callAs(student, 'registerAttendance', input)));
    await openAttendanceTab(student);

    await submitCode(WRONG_CODE);

    expect(await screen.findByText('Registration blocked')).toBeOnTheScreen();
  });

  it('acceptance 11: Attendance opens offline from a cold start, without an earlier visit', async () => {
    const { student, module } = await createLessonWithStudent();
    await createAttendanceHistory(student, module, { presentCount: 3, heldCount: 4 });
    await phone.signIn(student);
    await screen.findByRole('tab', { name: 'Attendance' });

    await phone.relaunchFromCache('offline');
    await openTab('Attendance');

    expect(await screen.findByRole('button', { name: 'Pittura 2, 75%' })).toBeOnTheScreen();
    expect(screen.getByText(/^Offline – updated at \d\d:\d\d$/)).toBeOnTheScreen();
  });
});

describe('a teacher', () => {
  it('shows a code and sees the student who registers with it', async () => {
    const { teacher, student, lesson } = await createLessonWithStudent();
    await openAttendanceTab(teacher);
    await pressButton('Open attendance');
    const codeText = await screen.findByText(/^\d{3} \d{3}$/);

    const code = codeText.props.children.replace(' ', '');
    await callAs(student, 'registerAttendance', { lessonId: lesson.id, code });

    expect(
      await screen.findByRole('switch', { name: 'Giulia Ferri', checked: true }),
    ).toBeOnTheScreen();
  });

  it('gets a new code when the current one expires', async () => {
    const { teacher, lesson } = await createLessonWithStudent();
    await createOpenWindow(lesson);
    await openAttendanceTab(teacher);
    await pressButton('Show the code');
    await screen.findByText('482 917');

    await createOpenWindow(lesson, 59 * SECOND_MS);

    expect(await screen.findByText(/^(?!482 917)\d{3} \d{3}$/)).toBeOnTheScreen();
  });

  it('sees a toggle revert when its request fails', async () => {
    const { teacher } = await createLessonWithStudent();
    await openAttendanceTab(teacher);
    await pressButton(/To take/);
    interceptCallable('markAttendance', () =>
      Promise.reject(new TypeError('Network request failed')),
    );

    await pressControl('switch', 'Giulia Ferri');

    await screen.findByText('The change for Giulia Ferri was not confirmed. Try again.');
    expect(screen.getByRole('switch', { name: 'Giulia Ferri' })).not.toBeChecked();
  });

  it('finds a pending lesson offline after a cold start', async () => {
    const { teacher } = await createLessonWithStudent({
      startsAt: Date.now() - SECOND_MS,
      endsAt: Date.now(),
    });
    await openAttendanceTab(teacher);
    await screen.findByText('Not taken');

    await phone.relaunchFromCache('offline');
    await openTab('Attendance');

    expect(await screen.findByText('Not taken')).toBeOnTheScreen();
  });

  it("exports a module's attendance as CSV", async () => {
    const { teacher, student, module } = await createLessonWithStudent();
    await createAttendanceHistory(student, module, { presentCount: 1, heldCount: 2 });
    await createEnrolledStudent(module, { fullName: 'Marco Bellini' });
    await openAttendanceTab(teacher);
    await pressButton(/Year 2/);

    await pressButton('Export as CSV');

    const [, csv] = phone.files.shareCsv.mock.calls[0];
    expect(csv.split('\r\n').slice(1)).toEqual([
      ';Giulia Ferri;1;2;50;A;P',
      ';Marco Bellini;0;2;0;A;A',
    ]);
  });
});

it('lets staff correct a pending lesson after the 7 days, with a reason', async () => {
  await createLessonWithStudent({ startsAt: Date.now() - 30 * DAY_MS });
  await phone.signIn(await createStaff());
  await pressButton('1 lesson without attendance');
  await pressButton(/office only/);

  await pressControl('switch', 'Giulia Ferri');
  await typeText('Reason', 'Paper register');
  await pressButton('Mark present');

  await screen.findByText('Correction saved');
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Giulia Ferri' })).toBeChecked());
  expect(await listRecords('auditEntries')).toMatchObject([{ reason: 'Paper register' }]);
});
