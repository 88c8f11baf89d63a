import { DAY_MS } from '@cavalletto/domain/common/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { bookExam } from '../support/callAs';
import {
  createAttendanceHistory,
  createBookableExam,
  createBooking,
  createEnrolledStudent,
  createExamSession,
  createModule,
  listRecords,
  updateRecord,
} from '../support/fixtures';
import { interceptCallable } from '../support/interceptCallable';
import { openTab, pressButton, pressControl } from '../support/interactions';
import { phone } from '../support/TestPhone';

const BOOK_BUTTON = /^Book Pittura 2/;
const CONFIRMATION = 'In bocca al lupo, Giulia.';

async function openExams(student) {
  await phone.signIn(student);
  await openTab('Exams');
}

it('confirms a booking and lowers the seat count', async () => {
  const { student } = await createBookableExam({ seats: 24 });
  await openExams(student);

  await pressButton(BOOK_BUTTON);

  expect(await screen.findByText(CONFIRMATION)).toBeOnTheScreen();
  await pressButton('Done');
  expect(await screen.findByText('23 of 24 seats left')).toBeOnTheScreen();
});

it('sends one request for a double tap', async () => {
  const { student } = await createBookableExam();
  await openExams(student);
  const inputs = interceptCallable('bookExam', (sendRequest) => sendRequest());
  const button = await screen.findByRole('button', { name: BOOK_BUTTON });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText(CONFIRMATION);
  expect(inputs).toHaveLength(1);
});

it('frees the seat after Cancel', async () => {
  const { student, session } = await createBookableExam({ seats: 24 });
  await createBooking(student, session);
  await openExams(student);
  await pressControl('radio', /My bookings/);

  await pressButton('Cancel Pittura 2');
  await pressButton('Cancel booking');

  await screen.findByText('Booking cancelled');
  await pressControl('radio', 'Open sessions');
  expect(await screen.findByText('24 of 24 seats left')).toBeOnTheScreen();
});

it('shows no cancellation deadline on a cancelled booking', async () => {
  const { student, session } = await createBookableExam();
  const booking = await createBooking(student, session);
  await updateRecord('bookings', booking.id, { status: 'cancelled' });
  await openExams(student);
  await pressControl('radio', /My bookings/);

  await pressButton(/^Pittura 2/);

  await screen.findByText('Booked on');
  expect(screen.queryByText('Cancel until')).not.toBeOnTheScreen();
});

it('shows the student’s own figures in the checklist', async () => {
  const { module, student } = await createBookableExam({ minAttendancePct: 80 });
  await createAttendanceHistory(student, module, { presentCount: 12, heldCount: 16 });
  await openExams(student);

  await pressButton(/^Pittura 2/);

  expect(
    await screen.findByLabelText('Not met: Attendance 75%. 80% needed · 12 of 16 lessons'),
  ).toBeOnTheScreen();
  expect(screen.getByText('5 of 6 met')).toBeOnTheScreen();
});

it('acceptance 5: booking a module with a missing prerequisite shows the prerequisite message', async () => {
  const prerequisite = await createModule({ title: 'Pittura 1' });
  const module = await createModule({ prerequisiteIds: [prerequisite.id] });
  await createExamSession(module);
  await openExams(await createEnrolledStudent(module));

  await pressButton(BOOK_BUTTON);

  expect(await screen.findByText('Prerequisite missing: pass Pittura 1 first.')).toBeOnTheScreen();
});

it('acceptance 6: booking at 75% with minAttendancePct 80 shows the attendance message', async () => {
  const { module, student } = await createBookableExam({ minAttendancePct: 80 });
  await createAttendanceHistory(student, module, { presentCount: 3, heldCount: 4 });
  await openExams(student);

  await pressButton(BOOK_BUTTON);

  expect(
    await screen.findByText('Your attendance is 75%, and this exam needs 80%.'),
  ).toBeOnTheScreen();
});

