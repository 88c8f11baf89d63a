import { REQUEST_TIMEOUT_MS } from '@cavalletto/domain/common/contract';
import { addDays, HOUR_MS, parseAcademyTime } from '@cavalletto/domain/common/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { ScrollView } from 'react-native';
import { WeekCalendar } from 'react-native-calendars';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { writeRecords } from '../../dev/demo/writeRecords';
import { ScreenList } from '../../src/components/ui/ScreenList';
import { ServerClock } from '../../src/services/firebase/ServerClock';
import { buildTestLesson, buildTestRoom } from '../support/builders';
import {
  createBooking,
  createEnrolledStudent,
  createEnrolment,
  createExamSession,
  createLesson,
  createModule,
  createRoom,
  createStaff,
  createTeacher,
  updateRecord,
} from '../support/fixtures';
import { pressButton, pressControl, selectOption, selectTime } from '../support/interactions';
import { phone } from '../support/TestPhone';

/** Tuesday in Rome, and still Monday evening in Los Angeles, the time zone of these tests. */
const NOW = parseAcademyTime('2027-01-12', '08:30');
const TODAY_AT_14 = parseAcademyTime('2027-01-12', '14:00');

let teacher;
let module;
let student;

beforeEach(async () => {
  jest.spyOn(ServerClock.prototype, 'getTime').mockReturnValue(NOW);
  teacher = await createTeacher();
  module = await createModule({ teacherId: teacher.id });
  student = await createEnrolledStudent(module);
});

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

function getWeekStrip() {
  const strip = screen.UNSAFE_getByType(WeekCalendar);
  const layout = { width: strip.props.calendarWidth, height: strip.props.calendarHeight };
  return { scrollView: strip.findByType(ScrollView), layout };
}

/** The strip starts on page 50, the middle of its pages. */
function scrollWeekStrip(weekOffset: number) {
  const { scrollView, layout } = getWeekStrip();
  const contentOffset = { x: (50 + weekOffset) * layout.width, y: 0 };
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset } });
}

/** WeekCalendar renders no days until it has a layout and a scroll event. */
function layOutWeekStrip() {
  const { scrollView, layout } = getWeekStrip();
  fireEvent(scrollView, 'layout', { nativeEvent: { layout } });
  scrollWeekStrip(0);
}

it('shows a student only the lessons inside their attendance periods', async () => {
  const laterModule = await createModule({ title: 'Estetica' });
  await createEnrolment(student, laterModule, { attendanceStartsAt: addDays(NOW, 1) });
  const passedModule = await createModule({ title: 'Disegno' });
  await createEnrolment(student, passedModule, { state: 'passed', passedAt: addDays(NOW, -1) });
  const otherModule = await createModule({ title: 'Scultura' });
  for (const lessonModule of [module, laterModule, passedModule, otherModule]) {
    await createLesson(lessonModule, { startsAt: TODAY_AT_14 });
  }

  await phone.signIn(student);

  expect(await screen.findByText('1 lesson · 2 hours')).toBeOnTheScreen();
  expect(screen.getByText('Pittura 2')).toBeOnTheScreen();
});

it('replaces "Now" with "Cancelled" and the reason while Calendar is open', async () => {
  const lesson = await createLesson(module, { startsAt: NOW - HOUR_MS });
  await phone.signIn(student);
  await findButton(/Elena Conti, Now$/);

  await updateRecord('lessons', lesson.id, { status: 'cancelled', changeNote: 'Power cut' });

  expect(await findButton(/Elena Conti, Cancelled, Power cut$/)).toBeOnTheScreen();
});

it('labels a past lesson "Ended"', async () => {
  await createLesson(module, { startsAt: NOW - 3 * HOUR_MS });
  await phone.signIn(student);

  await pressButton(/^Pittura 2/);

  expect(await screen.findByText('Ended')).toBeOnTheScreen();
});

