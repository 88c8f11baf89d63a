import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { peopleMessages } from '@cavalletto/domain/people/messages';
import { applyProfileFields, buildProfile } from '@cavalletto/domain/people/profile';
import type { Profile } from '@cavalletto/domain/people/types';
import { getDatabase } from '../common/database';
import { assertNoEditConflict, isAlreadySaved } from '../common/editConflict';
import { findRecord, requireRecord } from '../common/records';
import { RefusalError } from '../common/RefusalError';
import type { CallContext } from '../common/runCallable';
import { writeAuditEntry } from '../common/writeAuditEntry';
import { migrateDatabase } from '../migrateDatabase';
import { assertRoleCanChange } from './assertRoleCanChange';
import { assertProfileUnique, writeProfile } from './profileRecords';
import { revokeUnboundSessions } from './revokeUnboundSessions';

async function assertProgrammeOpen(programmeId: string): Promise<void> {
  const { name, isArchived } = await requireRecord('programmes', programmeId);
  if (isArchived) {
    throw new RefusalError(
      'programme_archived',
      (locale) => peopleMessages[locale].programmeArchived(name),
      'programmeId',
    );
  }
}

function commitProfile(
  context: CallContext,
  { expectedUpdatedAt, ...fields }: CallableInput<'saveProfile'>,
): Promise<Profile> {
  const { now } = context;
  return getDatabase().runTransaction(async (transaction) => {
    const stored = await findRecord('profiles', fields.id, transaction);
    if (stored && isAlreadySaved(stored, fields)) return stored;
    assertNoEditConflict(stored, expectedUpdatedAt);
    if (fields.programmeId && fields.programmeId !== stored?.programmeId) {
      await assertProgrammeOpen(fields.programmeId);
    }
    if (stored && stored.role !== fields.role) await assertRoleCanChange(transaction, stored, now);
    await assertProfileUnique(transaction, fields);

    const profile = stored ? applyProfileFields(stored, fields, now) : buildProfile(fields, now);
    writeProfile(transaction, profile, stored);
    if (stored?.role !== profile.role || stored.email !== profile.email) {
      writeAuditEntry(transaction, context, {
        documentPath: `profiles/${profile.id}`,
        previousValue: stored && { role: stored.role, email: stored.email },
        newValue: { role: profile.role, email: profile.email },
        reason: null,
      });
    }
    return profile;
  });
}

export async function saveProfile(
  context: CallContext,
  input: CallableInput<'saveProfile'>,
): Promise<CallableOutput<'saveProfile'>> {
  await migrateDatabase();
  const profile = await commitProfile(context, input);
  // A retry reaches this too, so it completes a revocation that failed after the commit.
  await revokeUnboundSessions(profile);
  return { profileId: profile.id };
}
