// Runs the app's own feed queries as a signed-in client, under firestore.rules.
import { readFileSync } from 'node:fs';
import { joinPages, listPageRanges } from '@cavalletto/domain/notices/paging';
import { ALL_NOTICES_ID, buildNoticeRead } from '@cavalletto/domain/notices/reads';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { memoize, range } from 'es-toolkit';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { getReference } from '../../backend/src/common/database';
import { writeRecords } from '../../dev/demo/writeRecords';
import type { LiveQuery } from '../../src/services/firebase/liveQuery';
import { queryNoticeReads, saveNoticeRead } from '../../src/services/notices/noticeReads';
import { DEFAULT_NOTICE_FILTER, queryNoticePage } from '../../src/services/notices/queryNoticePage';
import { createProfile, createStaff } from '../support/fixtures';
import { createNotice, createNotices } from '../support/noticeFixtures';

const MODULE_IDS = range(10, 75).map((number) => `module-${number}`);

let environment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
});

afterAll(() => environment.cleanup());

const getClient = memoize((profileId: string) =>
  environment.authenticatedContext(profileId).firestore(),
);

function readFirstValue<Value>(profile, { subscribe }: LiveQuery<Value>) {
  let unsubscribe;
  return new Promise<Value>((resolve, reject) => {
    unsubscribe = subscribe(getClient(profile.id), resolve, reject);
  }).finally(() => unsubscribe());
}

async function readPages(profile, cursors = [], filter = DEFAULT_NOTICE_FILTER) {
  const pages = listPageRanges(cursors).map((pageRange) =>
    readFirstValue(profile, queryNoticePage(profile, filter, pageRange)),
  );
  return joinPages(await Promise.all(pages));
}

async function readWholeFeed(profile, cursors = []) {
  const { notices, nextCursor } = await readPages(profile, cursors);
  return nextCursor ? readWholeFeed(profile, [...cursors, nextCursor]) : notices;
}

function listTitles(notices) {
  return notices.map(({ title }) => title);
}

it.each([
  [
    { role: 'student', year: 2, moduleIds: ['painting'] },
    ['all', 'year:2', 'module:painting', 'profile:reader'],
  ],
  [{ role: 'teacher', moduleIds: ['sculpture'] }, ['all', 'module:sculpture', 'profile:reader']],
  [{ role: 'staff' }, ['all', 'profile:reader']],
])('gives the profile %j only the audiences %j', async (fields: object, expected) => {
  const profile = await createProfile({ id: 'reader', ...fields });
  const audiences = [
    { audience: 'all' },
    { audience: 'year', audienceValue: '1' },
    { audience: 'year', audienceValue: '2' },
    { audience: 'module', audienceValue: 'painting' },
    { audience: 'module', audienceValue: 'sculpture' },
    { audience: 'profile', audienceValue: 'reader' },
    { audience: 'profile', audienceValue: 'classmate' },
  ] as const;
  await createNotices(audiences.length, (index) => audiences[index]);

  const notices = await readWholeFeed(profile);

  expect(notices.map(({ audienceKey }) => audienceKey)).toEqual(expected);
});

it.each([{ year: 1 }, { moduleIds: ['painting', 'sculpture'] }])(
  'refuses the feed of a client that claims %j',
  async (claimedFields) => {
    const student = await createProfile({ year: 2, moduleIds: ['painting'] });

    await expect(readPages({ ...student, ...claimedFields })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  },
);

it('pages the notices of 65 modules in order and without gaps', async () => {
  const student = await createProfile({ moduleIds: MODULE_IDS });
  // The newest 30 fill more than a page of one query, while the other queries return older ones.
  const notices = await createNotices(95, (index) => ({
    audience: 'module',
    audienceValue: MODULE_IDS[index < 30 ? 0 : 94 - index],
  }));

  expect(listTitles(await readWholeFeed(student))).toEqual(listTitles(notices));
});

it('shows 20 notices on the first page of several queries', async () => {
  const student = await createProfile({ moduleIds: MODULE_IDS });
  await createNotices(65, (index) => ({ audience: 'module', audienceValue: MODULE_IDS[index] }));

  expect((await readPages(student)).notices).toHaveLength(20);
});

it('offers no second page for exactly 20 notices', async () => {
  await createNotices(20);

  expect((await readPages(await createProfile())).nextCursor).toBeNull();
});

it('lists once each of the notices that share a createdAt', async () => {
  const notices = await createNotices(45, () => ({ createdAt: 1_800_000_000_123 }));

  const feed = await readWholeFeed(await createProfile());

  expect(listTitles(feed).sort()).toEqual(listTitles(notices).sort());
});

it('loses no notice at the page boundary when a new one arrives', async () => {
  const student = await createProfile();
  const olderNotices = await createNotices(30);
  const { nextCursor } = await readPages(student);

  await createNotice({ title: 'New' });

  const { notices } = await readPages(student, [nextCursor]);
  expect(listTitles(notices)).toEqual(['New', ...listTitles(olderNotices)]);
});

it('repeats no notice when the one at the page boundary is withdrawn', async () => {
  const student = await createProfile();
  await createNotices(22);
  const { nextCursor } = await readPages(student);

  await getReference('notices', nextCursor.id).delete();

  const { notices } = await readPages(student, [nextCursor]);
  expect(listTitles(notices).slice(18)).toEqual(['Notice 18', 'Notice 20', 'Notice 21']);
});

it('finds a notice of a category behind several pages of others', async () => {
  const student = await createProfile({ moduleIds: MODULE_IDS });
  await createNotices(70, (index) => ({ category: index === 69 ? 'event' : 'office' }));

  const { notices } = await readPages(student, [], { source: 'received', category: 'event' });

  expect(listTitles(notices)).toEqual(['Notice 69']);
});

it('lists as sent the author’s own notices, also to a module that they have left', async () => {
  const teacher = await createProfile({ role: 'teacher', moduleIds: [] });
  const audience = { audience: 'module', audienceValue: 'painting' } as const;
  await createNotice({ ...audience, title: 'Own', authorId: teacher.id });
  await createNotice({ ...audience, title: 'Other', authorId: 'otherTeacher' });

  const { notices } = await readPages(teacher, [], { source: 'sent', category: null });

  expect(listTitles(notices)).toEqual(['Own']);
});

it('does not mark the author’s own notice as unread', async () => {
  const staff = await createStaff();
  await createNotice({ authorId: staff.id });

  expect(await readWholeFeed(staff)).toMatchObject([{ isUnread: false }]);
});

it('marks every page as read with one write, and leaves a later notice unread', async () => {
  const student = await createProfile();
  const [newestNotice] = await createNotices(45);
  await createNotice({ title: 'Later' });

  await saveNoticeRead(
    getClient(student.id),
    buildNoticeRead(student.id, ALL_NOTICES_ID, newestNotice.createdAt),
  );

  const notices = await readWholeFeed(student);
  expect(listTitles(notices.filter(({ isUnread }) => isUnread))).toEqual(['Later']);
});

it('reads the noticeReads of only the requested notices', async () => {
  const student = await createProfile();
  await writeRecords({
    noticeReads: range(200).map((index) => buildNoticeRead(student.id, `notice-${index}`, 0)),
  });
  const [readsQuery] = queryNoticeReads(student.id, ['notice-7', 'unread']);

  expect(await readFirstValue(student, readsQuery)).toMatchObject([{ noticeId: 'notice-7' }]);
});
