import { onInit } from 'firebase-functions/core';
import { createIdentityVerifier } from './auth/identityVerifier';
import { createFunctions } from './createFunctions';
import { createRelayPushSender } from './notices/relayPushSender';
import { createSmtpMailer } from './notices/smtpMailer';
import { assertParametersSet, deliverySecrets, parameters } from './parameters';

onInit(() => {
  // The runtime sets FUNCTION_TARGET to the name of the function that this instance serves.
  const hasSecrets = process.env.FUNCTION_TARGET === 'deliverNotice';
  assertParametersSet(hasSecrets ? { ...parameters, ...deliverySecrets } : parameters);
});

module.exports = createFunctions({
  verifyIdentity: createIdentityVerifier(() => ({
    issuer: parameters.oidcIssuer.value(),
    clientIds: parameters.oidcClientIds.value().split(/\s*,\s*/),
  })),
  createDeliveryServices: () => ({
    pushGateway: createRelayPushSender({
      url: parameters.pushRelayUrl.value(),
      bearerToken: deliverySecrets.pushRelayToken.value(),
      iosBundleId: parameters.iosBundleId.value(),
    }),
    mailer: createSmtpMailer({
      url: deliverySecrets.smtpUrl.value(),
      sender: { name: parameters.academyName.value(), address: parameters.mailFromAddress.value() },
    }),
  }),
  deliverySecrets: Object.values(deliverySecrets),
});
