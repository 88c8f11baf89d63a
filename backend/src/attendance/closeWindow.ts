import type { AttendanceWindow } from '@cavalletto/domain/attendance/types';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection, getReference } from '../common/database';
import { queryRecords, requireRecord } from '../common/records';

/** Closes `attendanceWindow`. A lesson that has no record goes back to "never taken". */
export async function closeWindow(
  transaction: Transaction,
  { lessonId }: AttendanceWindow,
): Promise<void> {
  // The lock on the lesson keeps `markAttendance` from committing between the query and the update.
  await requireRecord('lessons', lessonId, transaction);
  const records = await queryRecords(
    getCollection('attendance').where('lessonId', '==', lessonId).limit(1),
  );
  transaction.update(getReference('attendanceWindows', lessonId), { open: false });
  transaction.update(getReference('lessons', lessonId), {
    isAttendanceOpen: false,
    isAttendanceRecorded: records.length > 0,
  });
}
