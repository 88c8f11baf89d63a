import { getCollection } from '../common/database';
import { queryRecords } from '../common/records';
import { settleWaitlist } from './settleWaitlist';

/** Scheduled: ends the lists whose deadline has passed, and repeats promotions lost to a crash. */
export async function settleWaitlists(): Promise<void> {
  const availabilities = await queryRecords(
    getCollection('seatAvailability').where('waitlistEntryIds', '!=', []),
  );
  for (const { id } of availabilities) await settleWaitlist(id);
}
