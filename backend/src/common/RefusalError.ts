import type { Refusal } from '@cavalletto/domain/common/contract';
import type { Locale } from '@cavalletto/domain/common/locale';

/** Ends a callable with `{ok: false}`. Thrown inside a transaction, it also rolls that back. */
export class RefusalError extends Error {
  // Not named `code`: the Firestore SDK reads `error.code` to decide whether to retry.
  constructor(
    readonly refusalCode: string,
    private readonly getMessage: (locale: Locale) => string,
    private readonly field?: string,
  ) {
    super(`Request refused with code ${refusalCode}`);
  }

  toRefusal(locale: Locale): Refusal {
    const refusal = { code: this.refusalCode, message: this.getMessage(locale) };
    return this.field ? { ...refusal, field: this.field } : refusal;
  }
}
