import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import * as z from 'zod';
import { ports } from '../ports';
import { createDeliveryRoutes } from './deliveryRoutes';
import { FakePushGateway } from './FakePushGateway';
import { issueIdentityProof, startIssuer } from './issuer';
import { MailServer } from './MailServer';
import { listTestLogins } from './testLogins';

/** Starts the stand-ins of the academy's services. They end with the process. */
export async function startStandIns(host: string): Promise<void> {
  const { issuer } = await startIssuer(ports.issuer);
  const mailServer = new MailServer();
  await mailServer.start(ports.smtp);

  const app = express().use(cors(), express.json());
  app.use(createDeliveryRoutes(new FakePushGateway(), mailServer));
  app.get('/test-logins', async (_request, response) => response.json(await listTestLogins()));
  app.post('/identity-proofs', async (request, response) => {
    const { email } = z.object({ email: z.string() }).parse(request.body);
    response.json(await issueIdentityProof(issuer, email));
  });
  await once(app.listen(ports.standIns, host), 'listening');
}
