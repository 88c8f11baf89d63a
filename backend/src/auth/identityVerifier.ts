import { createHash } from 'node:crypto';
import { signInMessages } from '@cavalletto/domain/auth/signIn';
import { emailSchema } from '@cavalletto/domain/common/schemas';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as z from 'zod';
import { RefusalError } from '../common/RefusalError';

const DISCOVERY_TIMEOUT_MS = 5000;
const CLOCK_TOLERANCE_SECONDS = 30;

export interface IdentitySettings {
  issuer: string;
  /** Accepted `aud` values: one client id for each platform. */
  clientIds: string[];
}

export interface VerifiedIdentity {
  subject: string;
  email: string;
}

export type IdentityVerifier = (idToken: string, nonce: string) => Promise<VerifiedIdentity>;

async function discoverKeySet(issuer: string): Promise<JWTVerifyGetKey> {
  const url = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
  const response = await fetch(url, { signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`OIDC discovery at ${url} returned status ${response.status}`);
  const metadata = z.object({ jwks_uri: z.url() }).parse(await response.json());
  return createRemoteJWKSet(new URL(metadata.jwks_uri));
}

function createInvalidTokenError(): RefusalError {
  return new RefusalError('invalid_token', (locale) => signInMessages[locale].invalidToken);
}

/** `getSettings` is called for each request, because deployment parameters exist only at runtime. */
export function createIdentityVerifier(getSettings: () => IdentitySettings): IdentityVerifier {
  let keySet: JWTVerifyGetKey | undefined;

  return async (idToken, nonce) => {
    const { issuer, clientIds } = getSettings();
    keySet ??= await discoverKeySet(issuer);
    const { payload } = await jwtVerify(idToken, keySet, {
      issuer,
      audience: clientIds,
      algorithms: ['RS256', 'PS256', 'ES256'],
      maxTokenAge: '10 minutes',
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
      requiredClaims: ['sub', 'exp', 'email', 'nonce'],
    }).catch((error: unknown) => {
      const isTokenFault =
        error instanceof errors.JOSEError && !(error instanceof errors.JWKSTimeout);
      throw isTokenFault ? createInvalidTokenError() : error;
    });

    // The claim is the digest of `nonce`, so a leaked token is useless without the app's secret.
    const expectedNonceClaim = createHash('sha256').update(nonce).digest('hex');
    const email = emailSchema.safeParse(payload.email);
    if (payload.nonce !== expectedNonceClaim || !payload.sub || !email.success) {
      throw createInvalidTokenError();
    }
    // Microsoft Entra sends `xms_edov` in place of `email_verified`; `issuer` fixes the tenant.
    if (payload.email_verified !== true && payload.xms_edov !== true) {
      throw new RefusalError(
        'unverified_email',
        (locale) => signInMessages[locale].unverifiedEmail,
      );
    }
    return { subject: payload.sub, email: email.data };
  };
}
