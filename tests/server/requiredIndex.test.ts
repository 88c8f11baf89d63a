import { expect, it } from 'vitest';
import { getCollection } from '../../backend/src/common/database';
import { assertNoMissingIndexes } from '../support/indexes/indexGuard';
import { findRequiredIndex } from '../support/indexes/requiredIndex';

function listIndexFields(clauseTexts) {
  const clauses = clauseTexts
    .map((text) => text.split(' '))
    .map(([fieldPath, operator]) => ({ fieldPath, operator }));
  const index = findRequiredIndex(clauses);
  return (
    index &&
    [...index.equalityFields, ...index.orderFields].map((field) => Object.values(field).join(' '))
  );
}

it.each([
  [['role ==', 'year ==', 'moduleIds array-contains'], null],
  [['startsAt >=', 'startsAt <', 'startsAt desc'], null],
  [['role ==', '__name__ asc'], null],
  [
    ['moduleId ==', 'startsAt >='],
    ['moduleId ASCENDING', 'startsAt ASCENDING'],
  ],
  [
    ['audienceKey in', 'createdAt desc'],
    ['audienceKey ASCENDING', 'createdAt DESCENDING'],
  ],
  [
    ['searchTokens array-contains', 'sortName asc'],
    ['searchTokens CONTAINS', 'sortName ASCENDING'],
  ],
  [
    ['seats >', 'startsAt desc'],
    ['startsAt DESCENDING', 'seats DESCENDING'],
  ],
])('a query with %j needs the composite index %j', (clauseTexts, expected) => {
  expect(listIndexFields(clauseTexts)).toEqual(expected);
});

it('reports a query whose index is missing', async () => {
  await getCollection('rooms').where('kind', '==', 'workshop').orderBy('capacity').limit(1).get();

  expect(assertNoMissingIndexes).toThrow('"collectionGroup":"rooms"');
});
