import type { Notice } from '@cavalletto/domain/notices/types';
import { range } from 'es-toolkit';
import { writeRecords } from '../../dev/demo/writeRecords';
import { buildTestNotice } from './builders';

export async function createNotice(fields: Partial<Notice> = {}) {
  const notice = buildTestNotice(fields);
  await writeRecords({ notices: [notice] });
  return notice;
}

/** Creates "Notice 0", "Notice 1" and so on, each one second older than the previous one. */
export async function createNotices(
  noticeCount: number,
  getFields: (index: number) => Partial<Notice> = () => ({}),
) {
  const now = Date.now();
  const notices = range(noticeCount).map((index) =>
    buildTestNotice({
      title: `Notice ${index}`,
      createdAt: now - (index + 1) * 1000,
      ...getFields(index),
    }),
  );
  await writeRecords({ notices });
  return notices;
}
