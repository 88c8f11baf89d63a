import { commonMessages } from '@cavalletto/domain/common/messages';
import { isEqual } from 'es-toolkit';
import { RefusalError } from './RefusalError';

/** Returns true when saving `fields` would change nothing, as on a retry after a lost reply. */
export function isAlreadySaved<Model extends object>(
  stored: Model | null,
  fields: Partial<Model>,
): boolean {
  return stored !== null && isEqual({ ...stored, ...fields }, stored);
}

/** Refuses with `edit_conflict` unless `stored` is the version that the form loaded. */
export function assertNoEditConflict(
  stored: { updatedAt: number } | null,
  expectedUpdatedAt: number | null,
): void {
  if ((stored?.updatedAt ?? null) !== expectedUpdatedAt) {
    throw new RefusalError('edit_conflict', (locale) => commonMessages[locale].editConflict);
  }
}
