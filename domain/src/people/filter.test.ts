import { expect, it } from 'vitest';
import { buildTestProfile } from '../../../tests/support/builders';
import { DEFAULT_PEOPLE_FILTER, matchesPeopleFilter } from './filter';

const student = buildTestProfile({ fullName: 'Giulia Ferri', year: 2, programmeId: 'pittura' });

it.each([
  [{}, true],
  [{ role: 'student', year: 2, programmeId: 'pittura', searchText: 'fer' }, true],
  [{ isActive: null }, true],
  [{ isActive: false }, false],
  [{ role: 'teacher' }, false],
  [{ year: 1 }, false],
  [{ programmeId: 'scultura' }, false],
  [{ searchText: 'marco' }, false],
] as const)('for the filter %j returns %s', (fields, isMatchExpected) => {
  expect(matchesPeopleFilter(student, { ...DEFAULT_PEOPLE_FILTER, ...fields })).toBe(
    isMatchExpected,
  );
});
