import { pushPayloadSchema } from '@cavalletto/domain/notices/push';
import { remove } from 'es-toolkit';
import { Router } from 'express';
import * as z from 'zod';
import type { FakePushGateway, SentPush } from './FakePushGateway';
import { faultsSchema } from './faults';
import type { MailServer } from './MailServer';
import { renderOutboxPage } from './outboxPage';

const tokenRequestSchema = z.object({ token: z.string() });
const sendRequestSchema = tokenRequestSchema.extend({
  message: pushPayloadSchema.extend({ title: z.string().nullable(), body: z.string().nullable() }),
});

/** Exposes the fake push gateway and the mail server to the functions, the app and the tests. */
export function createDeliveryRoutes(gateway: FakePushGateway, mailServer: MailServer): Router {
  const undeliveredPushes: SentPush[] = [];
  gateway.onReceive((push) => undeliveredPushes.push(push));

  return Router()
    .get('/outbox', (_request, response) =>
      response.send(renderOutboxPage(mailServer.sentEmails, gateway.sentPushes)),
    )
    .get('/email/sent', (_request, response) => response.json(mailServer.sentEmails))
    .post('/email/faults', (request, response) => {
      mailServer.faults = faultsSchema.parse(request.body);
      response.json(mailServer.faults);
    })
    .get('/push/sent', (_request, response) => response.json(gateway.sentPushes))
    .post('/push/faults', (request, response) => {
      gateway.faults = faultsSchema.parse(request.body);
      response.json(gateway.faults);
    })
    .post('/push/register', async (_request, response) =>
      response.json(await gateway.registerDevice()),
    )
    .post('/push/unregister', (request, response) => {
      gateway.unregisterDevice(tokenRequestSchema.parse(request.body).token);
      response.json(null);
    })
    .post('/push/send', (request, response) => {
      const { token, message } = sendRequestSchema.parse(request.body);
      return gateway.send(token, message).then(
        (result) => response.json(result),
        () => response.sendStatus(503),
      );
    })
    .post('/push/receive', (request, response) => {
      const { token } = tokenRequestSchema.parse(request.body);
      response.json(remove(undeliveredPushes, (push) => push.token === token));
    });
}