it('leads from an empty day to the next lesson', async () => {
  await createLesson(module, { startsAt: addDays(TODAY_AT_14, 2) });
  await phone.signIn(student);
  await screen.findByText('Your next one is Pittura 2, Thursday at 14:00.');

  await pressButton('Go to Thursday');

  expect(await findButton(/^Pittura 2, Lesson, Thu 14 Jan/)).toBeOnTheScreen();
});

it('swipes to the next day, which has the student’s booked exam', async () => {
  const session = await createExamSession(module, { startsAt: addDays(TODAY_AT_14, 1) });
  await createBooking(student, session);
  await phone.signIn(student);
  await screen.findByText('No lessons today');

  act(() => fireGestureHandler(getByGestureTestId('calendar-swipe'), [{ translationX: -120 }]));

  expect(
    await findButton('Exam, Pittura 2, Wed 13 Jan, 14:00, Aula Magna, Booked'),
  ).toBeOnTheScreen();
});

it('marks the academy’s today and its changes on a device in another time zone', async () => {
  await createLesson(module, { startsAt: NOW, status: 'changed' });
  await phone.signIn(student);
  await screen.findByText('Today, Tuesday 12');

  layOutWeekStrip();

  expect(await findButton('Tuesday 12 January, Today, has changes')).toBeSelected();
});

it('keeps the weekday when the week strip is dragged to the next week', async () => {
  await createLesson(module, { startsAt: addDays(TODAY_AT_14, 7) });
  await phone.signIn(student);
  await screen.findByText('No lessons today');
  layOutWeekStrip();

  fireEvent(getWeekStrip().scrollView, 'scrollBeginDrag');
  scrollWeekStrip(1);

  expect(await findButton(/^Pittura 2, Lesson, Tue 19 Jan/)).toBeOnTheScreen();
});

it('opens a day of the week strip from the week list', async () => {
  await phone.signIn(student);
  await pressControl('radio', 'Week');
  layOutWeekStrip();

  await pressButton('Sunday 17 January');

  expect(await screen.findByText('No lessons on Sunday')).toBeOnTheScreen();
});

it.each([
  ['an ordinary Sunday', '2027-01-17T22:00Z', '11 Jan – 17 Jan', 'Sunday 17'],
  ['the Sunday when summer time starts', '2027-03-28T21:00Z', '22 Mar – 28 Mar', 'Sunday 28'],
  ['the Sunday when summer time ends', '2027-10-31T22:00Z', '25 Oct – 31 Oct', 'Sunday 31'],
])('keeps a lesson at 23:00 on %s in its day and week', async (_title, time, week, day) => {
  await createLesson(module, { startsAt: Date.parse(time) });
  await phone.signIn(student);

  await selectTime('Go to a date', Date.parse(time));
  await pressControl('radio', 'Week');

  expect(await findButton(/^Pittura 2, Lesson, Sun .*, 23:00, 01:00/)).toBeOnTheScreen();
  expect(screen.getByText(week)).toBeOnTheScreen();
  expect(screen.getByText(day)).toBeOnTheScreen();
});

it('shows a teacher their own lessons and exam sessions', async () => {
  await createLesson(await createModule(), { startsAt: TODAY_AT_14, teacherId: teacher.id });
  await createLesson(module, { startsAt: TODAY_AT_14, teacherId: (await createTeacher()).id });
  await createExamSession(module, { startsAt: TODAY_AT_14 });
  await createExamSession(await createModule(), { startsAt: TODAY_AT_14 });

  await phone.signIn(teacher);

  expect(await screen.findByText('1 lesson · 2 hours · 1 exam')).toBeOnTheScreen();
});

