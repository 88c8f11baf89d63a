import { DAY_MS } from '@cavalletto/domain/common/time';
import { screen } from '@testing-library/react-native';
import { cancelBooking, joinWaitlist, leaveWaitlist } from '../support/callAs';
import {
  createAttendanceHistory,
  createBookableExam,
  createBooking,
  createEnrolledStudent,
  createEnrolment,
  createExamSession,
  createLesson,
  createModule,
  createRoom,
} from '../support/fixtures';
import { openTab, pressButton } from '../support/interactions';
import { phone } from '../support/TestPhone';

async function openExams(student) {
  await phone.signIn(student);
  await openTab('Exams');
}

async function createFullExam() {
  const exam = await createBookableExam({ seats: 1 });
  const seatHolder = await createEnrolledStudent(exam.module);
  return { ...exam, seatHolder, booking: await createBooking(seatHolder, exam.session) };
}

it('shows the live position in the waiting list', async () => {
  const { module, student, session } = await createFullExam();
  const classmate = await createEnrolledStudent(module);
  await joinWaitlist(classmate, session);
  await openExams(student);
  await pressButton(/^Join waiting list/);
  await screen.findByText('You’re no. 2 in line');

  await leaveWaitlist(classmate, session);

  expect(await screen.findByText('You’re no. 1 in line')).toBeOnTheScreen();
});

it('leaves the waiting list after a confirmation', async () => {
  const { student, session } = await createFullExam();
  await joinWaitlist(student, session);
  await openExams(student);

  await pressButton(/^Leave list/);
  await pressButton('Leave waiting list');

  expect(await screen.findByText('Join waiting list')).toBeOnTheScreen();
});

it('shows the booking of a promoted student', async () => {
  const { student, session, seatHolder, booking } = await createFullExam();
  await joinWaitlist(student, session);
  await openExams(student);

  await cancelBooking(seatHolder, booking);

  expect(await screen.findByText('You’re booked')).toBeOnTheScreen();
});

it('moves a booking to another date', async () => {
  const { module, student, session } = await createBookableExam();
  await createBooking(student, session);
  await createExamSession(module, { roomId: (await createRoom({ name: 'Gipsoteca' })).id });
  await openExams(student);

  await pressButton(/^Move my booking here/);
  await pressButton('Move booking');

  await screen.findByText('In bocca al lupo, Giulia.');
  expect(await screen.findByText('Gipsoteca')).toBeOnTheScreen();
});

it('tells a student below the threshold how many lessons to attend', async () => {
  const { module, student } = await createBookableExam({ minAttendancePct: 80 });
  await createAttendanceHistory(student, module, { presentCount: 3, heldCount: 4 });
  await createLesson(module, { startsAt: Date.now() + DAY_MS });
  await openExams(student);

  await pressButton(/^Pittura 2/);

  expect(await screen.findByText(/Attend the next lesson and you reach 80%/)).toBeOnTheScreen();
});

it('links a missing prerequisite to its exam sessions', async () => {
  const prerequisite = await createModule({ title: 'Pittura 1' });
  const module = await createModule({ prerequisiteIds: [prerequisite.id] });
  const student = await createEnrolledStudent(module);
  await createEnrolment(student, prerequisite);
  await createExamSession(module);
  await createExamSession(prerequisite, { roomId: (await createRoom({ name: 'Gipsoteca' })).id });
  await openExams(student);
  await pressButton(/^Pittura 2/);

  await pressButton('See its exam sessions');

  expect(await screen.findByText(/Gipsoteca/)).toBeOnTheScreen();
});
