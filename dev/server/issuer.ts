import { createHash, randomUUID } from 'node:crypto';
import { type OAuth2Issuer, OAuth2Server } from 'oauth2-mock-server';
import type { IdentityProof } from '../../src/services/auth/identityProvider';
import { DEV_CLIENT_ID } from '../identity';

/** Starts an OpenID Connect issuer on loopback. `port` 0 selects a free port. */
export async function startIssuer(port: number): Promise<OAuth2Server> {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(port, '127.0.0.1');
  server.issuer.url = `http://127.0.0.1:${server.address().port}`;
  return server;
}

/** Signs the identity token that the academy would issue to `email`, with `claims` overridden. */
export async function issueIdentityProof(
  issuer: OAuth2Issuer,
  email: string,
  claims: Record<string, unknown> = {},
): Promise<IdentityProof> {
  const nonce = randomUUID();
  const defaultClaims = {
    sub: `subject-${email}`,
    aud: DEV_CLIENT_ID,
    email,
    email_verified: true,
    nonce: createHash('sha256').update(nonce).digest('hex'),
  };
  const idToken = await issuer.buildToken({
    scopesOrTransform: (_header, payload) => Object.assign(payload, defaultClaims, claims),
  });
  return { idToken, nonce };
}