it('acceptance 7: exactly one of two simultaneous bookings gets the last seat', async () => {
  const { module, student, session } = await createBookableExam({ seats: 1 });
  const classmate = await createEnrolledStudent(module);
  await openExams(student);
  let results;
  interceptCallable('bookExam', async (sendRequest) => {
    const [response, classmateResult] = await Promise.all([
      sendRequest(),
      bookExam(classmate, session),
    ]);
    results = [(await response.clone().json()).result, classmateResult];
    return response;
  });

  await pressButton(BOOK_BUTTON);

  await waitFor(() =>
    expect(results?.map((result) => (result.ok ? 'Booked' : result.message)).sort()).toEqual([
      'Booked',
      'No seats left',
    ]),
  );
  expect(await listRecords('bookings')).toHaveLength(1);
});

it('acceptance 7: the student whose request loses the last seat sees "No seats left"', async () => {
  const { module, student, session } = await createBookableExam({ seats: 1 });
  const classmate = await createEnrolledStudent(module);
  await openExams(student);
  interceptCallable('bookExam', (sendRequest) => bookExam(classmate, session).then(sendRequest));

  await pressButton(BOOK_BUTTON);

  expect(await screen.findByRole('alert', { name: 'No seats left' })).toBeOnTheScreen();
});

it('acceptance 9: Cancel is unavailable after the booking deadline', async () => {
  const { student, session } = await createBookableExam({ bookingClosesAt: Date.now() - DAY_MS });
  await createBooking(student, session);
  await openExams(student);

  await pressControl('radio', /My bookings/);

  expect(await screen.findByRole('button', { name: 'Cancel Pittura 2' })).toBeDisabled();
});

it('removes Book when the deadline passes while the exam session is on screen', async () => {
  const { student, session } = await createBookableExam();
  await openExams(student);
  await pressButton(/^Pittura 2/);
  await screen.findByRole('button', { name: 'Book' });

  await updateRecord('examSessions', session.id, { bookingClosesAt: Date.now() + 1500 });

  await screen.findByText('Booking has closed');
  expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
});

it('acceptance 11: Exams opens offline with the banner and a disabled Book button', async () => {
  const { student } = await createBookableExam();
  await openExams(student);
  await screen.findByRole('button', { name: BOOK_BUTTON });

  await phone.relaunchFromCache('offline');
  await openTab('Exams');

  expect(await screen.findByRole('button', { name: BOOK_BUTTON })).toBeDisabled();
  expect(screen.getByText(/^Offline – updated at \d\d:\d\d$/)).toBeOnTheScreen();
});

it('shows the cached exams at launch on a stalled network', async () => {
  const { student } = await createBookableExam({ seats: 24 });
  await openExams(student);
  await screen.findByText('24 of 24 seats left');

  await phone.relaunchFromCache('stalled');
  await openTab('Exams');

  expect(await screen.findByText('24 of 24 seats left')).toBeOnTheScreen();
});

it('offers "Try again" after the timeout, and retries with the same requestId', async () => {
  const { student } = await createBookableExam();
  await openExams(student);
  const inputs = interceptCallable('bookExam', (sendRequest) =>
    inputs.length === 1 ? new Promise(() => undefined) : sendRequest(),
  );

  await pressButton(BOOK_BUTTON);
  await pressButton(/^Try again/);

  await screen.findByText(CONFIRMATION);
  expect(inputs[1].requestId).toBe(inputs[0].requestId);
});

it('shows the confirmation when only the reply is lost', async () => {
  const { student } = await createBookableExam();
  await openExams(student);
  interceptCallable('bookExam', (sendRequest) =>
    sendRequest().then(() => Promise.reject(new TypeError('Network request failed'))),
  );

  await pressButton(BOOK_BUTTON);

  expect(await screen.findByText(CONFIRMATION)).toBeOnTheScreen();
});
