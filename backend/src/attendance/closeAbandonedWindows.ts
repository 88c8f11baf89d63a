import { WINDOW_IDLE_TIMEOUT_MS } from '@cavalletto/domain/attendance/code';
import type { AttendanceWindow } from '@cavalletto/domain/attendance/types';
import { getCollection, getDatabase, toTimestamp } from '../common/database';
import { queryRecords, requireRecord } from '../common/records';
import { closeWindow } from './closeWindow';

function closeUnlessRotated({ id, codeIssuedAt }: AttendanceWindow): Promise<void> {
  return getDatabase().runTransaction(async (transaction) => {
    const lockedWindow = await requireRecord('attendanceWindows', id, transaction);
    if (lockedWindow.codeIssuedAt === codeIssuedAt) await closeWindow(transaction, lockedWindow);
  });
}

/** Scheduled. Closes each open window whose code has not been rotated for 5 minutes. */
export async function closeAbandonedWindows(): Promise<void> {
  const abandonedWindows = await queryRecords(
    getCollection('attendanceWindows')
      .where('open', '==', true)
      .where('codeIssuedAt', '<=', toTimestamp(Date.now() - WINDOW_IDLE_TIMEOUT_MS)),
  );
  await Promise.all(abandonedWindows.map(closeUnlessRotated));
}
