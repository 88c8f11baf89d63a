import { REQUEST_TIMEOUT_MS } from '@cavalletto/domain/common/contract';
import { parseAcademyTime } from '@cavalletto/domain/common/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { ServerClock } from '../../src/services/firebase/ServerClock';
import { createEnrolledStudent, createModule, createRoom, createStaff } from '../support/fixtures';
import {
  pressButton,
  pressControl,
  selectOption,
  selectTime,
  typeText,
} from '../support/interactions';
import { addLesson, addSeries, editLesson, listLessons } from '../support/lessonCalls';
import { waitForPush, waitForPushToken } from '../support/outbox';
import { phone } from '../support/TestPhone';

const LESSON_CARD = /^Pittura 2, Lesson/;

let module;

beforeEach(async () => {
  // The day of the lessons that `addLesson` and `addSeries` create.
  jest
    .spyOn(ServerClock.prototype, 'getTime')
    .mockReturnValue(parseAcademyTime('2027-01-12', '08:30'));
  module = await createModule();
  await createRoom({ id: 'gipsoteca', name: 'Gipsoteca' });
});

async function openLessonAsStaff() {
  await phone.signIn(await createStaff());
  await pressButton(LESSON_CARD);
}

it('acceptance 2: a room change sends a timetable push and strikes the old room through', async () => {
  const student = await createEnrolledStudent(module);
  await addLesson(module, { id: 'lesson' });
  await phone.signIn(student);
  await screen.findByText('Aula 4');
  await waitForPushToken(student);

  await editLesson({ id: 'lesson' }, { roomId: 'gipsoteca' });

  expect(await waitForPush(student, { category: 'timetable' })).toMatchObject({
    body: 'Tue 12 Jan, 14:00. Room: Aula 4 → Gipsoteca.',
    data: { deepLink: 'lessons/lesson' },
  });
  expect(await screen.findByText('Changed')).toBeOnTheScreen();
  expect(screen.getByText('Aula 4')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(screen.getByText('Gipsoteca')).toBeOnTheScreen();
});

it('ticks a step of the set-up checklist when its record is created', async () => {
  await phone.signIn(await createStaff());
  await screen.findByText('3 of 6 steps done');

  await createEnrolledStudent(module);

  expect(await screen.findByRole('button', { name: 'Done: Enrol the student' })).toBeOnTheScreen();
});

it('creates a weekly series without a skipped date', async () => {
  await phone.signIn(await createStaff());
  await pressButton('Add a lesson');

  await selectOption('Module', 'Pittura 2');
  await selectOption('Room', 'Gipsoteca');
  await selectTime('Start', parseAcademyTime('2027-01-12', '14:00'));
  await pressControl('switch', 'Repeat every week');
  await selectTime('Repeat until', parseAcademyTime('2027-01-26'));
  await pressControl('checkbox', 'Tuesday 19 January');
  await pressButton('Add 2 lessons');

  await screen.findByRole('button', { name: LESSON_CARD });
  expect(await listLessons()).toMatchObject([
    { startsAt: Date.parse('2027-01-12T13:00Z'), endsAt: Date.parse('2027-01-12T15:00Z') },
    { startsAt: Date.parse('2027-01-26T13:00Z'), endsAt: Date.parse('2027-01-26T15:00Z') },
  ]);
});

it('creates one lesson after a refused series is switched off', async () => {
  await phone.signIn(await createStaff());
  await pressButton('Add a lesson');
  await selectOption('Module', 'Pittura 2');
  await selectOption('Room', 'Gipsoteca');
  await pressControl('switch', 'Repeat every week');
  await selectTime('Repeat until', parseAcademyTime('2028-03-07'));
  await pressButton('Add 61 lessons');
  await screen.findByText('A series can have at most 60 lessons.');

  await pressControl('switch', 'Repeat every week');
  await pressButton('Add lesson');

  await screen.findByRole('button', { name: LESSON_CARD });
  expect(await listLessons()).toHaveLength(1);
});

it('names an overlapping lesson of a later week, and still saves this and following', async () => {
  await addSeries(module);
  await addLesson(await createModule({ title: 'Disegno' }), {
    roomId: 'gipsoteca',
    startsAt: parseAcademyTime('2027-01-19', '13:00'),
    endsAt: parseAcademyTime('2027-01-19', '15:00'),
  });
  await openLessonAsStaff();
  await pressButton('Edit');

  await selectOption('Room', 'Gipsoteca');
  await pressControl('radio', 'This and following');
  await screen.findByText(
    'Gipsoteca is in use Tue 19 Jan, 13:00–15:00 for Disegno. You can still save.',
  );
  await pressButton('Save change');

  await screen.findByText('Lesson saved');
  expect((await listLessons()).map(({ roomId }) => roomId)).toEqual(Array(4).fill('gipsoteca'));
});

it('keeps the typed note when someone else has saved first', async () => {
  await addLesson(module, { id: 'lesson' });
  await openLessonAsStaff();
  await pressButton('Edit');
  await typeText('Change note', 'Bring charcoal');
  await editLesson({ id: 'lesson' }, { roomId: 'gipsoteca' });

  await pressButton('Save change');

  await screen.findByText(/^Someone else changed this/);
  expect(screen.getByLabelText('Change note')).toHaveDisplayValue('Bring charcoal');
});

it('restores a lesson after cancelling it', async () => {
  await addLesson(module);
  await openLessonAsStaff();
  await pressButton('Cancel lesson');
  await pressButton('Cancel and notify');
  await screen.findByText('Cancellation sent');

  await pressButton('Restore lesson');
  await pressButton('Restore and notify');

  await screen.findByText('Back on the calendar');
  expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
});

describe('a picker whose options have not arrived', () => {
  beforeEach(async () => {
    await addLesson(module);
    await openLessonAsStaff();
    await screen.findByRole('button', { name: 'Edit' });
  });

  function findRoomField(text: string) {
    return screen.findByRole(
      'button',
      { name: 'Room', value: { text } },
      { timeout: 2 * REQUEST_TIMEOUT_MS },
    );
  }

  it('says that it is loading', async () => {
    await phone.setNetworkState('stalled');

    await pressButton('Edit');

    expect(await findRoomField('Loading')).toBeDisabled();
  });

  it('says that the phone is offline', async () => {
    await phone.setNetworkState('stalled');
    await pressButton('Edit');

    await phone.setNetworkState('offline');

    expect(await findRoomField('You are offline')).toBeDisabled();
  });

  it('shows its value when the network returns', async () => {
    await phone.setNetworkState('stalled');
    await pressButton('Edit');

    await phone.setNetworkState('online');

    expect(await findRoomField('Aula 4')).toBeEnabled();
  });

  it('offers to try again after the timeout', async () => {
    await phone.setNetworkState('stalled');
    await pressButton('Edit');

    fireEvent.press(await findRoomField('Try again'));

    expect(await findRoomField('Loading')).toBeOnTheScreen();
  });
});
