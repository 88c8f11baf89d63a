import type { SignInInput, SignInOutput } from '@cavalletto/domain/auth/signIn';
import type { Result } from '@cavalletto/domain/common/contract';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import type { KeyValueStorage } from '../device/storage';
import { sendRequest } from '../firebase/callFunction';
import { runWithTimeout } from '../runWithTimeout';
import type { Services } from '../types';

const PROFILE_ID_KEY = 'cavalletto.profileId';

type AccountServices = Pick<Services, 'backend' | 'storage'>;

export function readSignedInProfileId(storage: KeyValueStorage): Promise<string | null> {
  return storage.getItem(PROFILE_ID_KEY);
}

/**
 * Returns the profile that was signed in at the last launch. It reads local storage only, because
 * Firebase Auth can take 60 s to start on a stalled network.
 */
export async function restoreAccount({
  backend,
  storage,
}: AccountServices): Promise<string | null> {
  const [profileId] = await Promise.all([
    readSignedInProfileId(storage),
    backend.clock.restoreOffset(),
  ]);
  // The iOS keychain survives an uninstall, so it can hold the tokens of an earlier installation.
  if (profileId === null) void signOut(backend.auth);
  return profileId;
}

export async function signInAccount(
  { backend, storage }: AccountServices,
  input: SignInInput,
): Promise<Result<SignInOutput>> {
  const result = await sendRequest<SignInOutput>(backend, 'signIn', input);
  if (result.ok) {
    await runWithTimeout(() => signInWithCustomToken(backend.auth, result.customToken));
    await storage.setItem(PROFILE_ID_KEY, result.profileId);
  }
  return result;
}

/** Deletes the tokens. It needs no network. */
export async function signOutAccount({ backend, storage }: AccountServices): Promise<void> {
  await storage.removeItem(PROFILE_ID_KEY);
  await signOut(backend.auth);
}

/** Calls `onEnded` when Firebase Auth has no session for `profileId`. Returns the unsubscriber. */
export function watchSessionEnd(
  { backend }: AccountServices,
  profileId: string,
  onEnded: () => void,
): () => void {
  return onAuthStateChanged(backend.auth, (user) => {
    if (user?.uid !== profileId) onEnded();
  });
}
