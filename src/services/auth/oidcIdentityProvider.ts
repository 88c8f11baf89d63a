import { AuthRequest, exchangeCodeAsync, fetchDiscoveryAsync, Prompt } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { runWithTimeout } from '../runWithTimeout';
import type { IdentityProvider } from './identityProvider';

export interface OidcSettings {
  issuer: string;
  clientId: string;
  redirectUri: string;
}

/** Signs in with the OpenID Connect authorization code flow, with PKCE and a nonce. */
export function createOidcIdentityProvider({
  issuer,
  clientId,
  redirectUri,
}: OidcSettings): IdentityProvider {
  return {
    async requestIdentity() {
      const discovery = await runWithTimeout(() => fetchDiscoveryAsync(issuer.replace(/\/$/, '')));
      const nonce = randomUUID();
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid', 'email'],
        // Otherwise the browser's cookie would sign the next user of this phone in as the last one.
        prompt: Prompt.Login,
        extraParams: { nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) },
      });

      const response = await request.promptAsync(discovery);
      if (response.type === 'error') {
        throw new Error(`Authorization at ${issuer} failed with code ${response.error?.code}`);
      }
      if (response.type !== 'success') return null;

      const tokenRequest = {
        clientId,
        redirectUri,
        code: response.params.code ?? '',
        extraParams: { code_verifier: request.codeVerifier ?? '' },
      };
      const { idToken } = await runWithTimeout(() => exchangeCodeAsync(tokenRequest, discovery));
      if (!idToken) throw new Error(`The token response of ${issuer} has no id_token`);
      return { idToken, nonce };
    },
  };
}
