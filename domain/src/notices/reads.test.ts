import { expect, it } from 'vitest';
import { buildTestNotice } from '../../../tests/support/builders';
import { ALL_NOTICES_ID, buildNoticeRead, isNoticeRead } from './reads';

it.each([
  ['notice', 2000, true],
  ['otherNotice', 2000, false],
  [ALL_NOTICES_ID, 1000, true],
  [ALL_NOTICES_ID, 999, false],
])('a read of %s at %i covers a notice created at 1000: %s', (noticeId, readAt, expected) => {
  const notice = buildTestNotice({ id: 'notice', createdAt: 1000 });

  expect(isNoticeRead(notice, [buildNoticeRead('student', noticeId, readAt)])).toBe(expected);
});
