import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { parseAcademyTime } from '../common/time';
import { findPassIssue, getDefaultAcademicYear, splitEnrolmentSelection } from './enrolmentRules';

const NOW = parseAcademyTime('2027-02-09', '10:00');

it.each([
  ['2027-06-30', '23:59', 2026],
  ['2027-07-01', '00:00', null],
  ['2027-08-31', '23:59', null],
  ['2027-09-01', '00:00', 2027],
])('on %s at %s the default academic year is %j', (dateKey, clockTime, expectedYear) => {
  expect(getDefaultAcademicYear(parseAcademyTime(dateKey, clockTime))).toBe(expectedYear);
});

it.each([
  [3, 2, [3]],
  [250, 1, [100, 100, 50]],
  [100, 25, [40, 40, 20]],
])(
  'splits %i students in %i modules into batches of %j',
  (studentCount, moduleCount, expectedSizes) => {
    const requests = splitEnrolmentSelection({
      studentIds: range(studentCount).map(String),
      moduleIds: range(moduleCount).map(String),
      academicYear: 2026,
    });

    expect(requests.map(({ studentIds }) => studentIds.length)).toEqual(expectedSizes);
  },
);

it('accepts a pass dated later today', () => {
  const passedAt = parseAcademyTime('2027-02-09', '23:59');

  expect(findPassIssue({ grade: 28, passedAt }, { isGraded: true }, NOW)).toBeNull();
});

it.each([
  ['gradeRequired', { grade: null, passedAt: NOW }, true],
  ['gradeNotAllowed', { grade: 28, passedAt: NOW }, false],
  ['futurePassDate', { grade: 28, passedAt: parseAcademyTime('2027-02-10') }, true],
])('reports %s', (messageKey, pass, isGraded) => {
  expect(findPassIssue(pass, { isGraded }, NOW)).toMatchObject({ messageKey });
});
