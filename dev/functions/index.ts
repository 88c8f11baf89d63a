import { createIdentityVerifier } from '../../backend/src/auth/identityVerifier';
import { createFunctions } from '../../backend/src/createFunctions';
import { createSmtpMailer } from '../../backend/src/notices/smtpMailer';
import { requestJson } from '../app/standInClient';
import { DEV_CLIENT_ID, DEV_ISSUER_URL } from '../identity';
import { ports } from '../ports';

module.exports = createFunctions({
  verifyIdentity: createIdentityVerifier(() => ({
    issuer: DEV_ISSUER_URL,
    clientIds: [DEV_CLIENT_ID],
  })),
  createDeliveryServices: () => ({
    // Function workers share no memory, so the fake gateway lives in the stand-in server.
    pushGateway: {
      send: (token, message) =>
        requestJson(`http://127.0.0.1:${ports.standIns}/push/send`, { token, message }),
    },
    mailer: createSmtpMailer({
      url: `smtp://127.0.0.1:${ports.smtp}`,
      sender: { name: 'Accademia di Belle Arti', address: 'esami@accademia.example' },
    }),
  }),
  deliverySecrets: [],
});
