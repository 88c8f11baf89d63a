import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { callAs } from '../../../tests/support/callAs';
import {
  createModule,
  createStaff,
  createTeacher,
  listRecords,
} from '../../../tests/support/fixtures';

const COURSE_FIELDS = { category: 'course', audience: 'module', audienceValue: 'painting' };

function buildDraft(fields: object = {}) {
  return {
    id: randomUUID(),
    category: 'office',
    audience: 'all',
    audienceValue: null,
    title: 'Office hours',
    body: 'Open from 9:30.',
    ...fields,
  };
}

async function createPaintingTeacher() {
  const teacher = await createTeacher();
  await createModule({ id: 'painting', teacherId: teacher.id });
  return teacher;
}

it.each([
  ['all', null, 'all'],
  ['year', '2', 'year:2'],
  ['module', 'painting', 'module:painting'],
])('lets staff write to the audience %s', async (audience, audienceValue, audienceKey) => {
  const staff = await createStaff();
  await createModule({ id: 'painting' });

  await callAs(staff, 'sendNotice', buildDraft({ audience, audienceValue }));

  expect(await listRecords('notices')).toMatchObject([{ audienceKey, authorId: staff.id }]);
});

it('lets a teacher send a course notice to their own module', async () => {
  const teacher = await createPaintingTeacher();

  await callAs(teacher, 'sendNotice', buildDraft(COURSE_FIELDS));

  expect(await listRecords('notices')).toMatchObject([
    { audienceKey: 'module:painting', pushCategory: 'course', authorId: teacher.id },
  ]);
});

it.each([
  ['to another teacher’s module', { audienceValue: 'sculpture' }],
  ['to a year', { audience: 'year', audienceValue: '2' }],
  ['to everyone', { audience: 'all', audienceValue: null }],
  ['in another category', { category: 'office' }],
])('refuses a teacher’s notice %s', async (_description, fields) => {
  const teacher = await createPaintingTeacher();
  await createModule({ id: 'sculpture' });

  const result = await callAs(teacher, 'sendNotice', buildDraft({ ...COURSE_FIELDS, ...fields }));

  expect(result).toMatchObject({ ok: false, code: 'forbidden' });
  expect(await listRecords('notices')).toEqual([]);
});

it('refuses a module that does not exist', async () => {
  const result = await callAs(await createStaff(), 'sendNotice', buildDraft(COURSE_FIELDS));

  expect(result).toMatchObject({ ok: false, code: 'not_found' });
});

it.each([
  ['title', 'This field is required.', { title: '  ' }],
  ['title', 'Use at most 200 characters.', { title: 'a'.repeat(201) }],
  ['body', 'Use at most 5,000 characters.', { body: 'a'.repeat(5001) }],
  ['category', 'This value is not valid.', { category: 'booking' }],
  ['audience', 'This value is not valid.', { audience: 'profile', audienceValue: 'student' }],
  ['audienceValue', 'Choose who receives this notice.', { audience: 'module' }],
  ['audienceValue', 'Choose who receives this notice.', { audience: 'year', audienceValue: '6' }],
  ['audienceValue', 'Choose who receives this notice.', { audienceValue: '2' }],
])('refuses an invalid %s with "%s"', async (field, message, fields) => {
  const result = await callAs(await createStaff(), 'sendNotice', buildDraft(fields));

  expect(result).toMatchObject({ ok: false, code: 'invalid_input', field, message });
});

it('ignores fields that only the server sets', async () => {
  const staff = await createStaff();
  const draft = buildDraft({ authorId: 'other', pushCategory: 'booking', deepLink: 'bookings/1' });

  await callAs(staff, 'sendNotice', draft);

  expect(await listRecords('notices')).toMatchObject([
    { authorId: staff.id, pushCategory: 'office', deepLink: null },
  ]);
});

it('accepts a retry without writing the notice again', async () => {
  const staff = await createStaff();
  const draft = buildDraft();
  await callAs(staff, 'sendNotice', draft);
  const noticesBeforeRetry = await listRecords('notices');

  const result = await callAs(staff, 'sendNotice', draft);

  expect(result).toMatchObject({ ok: true, noticeId: draft.id });
  expect(await listRecords('notices')).toEqual(noticesBeforeRetry);
});

it('refuses a retry whose text differs from the sent notice', async () => {
  const staff = await createStaff();
  const draft = buildDraft({ title: 'Office hours' });
  await callAs(staff, 'sendNotice', draft);

  const result = await callAs(staff, 'sendNotice', { ...draft, title: 'New office hours' });

  expect(result).toMatchObject({ ok: false, code: 'already_sent' });
  expect(await listRecords('notices')).toMatchObject([{ title: 'Office hours' }]);
});
