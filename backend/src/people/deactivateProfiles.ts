import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import type { Profile } from '@cavalletto/domain/people/types';
import { getEnrolmentId } from '@cavalletto/domain/study-plan/enrolment';
import { compact } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { getDatabase } from '../common/database';
import { findRecords, requireRecord } from '../common/records';
import type { CallContext } from '../common/runCallable';
import { assertStaffRemains } from './assertStaffRemains';
import {
  lockReservations,
  releaseReservations,
  type Reservations,
  settleSessions,
} from './reservations';
import { writeActivation } from './writeActivation';

const TRANSACTION_CONCURRENCY = 20;

/** The booking of an exam that has started is kept, so that staff can still record its outcome. */
function omitStartedBooking(reservations: Reservations, now: number): Reservations {
  const { activeBooking } = reservations;
  const hasStarted = activeBooking !== null && activeBooking.exam.session.startsAt <= now;
  return hasStarted ? { ...reservations, activeBooking: null } : reservations;
}

async function lockFutureReservations(
  transaction: Transaction,
  profile: Profile,
  now: number,
): Promise<Reservations[]> {
  if (profile.role !== 'student') return [];
  const enrolmentIds = profile.moduleIds.map((moduleId) => getEnrolmentId(profile.id, moduleId));
  const enrolments = compact(await findRecords('enrolments', enrolmentIds, transaction));
  return pMap(enrolments, async (enrolment) =>
    omitStartedBooking(await lockReservations(transaction, enrolment), now),
  );
}

/** Returns the ids of the exam sessions in which the profile lost a seat or a waiting list entry. */
function deactivateProfile(context: CallContext, profileId: string): Promise<string[]> {
  return getDatabase().runTransaction(async (transaction) => {
    const profile = await requireRecord('profiles', profileId, transaction);
    if (!profile.isActive) return [];
    await assertStaffRemains(transaction, profile);
    const futureReservations = await lockFutureReservations(transaction, profile, context.now);

    writeActivation(transaction, context, profileId, false);
    return futureReservations.flatMap((reservations) =>
      releaseReservations(transaction, reservations, context.now),
    );
  });
}

export async function deactivateProfiles(
  context: CallContext,
  { profileIds }: CallableInput<'deactivateProfiles'>,
): Promise<CallableOutput<'deactivateProfiles'>> {
  const sessionIds = await pMap(profileIds, (profileId) => deactivateProfile(context, profileId), {
    concurrency: TRANSACTION_CONCURRENCY,
  });
  await settleSessions(sessionIds.flat());
  return { deactivatedCount: profileIds.length };
}
