// Runs every query shape of People as a staff client, under firestore.rules.
import { readFileSync } from 'node:fs';
import { DEFAULT_PEOPLE_FILTER } from '@cavalletto/domain/people/filter';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { writeRecords } from '../../dev/demo/writeRecords';
import { fetchPeople, PEOPLE_PAGE_SIZE } from '../../src/services/people/peopleQueries';
import { buildTestProfile } from '../support/builders';

const PROFILES = [
  buildTestProfile({ id: 'anna', fullName: 'Anna Ferri', year: 1, programmeId: 'pittura' }),
  buildTestProfile({ id: 'elena', fullName: 'Élena Ferri', role: 'teacher' }),
  buildTestProfile({ id: 'giulia', fullName: 'Giulia Ferri', year: 2, programmeId: 'pittura' }),
  buildTestProfile({ id: 'luca', fullName: 'Luca Neri', year: 2, isActive: false }),
  buildTestProfile({ id: 'marco', fullName: 'Marco Bellini', year: 2 }),
  buildTestProfile({ id: 'paola', fullName: 'Paola Rinaldi', role: 'staff' }),
];

let environment;
let firestore;

beforeAll(async () => {
  environment = await initializeTestEnvironment({
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  firestore = environment.authenticatedContext('paola').firestore();
});

beforeEach(() => writeRecords({ profiles: PROFILES }));

afterAll(() => environment.cleanup());

async function fetchFirstPageIds(fields) {
  const profiles = await fetchPeople(
    firestore,
    { ...DEFAULT_PEOPLE_FILTER, ...fields },
    PEOPLE_PAGE_SIZE,
  );
  return profiles.map(({ id }) => id);
}

it.each([
  [{}, ['anna', 'elena', 'giulia', 'marco', 'paola']],
  [{ isActive: false }, ['luca']],
  [{ role: 'teacher' }, ['elena']],
  [{ role: 'student', year: 2 }, ['giulia', 'marco']],
  [{ role: 'student', programmeId: 'pittura' }, ['anna', 'giulia']],
  [{ role: 'student', programmeId: 'pittura', year: 2 }, ['giulia']],
  [{ searchText: 'FERRI' }, ['anna', 'elena', 'giulia']],
  [{ searchText: 'ferri', role: 'teacher' }, ['elena']],
  [{ searchText: 'ferri', role: 'student', year: 1 }, ['anna']],
])('lists the profiles of %j by name', async (fields, expectedIds) => {
  expect(await fetchFirstPageIds(fields)).toEqual(expectedIds);
});

it.each(['giulia fer', 'ferri giulia'])(
  'reads one profile for "%s" when 50 others share each word',
  async (searchText) => {
    const names = range(50).flatMap(() => ['Giulia Abate', 'Alberto Ferri']);
    await writeRecords({ profiles: names.map((fullName) => buildTestProfile({ fullName })) });

    expect(await fetchFirstPageIds({ searchText })).toEqual(['giulia']);
  },
);
