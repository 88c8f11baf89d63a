import { expect, it } from 'vitest';
import { buildTestLesson } from '../../../tests/support/builders';
import { findOverlappingLessons } from './overlaps';

it.each([
  ['a partial overlap', { startsAt: 15, endsAt: 25 }, 1],
  ['an enclosing lesson', { startsAt: 0, endsAt: 30 }, 1],
  ['a lesson that ends at the start', { startsAt: 0, endsAt: 10 }, 0],
  ['a lesson that starts at the end', { startsAt: 20, endsAt: 30 }, 0],
  ['a cancelled lesson', { startsAt: 10, endsAt: 20, status: 'cancelled' }, 0],
])('counts the overlaps of %s', (_title, fields, expectedCount) => {
  const intervals = [{ startsAt: 10, endsAt: 20 }];

  expect(findOverlappingLessons(intervals, [buildTestLesson(fields)])).toHaveLength(expectedCount);
});
