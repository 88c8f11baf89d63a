import { expect, it } from 'vitest';
import { buildTestLesson } from '../../../tests/support/builders';
import { HOUR_MS, parseAcademyTime } from '../common/time';
import { planLessonChanges } from './lessonChanges';

const lesson = buildTestLesson({ startsAt: parseAcademyTime('2027-03-23', '14:00') });
const nextLesson = buildTestLesson({ startsAt: parseAcademyTime('2027-03-30', '14:00') });

function applyEdit(stored, fields, followingLessons = []) {
  return planLessonChanges(stored, { ...stored, ...fields }, followingLessons).map(
    ({ updated }) => updated,
  );
}

it('keeps the replaced room after a later time change', () => {
  const [moved] = applyEdit(lesson, { roomId: 'gipsoteca' });

  const [extended] = applyEdit(moved, { endsAt: moved.endsAt + HOUR_MS });

  expect(extended.previousValues).toEqual({
    roomId: 'room',
    endsAt: Date.parse('2027-03-23T15:00Z'),
  });
});

it('keeps only the last replaced value of a field', () => {
  const [moved] = applyEdit(lesson, { roomId: 'gipsoteca' });

  expect(applyEdit(moved, { roomId: 'aula-7' })[0].previousValues).toEqual({ roomId: 'gipsoteca' });
});

it('moves following lessons to the new weekday and local time across a clock change', () => {
  const interval = {
    startsAt: parseAcademyTime('2027-03-25', '09:00'),
    endsAt: parseAcademyTime('2027-03-25', '12:00'),
  };

  expect(applyEdit(lesson, interval, [nextLesson])[1]).toMatchObject({
    startsAt: Date.parse('2027-04-01T07:00Z'),
    endsAt: Date.parse('2027-04-01T10:00Z'),
  });
});

it('keeps the substitute of a following lesson when the room changes', () => {
  const substituted = { ...nextLesson, teacherId: 'substitute' };

  expect(applyEdit(lesson, { roomId: 'gipsoteca' }, [substituted])[1]).toMatchObject({
    roomId: 'gipsoteca',
    teacherId: 'substitute',
  });
});

it('keeps a following lesson cancelled', () => {
  const cancelled = { ...nextLesson, status: 'cancelled', changeNote: 'Holiday' };

  expect(applyEdit(lesson, { roomId: 'gipsoteca' }, [cancelled])[1]).toMatchObject({
    roomId: 'gipsoteca',
    status: 'cancelled',
    changeNote: 'Holiday',
  });
});

it('leaves out a following lesson that already has the new value', () => {
  const alreadyMoved = { ...nextLesson, roomId: 'gipsoteca' };

  expect(applyEdit(lesson, { roomId: 'gipsoteca' }, [alreadyMoved])).toHaveLength(1);
});