describe('with a lesson today and one in another room next week', () => {
  beforeEach(async () => {
    await createLesson(module, { startsAt: TODAY_AT_14 });
    await createLesson(module, {
      startsAt: addDays(TODAY_AT_14, 9),
      roomId: (await createRoom({ name: 'Gipsoteca' })).id,
      teacherId: (await createTeacher({ fullName: 'Davide Marino' })).id,
    });
  });

  it.each(['student', 'staff'])(
    'acceptance 11: Calendar opens offline for %s, with a next week that was never opened',
    async (role) => {
      await phone.signIn(role === 'staff' ? await createStaff() : student);
      await screen.findByText('Aula Magna');

      await phone.relaunchFromCache('offline');
      await pressControl('radio', 'Week');
      await pressButton('Next week');

      expect(await findButton(/Thu 21 Jan.*Gipsoteca, Davide Marino$/)).toBeOnTheScreen();
      expect(screen.getByText(/^Offline – updated at \d\d:\d\d/)).toBeOnTheScreen();
    },
  );

  it('shows a teacher’s cached lessons at launch on a stalled network', async () => {
    await phone.signIn(teacher);
    await screen.findByText('Aula Magna');

    await phone.relaunchFromCache('stalled');

    expect(await findButton(/Tue 12 Jan.*Aula Magna, Elena Conti$/)).toBeOnTheScreen();
  });
});

describe('for staff, in a week outside the offline copy', () => {
  const startsAt = addDays(TODAY_AT_14, 28);

  it.each([
    ['Room', 'Gipsoteca'],
    ['Teacher', 'Davide Marino'],
    ['Module', 'Estetica'],
  ])('filters by %s', async (filterLabel, optionLabel) => {
    const teacherId = (await createTeacher({ fullName: 'Davide Marino' })).id;
    const roomId = (await createRoom({ name: 'Gipsoteca' })).id;
    await createLesson(await createModule({ title: 'Estetica', teacherId }), { startsAt, roomId });
    await createLesson(module, { startsAt });
    await phone.signIn(await createStaff());
    await pressButton('Go to Tuesday 9 February');
    await screen.findByText('2 lessons · 4 hours');

    await selectOption(filterLabel, optionLabel);

    await screen.findByText('1 lesson · 2 hours');
    expect(await findButton(/^Estetica, Lesson/)).toBeOnTheScreen();
  });
});

it.each([
  ['within', 201],
  ['beyond', 701],
])('pages a long day of staff that is %s the offline copy', async (_position, lessonCount) => {
  const roomId = (await createRoom()).id;
  const fields = { moduleId: module.id, teacherId: teacher.id, roomId, startsAt: TODAY_AT_14 };
  await writeRecords({ lessons: range(lessonCount).map(() => buildTestLesson(fields)) });
  await phone.signIn(await createStaff());
  await screen.findByText('100+ lessons');

  fireEvent(screen.UNSAFE_getByType(ScreenList), 'endReached');

  expect(await screen.findByText('200+ lessons')).toBeOnTheScreen();
});

describe('with more rooms than the office stores offline', () => {
  beforeEach(async () => {
    // Firestore returns the first 600 by id.
    const rooms = range(600).map((index) => buildTestRoom({ id: `a${index}`, name: 'Sala' }));
    await writeRecords({ rooms: [...rooms, buildTestRoom({ id: 'z', name: 'Gipsoteca' })] });
    await createLesson(module, { startsAt: TODAY_AT_14, roomId: 'z' });
    await phone.signIn(await createStaff());
  });

  it('names the room of a lesson', async () => {
    expect(await findButton(/^Pittura 2.*Gipsoteca/)).toBeOnTheScreen();
  });

  it('shows the lesson at launch on a stalled network', async () => {
    await findButton(/^Pittura 2.*Gipsoteca/);

    await phone.relaunchFromCache('stalled');

    expect(await findButton(/^Pittura 2/)).toBeOnTheScreen();
  });

  it('offers to try again when the room’s name fails to load', async () => {
    await findButton(/^Pittura 2.*Gipsoteca/);

    await phone.relaunchFromCache('stalled');

    const retryLabel = await screen.findByText(
      'Try again',
      {},
      { timeout: 2 * REQUEST_TIMEOUT_MS },
    );
    expect(retryLabel).toBeOnTheScreen();
  });

  it('offers every room in the filter', async () => {
    await pressButton('Room');

    expect(await screen.findByRole('radio', { name: 'Gipsoteca' })).toBeOnTheScreen();
  });
});
