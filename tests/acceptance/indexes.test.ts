// Every test reports the queries that it runs. These cases add the filter combinations.
import { DEFAULT_PEOPLE_FILTER } from '@cavalletto/domain/people/filter';
import { noop } from 'es-toolkit';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, disableNetwork, getFirestore } from 'firebase/firestore';
import { DEMO_PROJECT_ID, ports } from '../../dev/ports';
import {
  queryAcademyLessons,
  queryFirstChangedLesson,
} from '../../src/services/calendar/academyQueries';
import { queryExamSessions } from '../../src/services/exams/managementQueries';
import { queryNoticePage } from '../../src/services/notices/queryNoticePage';
import { queryPeople } from '../../src/services/people/peopleQueries';
import { buildTestProfile } from '../support/builders';
import { assertNoMissingIndexes } from '../support/indexes/indexGuard';

const RANGE = { startsAt: 0, endsAt: 1 };
const FIRST_PAGE = { startCursor: null, endCursor: null };

const firestore = getFirestore(initializeApp({ projectId: DEMO_PROJECT_ID }));
connectFirestoreEmulator(firestore, '127.0.0.1', ports.firestore);
beforeAll(() => disableNetwork(firestore));
afterAll(() => deleteApp(firestore.app));

function listCombinations(valuesByField) {
  return Object.entries(valuesByField).reduce(
    (combinations, [field, values]) =>
      combinations.flatMap((fields) => values.map((value) => ({ ...fields, [field]: value }))),
    [{}],
  );
}

const lessonFilters = [
  null,
  ...['roomId', 'teacherId', 'moduleId'].map((field) => ({ field, id: 'id' })),
];

it.each([
  [
    'People',
    listCombinations({
      role: [null, 'student'],
      year: [null, 2],
      programmeId: [null, 'painting'],
      searchText: ['', 'ros'],
    }).map((filter) => queryPeople({ ...DEFAULT_PEOPLE_FILTER, ...filter }, 1)),
  ],
  [
    'Calendar',
    lessonFilters.flatMap((filter) => [
      queryAcademyLessons(RANGE, filter, 1),
      queryFirstChangedLesson(RANGE, filter),
    ]),
  ],
  [
    'Exams',
    listCombinations({ period: ['upcoming', 'past'], moduleIds: [null, ['id']] }).map((options) =>
      queryExamSessions({ ...options, sessionLimit: 1, now: 0, persistence: 'never' }),
    ),
  ],
  [
    'Notices',
    listCombinations({ source: ['received', 'sent'], category: [null, 'event'] }).map((filter) =>
      queryNoticePage(buildTestProfile(), filter, FIRST_PAGE),
    ),
  ],
])('firestore.indexes.json serves every filter of %s', (_tabLabel, queries) => {
  for (const query of queries) {
    const unsubscribe = query.subscribe(firestore, noop, noop);
    unsubscribe();
  }

  expect(assertNoMissingIndexes).not.toThrow();
});
