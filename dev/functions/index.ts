import { createIdentityVerifier } from '../../backend/src/auth/identityVerifier';
import { createFunctions } from '../../backend/src/createFunctions';
import { DEV_CLIENT_ID, DEV_ISSUER_URL } from '../identity';

module.exports = createFunctions({
  verifyIdentity: createIdentityVerifier(() => ({
    issuer: DEV_ISSUER_URL,
    clientIds: [DEV_CLIENT_ID],
  })),
});
