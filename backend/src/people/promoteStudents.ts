import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { MAX_COURSE_YEAR } from '@cavalletto/domain/common/limits';
import { isActiveStudent } from '@cavalletto/domain/people/profile';
import { zip } from 'es-toolkit';
import { getDatabase, getReference, toTimestamp } from '../common/database';
import { requireRecords } from '../common/records';
import type { CallContext } from '../common/runCallable';

/** Skips a student in the last year, and one whose year is no longer `expectedYear`. */
export function promoteStudents(
  { now }: CallContext,
  { students }: CallableInput<'promoteStudents'>,
): Promise<CallableOutput<'promoteStudents'>> {
  const studentIds = students.map(({ id }) => id);
  return getDatabase().runTransaction(async (transaction) => {
    const profiles = await requireRecords('profiles', studentIds, transaction);
    let promotedCount = 0;
    for (const [profile, { expectedYear }] of zip(profiles, students)) {
      const nextYear = expectedYear + 1;
      if (!isActiveStudent(profile) || nextYear > MAX_COURSE_YEAR) continue;
      if (profile.year === expectedYear) {
        transaction.update(getReference('profiles', profile.id), {
          year: nextYear,
          updatedAt: toTimestamp(now),
        });
      }
      // A student who is already in `nextYear` counts, so that a retry reports the same result.
      if (profile.year === expectedYear || profile.year === nextYear) promotedCount += 1;
    }
    return { promotedCount };
  });
}
