import { SECOND_MS } from '@cavalletto/domain/common/time';
import type { DeliveryChannel, NoticeDelivery } from '@cavalletto/domain/notices/delivery';
import type { Notice } from '@cavalletto/domain/notices/types';
import type { Profile } from '@cavalletto/domain/people/types';
import { FieldPath } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { encodeTimes, getReference } from '../common/database';
import { queryRecords } from '../common/records';
import { queryAudience } from './queryAudience';

/** The longest timeout that Cloud Functions allows for a Firestore trigger. */
export const DELIVERY_TIMEOUT_SECONDS = 540;

const RECIPIENT_PAGE_SIZE = 500;
const SEND_CONCURRENCY = 50;

/**
 * Returns the leased delivery, or null when it is complete. It throws when another invocation
 * holds or wins the lease, so that the event is retried in case that invocation crashes.
 */
async function acquireDelivery(id: string): Promise<NoticeDelivery | null> {
  const snapshot = await getReference('noticeDeliveries', id).get();
  const previous = snapshot.data();
  if (previous?.isComplete) return null;
  if (previous && previous.leaseExpiresAt > Date.now()) {
    throw new Error(`Delivery ${id} is leased until ${previous.leaseExpiresAt}`);
  }

  const delivery = {
    id,
    lastRecipientId: previous?.lastRecipientId ?? null,
    isComplete: false,
    leaseExpiresAt: Date.now() + DELIVERY_TIMEOUT_SECONDS * SECOND_MS,
  };
  await (previous
    ? snapshot.ref.update(encodeTimes(delivery), { lastUpdateTime: snapshot.updateTime })
    : snapshot.ref.create(delivery));
  return delivery;
}

function readRecipientPage(notice: Notice, lastRecipientId: string | null): Promise<Profile[]> {
  const query = queryAudience(notice).orderBy(FieldPath.documentId()).limit(RECIPIENT_PAGE_SIZE);
  return queryRecords(lastRecipientId ? query.startAfter(lastRecipientId) : query);
}

/**
 * Calls `sendToRecipient` for each recipient of `notice`, and records the progress after each page.
 * A repeated call sends nothing; a call after a crash repeats at most one page.
 */
export async function deliverOnce(
  notice: Notice,
  channel: DeliveryChannel,
  sendToRecipient: (recipient: Profile) => Promise<void>,
): Promise<void> {
  let delivery = await acquireDelivery(`${notice.id}_${channel}`);
  if (!delivery) return;

  const reference = getReference('noticeDeliveries', delivery.id);
  try {
    while (!delivery.isComplete) {
      const recipients = await readRecipientPage(notice, delivery.lastRecipientId);
      await pMap(recipients, sendToRecipient, { concurrency: SEND_CONCURRENCY });
      delivery = {
        ...delivery,
        lastRecipientId: recipients.at(-1)?.id ?? delivery.lastRecipientId,
        isComplete: recipients.length < RECIPIENT_PAGE_SIZE,
      };
      await reference.set(delivery);
    }
  } catch (error) {
    // Ending the lease lets the retried event continue at once.
    await reference.set({ ...delivery, leaseExpiresAt: 0 });
    throw error;
  }
}
