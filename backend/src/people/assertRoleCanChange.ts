import { compareText } from '@cavalletto/domain/common/search';
import {
  describeRoleChangeBlockers,
  isRoleChangeBlocked,
  type RoleChangeBlockers,
} from '@cavalletto/domain/people/roleChange';
import type { Module } from '@cavalletto/domain/modules/types';
import type { Profile } from '@cavalletto/domain/people/types';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection, toTimestamp } from '../common/database';
import { queryRecords, requireRecords } from '../common/records';
import { RefusalError } from '../common/RefusalError';
import { assertStaffRemains } from './assertStaffRemains';

function listTitles(modules: Module[]): string[] {
  return modules.map(({ title }) => title).sort(compareText);
}

async function readModuleTitles(records: { moduleId: string }[]): Promise<string[]> {
  const moduleIds = records.map(({ moduleId }) => moduleId);
  return listTitles(await requireRecords('modules', moduleIds));
}

async function readBlockers(profileId: string, now: number): Promise<RoleChangeBlockers> {
  const [modules, lessons, enrolments] = await Promise.all([
    queryRecords(getCollection('modules').where('teacherId', '==', profileId)),
    queryRecords(
      getCollection('lessons')
        .where('teacherId', '==', profileId)
        .where('startsAt', '>', toTimestamp(now)),
    ),
    queryRecords(getCollection('enrolments').where('studentId', '==', profileId)),
  ]);
  return {
    taughtModuleTitles: listTitles(modules.filter(({ isArchived }) => !isArchived)),
    futureLessonStartTimes: lessons
      .filter(({ status }) => status !== 'cancelled')
      .map(({ startsAt }) => startsAt),
    bookedModuleTitles: await readModuleTitles(
      enrolments.filter(({ activeBookingId }) => activeBookingId),
    ),
    enrolledModuleTitles: await readModuleTitles(
      enrolments.filter(({ state }) => state === 'in_progress'),
    ),
  };
}

/** `profile` is locked by `transaction`, which holds back any new enrolment or module of it. */
export async function assertRoleCanChange(
  transaction: Transaction,
  profile: Profile,
  now: number,
): Promise<void> {
  await assertStaffRemains(transaction, profile);
  const blockers = await readBlockers(profile.id, now);
  if (isRoleChangeBlocked(blockers)) {
    throw new RefusalError(
      'role_in_use',
      (locale) => describeRoleChangeBlockers(blockers, locale),
      'role',
    );
  }
}
