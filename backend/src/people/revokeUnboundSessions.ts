import type { Profile } from '@cavalletto/domain/people/types';
import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { getAdminApp } from '../common/database';

/** Revokes the refresh tokens of a profile that has signed in and is no longer bound to an identity. */
export async function revokeUnboundSessions({
  authUserId,
  identitySubject,
}: Profile): Promise<void> {
  if (authUserId === null || identitySubject !== null) return;
  try {
    await getAuth(getAdminApp()).revokeRefreshTokens(authUserId);
  } catch (error) {
    // The user exists only once the app has exchanged its first custom token.
    const isMissingUser =
      error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!isMissingUser) throw error;
  }
}
