import { expect, it } from 'vitest';
import { callAs } from '../../../tests/support/callAs';
import { createStaff, createTeacher, listRecords } from '../../../tests/support/fixtures';
import { createNotice } from '../../../tests/support/noticeFixtures';

async function withdrawOwnNotice() {
  const teacher = await createTeacher();
  const notice = await createNotice({ authorId: teacher.id, title: 'Bring a canvas' });
  await callAs(teacher, 'withdrawNotice', { noticeId: notice.id });
  return { teacher, notice };
}

it('deletes the author’s notice', async () => {
  await withdrawOwnNotice();

  expect(await listRecords('notices')).toEqual([]);
});

it('keeps the withdrawn text in an audit entry', async () => {
  const { teacher } = await withdrawOwnNotice();

  expect(await listRecords('auditEntries')).toMatchObject([
    { authorId: teacher.id, previousValue: { title: 'Bring a canvas' }, newValue: null },
  ]);
});

it('accepts a retry', async () => {
  const { teacher, notice } = await withdrawOwnNotice();

  const result = await callAs(teacher, 'withdrawNotice', { noticeId: notice.id });

  expect(result).toMatchObject({ ok: true });
});

it.each([
  ['another person’s notice', 'otherAuthor'],
  ['a system notice', null],
])('refuses %s', async (_description, authorId) => {
  const notice = await createNotice({ authorId });

  const result = await callAs(await createStaff(), 'withdrawNotice', { noticeId: notice.id });

  expect(result).toMatchObject({ ok: false, code: 'forbidden' });
  expect(await listRecords('notices')).toHaveLength(1);
});
