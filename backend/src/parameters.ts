import { defineSecret, defineString } from 'firebase-functions/params';

export const parameters = {
  oidcIssuer: defineString('OIDC_ISSUER', {
    description: "Issuer URL of the academy's OpenID Connect provider",
  }),
  oidcClientIds: defineString('OIDC_CLIENT_IDS', {
    description: 'Client ids of the iOS and Android apps, separated by commas',
  }),
  academyName: defineString('ACADEMY_NAME', {
    description: 'Name of the academy, shown as the sender of emails',
  }),
  mailFromAddress: defineString('MAIL_FROM_ADDRESS', {
    description: 'Address that emails are sent from',
  }),
  pushRelayUrl: defineString('PUSH_RELAY_URL', {
    description: "Base URL of the academy's push relay, without /api/push",
  }),
  iosBundleId: defineString('IOS_BUNDLE_ID', {
    description: 'Bundle identifier of the iOS app',
    default: 'it.cavalletto.app',
  }),
};

export const deliverySecrets = {
  smtpUrl: defineSecret('SMTP_URL'),
  pushRelayToken: defineSecret('PUSH_RELAY_TOKEN'),
};

/** Throws an error that names each of `requiredParameters` without a value. */
export function assertParametersSet(
  requiredParameters: Record<string, { name: string; value: () => string }>,
): void {
  const missingNames = Object.values(requiredParameters)
    .filter((parameter) => parameter.value() === '')
    .map((parameter) => parameter.name);
  if (missingNames.length > 0) {
    throw new Error(`Missing deployment parameters: ${missingNames.join(', ')}`);
  }
}
