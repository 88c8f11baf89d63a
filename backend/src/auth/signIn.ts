import { type SignInOutput, signInSchema } from '@cavalletto/domain/auth/signIn';
import type { Result } from '@cavalletto/domain/common/contract';
import type { Locale } from '@cavalletto/domain/common/locale';
import { commonMessages } from '@cavalletto/domain/common/messages';
import { getAuth } from 'firebase-admin/auth';
import { getAdminApp, getCollection, getDatabase, getReference } from '../common/database';
import { findRecord, queryRecords } from '../common/records';
import { RefusalError } from '../common/RefusalError';
import { captureResult, parseInput } from '../common/runCallable';
import type { IdentityVerifier, VerifiedIdentity } from './identityVerifier';

/** Returns the id of the identity's profile, and binds `subject` to it at the first sign-in. */
async function bindProfile(
  { subject, email }: VerifiedIdentity,
  deviceLocale: Locale,
): Promise<string> {
  const [match] = await queryRecords(
    getCollection('profiles').where('email', '==', email).limit(1),
  );

  return getDatabase().runTransaction(async (transaction) => {
    const profile = match && (await findRecord('profiles', match.id, transaction));
    const boundSubject = profile?.identitySubject ?? subject;
    if (!profile?.isActive || profile.email !== email || boundSubject !== subject) {
      throw new RefusalError('not_enabled', (locale) => commonMessages[locale].accountNotEnabled);
    }
    if (!profile.identitySubject) {
      transaction.update(getReference('profiles', profile.id), {
        identitySubject: subject,
        authUserId: profile.id,
        locale: deviceLocale,
      });
    }
    return profile.id;
  });
}

export function signIn(
  verifyIdentity: IdentityVerifier,
  data: unknown,
): Promise<Result<SignInOutput>> {
  const locale = signInSchema.safeParse(data).data?.locale ?? 'en';
  return captureResult(locale, async () => {
    const { idToken, nonce } = parseInput(signInSchema, data, locale);
    const identity = await verifyIdentity(idToken, nonce);
    const profileId = await bindProfile(identity, locale);
    const claims = { academyEmail: identity.email };
    return {
      profileId,
      customToken: await getAuth(getAdminApp()).createCustomToken(profileId, claims),
    };
  });
}
