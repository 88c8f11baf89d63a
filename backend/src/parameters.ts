import { defineString } from 'firebase-functions/params';

export const parameters = {
  oidcIssuer: defineString('OIDC_ISSUER', {
    description: "Issuer URL of the academy's OpenID Connect provider",
  }),
  oidcClientIds: defineString('OIDC_CLIENT_IDS', {
    description: 'Client ids of the iOS and Android apps, separated by commas',
  }),
};

/** Throws an error that names each deployment parameter without a value. */
export function assertParametersSet(): void {
  const missingNames = Object.values(parameters)
    .filter((parameter) => parameter.value() === '')
    .map((parameter) => parameter.name);
  if (missingNames.length > 0) {
    throw new Error(`Missing deployment parameters: ${missingNames.join(', ')}`);
  }
}
