import type { Profile } from '@cavalletto/domain/people/types';
import type { IdentityProof } from '../../src/services/auth/identityProvider';

export type TestLogin = Pick<Profile, 'email' | 'fullName' | 'role'>;

/** Sends GET to the stand-in server, or POST when `body` is given. */
export async function requestJson<Value>(url: string, body?: object): Promise<Value> {
  const response = await fetch(
    url,
    body && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) throw new Error(`${url} returned status ${response.status}`);
  return (await response.json()) as Value;
}

export function fetchTestLogins(standInsUrl: string): Promise<TestLogin[]> {
  return requestJson(`${standInsUrl}/test-logins`);
}

export function fetchIdentityProof(standInsUrl: string, email: string): Promise<IdentityProof> {
  return requestJson(`${standInsUrl}/identity-proofs`, { email });
}
