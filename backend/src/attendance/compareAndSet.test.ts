import { GrpcStatus } from 'firebase-admin/firestore';
import { expect, it } from 'vitest';
import { getDatabase, getReference } from '../common/database';
import { compareAndSet } from './compareAndSet';

const attempts = { id: 'attempts', failureTimes: [], isBlocked: false };

it('fails a batch that was built before a concurrent write', async () => {
  const reference = getReference('attendanceAttempts', attempts.id);
  await reference.set(attempts);
  const batch = getDatabase().batch();
  compareAndSet(batch, await reference.get(), attempts);

  await reference.update({ isBlocked: true });

  await expect(batch.commit()).rejects.toMatchObject({ code: GrpcStatus.FAILED_PRECONDITION });
});
