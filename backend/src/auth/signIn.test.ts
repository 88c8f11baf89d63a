import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { DEV_CLIENT_ID } from '../../../dev/identity';
import { issueIdentityProof, startIssuer } from '../../../dev/server/issuer';
import { createProfile, listRecords } from '../../../tests/support/fixtures';
import { createIdentityVerifier } from './identityVerifier';
import { signIn } from './signIn';

const email = 'giulia@accademia.example';
const server = await startIssuer(0);
const verifyIdentity = createIdentityVerifier(() => ({
  issuer: server.issuer.url,
  clientIds: [DEV_CLIENT_ID],
}));
const oneHourAgo = Math.floor(Date.now() / 1000) - 3600;

afterAll(() => server.stop());

async function signInWithClaims(claims = {}, locale = 'en') {
  return signIn(verifyIdentity, {
    ...(await issueIdentityProof(server.issuer, email, claims)),
    locale,
  });
}

describe('a valid token', () => {
  it('returns a custom token whose uid is the profile id', async () => {
    await createProfile({ id: 'giulia', email });

    const result = await signInWithClaims();

    expect(decodeJwt(result.customToken)).toMatchObject({ uid: 'giulia' });
  });

  it('binds the subject, the uid and the locale at the first sign-in', async () => {
    await createProfile({ id: 'giulia', email });

    await signInWithClaims({ sub: 'first' }, 'it');

    expect(await listRecords('profiles')).toMatchObject([
      { identitySubject: 'first', authUserId: 'giulia', locale: 'it' },
    ]);
  });

  it.each([
    ['an email in another letter case', { email: 'Giulia@Accademia.example' }],
    ['xms_edov in place of email_verified', { email_verified: undefined, xms_edov: true }],
  ])('is accepted with %s', async (_description, claims) => {
    await createProfile({ email });

    expect(await signInWithClaims(claims)).toMatchObject({ ok: true });
  });

  it.each([
    ['no profile has the email', {}],
    ['the profile is deactivated', { email, isActive: false }],
    ['the profile is bound to another subject', { email, identitySubject: 'other' }],
  ])('is refused when %s', async (_description, profileFields) => {
    await createProfile(profileFields);

    expect(await signInWithClaims()).toMatchObject({
      ok: false,
      message: 'Account not enabled, contact the office.',
    });
  });
});

describe('an invalid token', () => {
  it.each([
    ['is expired', { exp: oneHourAgo }, 'invalid_token'],
    ['was issued an hour ago', { iat: oneHourAgo }, 'invalid_token'],
    ['has another audience', { aud: 'other-app' }, 'invalid_token'],
    ['has another issuer', { iss: 'https://other.example' }, 'invalid_token'],
    ['has another nonce', { nonce: 'other' }, 'invalid_token'],
    ['has no email', { email: undefined }, 'invalid_token'],
    ['has an unverified email', { email_verified: false }, 'unverified_email'],
    ['has no verification claim', { email_verified: undefined }, 'unverified_email'],
  ])('is refused when it %s', async (_description, claims, code) => {
    await createProfile({ email });

    expect(await signInWithClaims(claims)).toMatchObject({ ok: false, code });
  });

  it('is refused when it is unsigned', async () => {
    await createProfile({ email });
    const { idToken, nonce } = await issueIdentityProof(server.issuer, email);
    const unsignedToken = new UnsecuredJWT(decodeJwt(idToken)).encode();

    expect(
      await signIn(verifyIdentity, { idToken: unsignedToken, nonce, locale: 'en' }),
    ).toMatchObject({ code: 'invalid_token' });
  });

  it('is refused when another key signed it', async () => {
    await createProfile({ email });
    const otherServer = await startIssuer(0);
    onTestFinished(() => otherServer.stop());
    const proof = await issueIdentityProof(otherServer.issuer, email, { iss: server.issuer.url });

    expect(await signIn(verifyIdentity, { ...proof, locale: 'en' })).toMatchObject({
      code: 'invalid_token',
    });
  });
});

it('refuses malformed input', async () => {
  expect(await signIn(verifyIdentity, { idToken: 7 })).toMatchObject({
    ok: false,
    code: 'invalid_input',
  });
});
