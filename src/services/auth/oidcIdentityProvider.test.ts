import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { DEV_ISSUER_URL } from '../../../dev/identity';
import { createOidcIdentityProvider } from './oidcIdentityProvider';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

// DEV_ISSUER_URL is the backend's oauth2-mock-server, which verifies the PKCE code verifier.
const provider = createOidcIdentityProvider({
  issuer: DEV_ISSUER_URL,
  clientId: 'phone',
  redirectUri: 'it.cavalletto.app:/oauthredirect',
});

/** Follows the authorization request as the system browser would, then applies `editUrl`. */
function mockBrowser(editUrl = (url) => url) {
  openAuthSessionAsync.mockImplementation(async (url) => {
    const response = await fetch(url, { redirect: 'manual' });
    return { type: 'success', url: editUrl(response.headers.get('location')) };
  });
}

it('returns an ID token whose nonce claim is the digest of the returned nonce', async () => {
  mockBrowser();

  const { idToken, nonce } = await provider.requestIdentity();

  expect(JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url').toString())).toMatchObject({
    iss: DEV_ISSUER_URL,
    aud: 'phone',
    nonce: createHash('sha256').update(nonce).digest('hex'),
  });
});

it('requests the code flow with PKCE', async () => {
  mockBrowser();

  await provider.requestIdentity();

  expect(
    Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams),
  ).toMatchObject({ response_type: 'code', code_challenge_method: 'S256', scope: 'openid email' });
});

it('returns null when the user closes the browser', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  expect(await provider.requestIdentity()).toBeNull();
});

it('rejects a redirect with another state', async () => {
  mockBrowser((url) => url.replace(/state=[^&]+/, 'state=other'));

  await expect(provider.requestIdentity()).rejects.toThrow('state_mismatch');
});
