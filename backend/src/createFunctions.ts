import { callableContracts } from '@cavalletto/domain/callables';
import { FUNCTIONS_REGION } from '@cavalletto/domain/common/contract';
import { mapValues } from 'es-toolkit';
import { onCall } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import type { IdentityVerifier } from './auth/identityVerifier';
import { signIn } from './auth/signIn';
import { handleCall } from './callableHandlers';
import { settleWaitlists } from './exams/settleWaitlists';

export interface Dependencies {
  verifyIdentity: IdentityVerifier;
}

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(dependencies: Dependencies): Record<string, unknown> {
  setGlobalOptions({ region: FUNCTIONS_REGION, memory: '512MiB' });
  return {
    ...mapValues(callableContracts, (_contract, name) =>
      onCall((request) => handleCall(name, request.auth?.uid, request.data)),
    ),
    settleWaitlists: onSchedule('every 5 minutes', settleWaitlists),
    signIn: onCall((request) => signIn(dependencies.verifyIdentity, request.data)),
  };
}
