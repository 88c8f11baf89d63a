import { beforeEach, expect, it } from 'vitest';
import { writeRecords } from '../../../dev/demo/writeRecords';
import { buildTestModule, buildTestProfile } from '../../../tests/support/builders';
import { callAs } from '../../../tests/support/callAs';

beforeEach(() =>
  writeRecords({
    modules: [
      buildTestModule({ id: 'painting' }),
      buildTestModule({ id: 'sculpture', teacherId: 'otherTeacher' }),
    ],
    profiles: [
      buildTestProfile({ id: 'staff', role: 'staff' }),
      buildTestProfile({ id: 'teacher', role: 'teacher', moduleIds: ['painting'] }),
      buildTestProfile({ year: 1, moduleIds: ['painting'] }),
      buildTestProfile({ year: 2, moduleIds: ['painting'] }),
      buildTestProfile({ year: 2, moduleIds: ['painting'], isActive: false }),
      buildTestProfile({ year: 3 }),
    ],
  }),
);

it.each([
  ['staff', 'all', null, 4],
  ['staff', 'year', '2', 1],
  ['staff', 'year', '5', 0],
  ['staff', 'module', 'painting', 3],
  ['teacher', 'module', 'painting', 2],
])(
  'counts for %s the other active profiles in %s %s',
  async (id, audience, audienceValue, recipientCount) => {
    const result = await callAs({ id }, 'countNoticeRecipients', { audience, audienceValue });

    expect(result).toMatchObject({ ok: true, recipientCount });
  },
);

it('refuses to count another teacher’s module', async () => {
  const result = await callAs({ id: 'teacher' }, 'countNoticeRecipients', {
    audience: 'module',
    audienceValue: 'sculpture',
  });

  expect(result).toMatchObject({ ok: false, code: 'forbidden' });
});
