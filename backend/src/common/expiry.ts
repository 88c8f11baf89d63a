import { REQUEST_LIFETIME_MS } from '@cavalletto/domain/common/contract';
import { commonMessages } from '@cavalletto/domain/common/messages';
import { RefusalError } from './RefusalError';

/**
 * Refuses with `timeout` after `expiresAt`, which is capped at 12 s after `receivedAt`.
 * Call it last before a commit: a client timeout does not stop a function.
 */
export function assertNotExpired(expiresAt: number, receivedAt: number): void {
  if (Date.now() > Math.min(expiresAt, receivedAt + REQUEST_LIFETIME_MS)) {
    throw new RefusalError('timeout', (locale) => commonMessages[locale].timeout);
  }
}
