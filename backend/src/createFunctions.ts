import { callableContracts } from '@cavalletto/domain/callables';
import { FUNCTIONS_REGION } from '@cavalletto/domain/common/contract';
import { ACADEMY_TIME_ZONE } from '@cavalletto/domain/common/time';
import { mapValues } from 'es-toolkit';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { type GlobalOptions, setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import type { IdentityVerifier } from './auth/identityVerifier';
import { signIn } from './auth/signIn';
import { handleCall } from './callableHandlers';
import { deliverNotice, type DeliveryServices } from './notices/deliverNotice';
import { DELIVERY_TIMEOUT_SECONDS } from './notices/deliverOnce';
import { scheduledJobs } from './scheduledJobs';
import { unregisterPushToken } from './settings/unregisterPushToken';

const SCHEDULED_JOB_TIMEOUT_SECONDS = 240;

export interface Dependencies {
  verifyIdentity: IdentityVerifier;
  /** Called for each notice, because parameters and secrets have no value during a deploy. */
  createDeliveryServices: () => DeliveryServices;
  /** The secrets that `createDeliveryServices` reads. Only `deliverNotice` receives them. */
  deliverySecrets: GlobalOptions['secrets'];
}

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(dependencies: Dependencies): Record<string, unknown> {
  setGlobalOptions({ region: FUNCTIONS_REGION, memory: '512MiB' });
  return {
    ...mapValues(callableContracts, (_contract, name) =>
      onCall((request) =>
        handleCall(name, request.auth?.uid, request.data, request.auth?.token.academyEmail),
      ),
    ),
    ...mapValues(scheduledJobs, ({ schedule, handler }) =>
      onSchedule(
        { schedule, timeZone: ACADEMY_TIME_ZONE, timeoutSeconds: SCHEDULED_JOB_TIMEOUT_SECONDS },
        () => handler(),
      ),
    ),
    deliverNotice: onDocumentCreated(
      {
        document: 'notices/{noticeId}',
        retry: true,
        timeoutSeconds: DELIVERY_TIMEOUT_SECONDS,
        secrets: dependencies.deliverySecrets,
      },
      (event) => deliverNotice(dependencies.createDeliveryServices(), event.params.noticeId),
    ),
    signIn: onCall((request) => signIn(dependencies.verifyIdentity, request.data)),
    unregisterPushToken: onCall((request) => unregisterPushToken(request.data)),
  };
}
