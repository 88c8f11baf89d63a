import { DAY_MS } from '@cavalletto/domain/common/time';
import { screen, within } from '@testing-library/react-native';
import { writeRecords } from '../../dev/demo/writeRecords';
import { buildTestBooking } from '../support/builders';
import {
  createAttendanceHistory,
  createEnrolledStudent,
  createEnrolment,
  createExamSession,
  createModule,
} from '../support/fixtures';
import { openTab, pressButton } from '../support/interactions';
import { buildPassFields } from '../support/planBuilders';
import { phone } from '../support/TestPhone';

/** Creates a student of year 2 who is enrolled in Pittura 2, but not in its prerequisite. */
async function createLockedModule() {
  const prerequisite = await createModule({ title: 'Pittura 1', year: 1, credits: 8 });
  const module = await createModule({ credits: 12, prerequisiteIds: [prerequisite.id] });
  return { prerequisite, module, student: await createEnrolledStudent(module, { year: 2 }) };
}

async function openStudyPlan(student) {
  await phone.signIn(student);
  await openTab('Study plan');
}

it('acceptance 5: Study plan shows a module with a missing prerequisite as locked', async () => {
  const { student } = await createLockedModule();

  await openStudyPlan(student);

  const row = within(await screen.findByRole('button', { name: /^Pittura 2/ }));
  expect(row.getByText('Locked')).toBeOnTheScreen();
  expect(row.getByText(/Pass Pittura 1 first/)).toBeOnTheScreen();
});

it('updates the credits and the state when a prerequisite is passed', async () => {
  const { prerequisite, student } = await createLockedModule();
  await openStudyPlan(student);
  await screen.findByLabelText('0 of 12 credits');

  await createEnrolment(student, prerequisite, buildPassFields(28, 8));

  expect(await screen.findByLabelText('8 of 20 credits')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Pittura 2, In progress/ })).toBeOnTheScreen();
});

it('shows only the missing modules of a past year until it is expanded', async () => {
  const { prerequisite, student } = await createLockedModule();
  await createEnrolment(student, prerequisite, buildPassFields(31, 8));
  await createEnrolment(student, await createModule({ title: 'Disegno', year: 1, credits: 6 }));
  await openStudyPlan(student);
  await screen.findByText('Disegno');
  expect(screen.queryByText('30 e lode')).toBeNull();

  await pressButton('Year 1, 8 of 14 credits');

  expect(await screen.findByText('30 e lode')).toBeOnTheScreen();
});

it('shows the teacher, the attendance and the exam history of a module', async () => {
  const { module, student } = await createLockedModule();
  await createAttendanceHistory(student, module, { presentCount: 3, heldCount: 4 });
  const session = await createExamSession(module, { startsAt: Date.now() - 30 * DAY_MS });
  const ids = { sessionId: session.id, moduleId: module.id, studentId: student.id };
  await writeRecords({ bookings: [buildTestBooking({ ...ids, status: 'absent' })] });
  await openStudyPlan(student);

  await pressButton(/^Pittura 2/);

  expect(await screen.findByText('Elena Conti')).toBeOnTheScreen();
  expect(await screen.findByText('75%')).toBeOnTheScreen();
  expect(await screen.findByText('Absent')).toBeOnTheScreen();
});

it('shows the open exam sessions of a prerequisite that is outside the plan', async () => {
  const { prerequisite, student } = await createLockedModule();
  await createExamSession(prerequisite, { seats: 24 });
  await openStudyPlan(student);
  await pressButton(/^Pittura 2/);

  await pressButton(/^Pittura 1/);

  expect(await screen.findByText('Not in your study plan')).toBeOnTheScreen();
  expect(await screen.findByText('24 of 24 seats left')).toBeOnTheScreen();
});

it('acceptance 11: Study plan opens offline with the banner', async () => {
  const { student } = await createLockedModule();
  await openStudyPlan(student);
  await screen.findByText('Pittura 2');

  await phone.relaunchFromCache('offline');
  await openTab('Study plan');

  expect(await screen.findByRole('button', { name: /^Pittura 2, Locked/ })).toBeOnTheScreen();
  expect(screen.getByText(/^Offline – updated at \d\d:\d\d$/)).toBeOnTheScreen();
});
