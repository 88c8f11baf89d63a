import { REQUEST_TIMEOUT_MS } from '@cavalletto/domain/common/contract';

export class RequestTimeoutError extends Error {
  constructor() {
    super(`No response within ${REQUEST_TIMEOUT_MS} ms`);
  }
}

/** Rejects with RequestTimeoutError after 15 s. It does not stop `request`. */
export function runWithTimeout<Value>(request: () => Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new RequestTimeoutError()), REQUEST_TIMEOUT_MS);
    request()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
