import { onInit } from 'firebase-functions/core';
import { createIdentityVerifier } from './auth/identityVerifier';
import { createFunctions } from './createFunctions';
import { assertParametersSet, parameters } from './parameters';

onInit(assertParametersSet);

module.exports = createFunctions({
  verifyIdentity: createIdentityVerifier(() => ({
    issuer: parameters.oidcIssuer.value(),
    clientIds: parameters.oidcClientIds.value().split(/\s*,\s*/),
  })),
});
