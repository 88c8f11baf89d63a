import { createHash } from 'node:crypto';

/** Returns a uniform number in [0, 1) that depends only on `key`, so the demo is reproducible. */
export function sampleFraction(key: string): number {
  return createHash('sha256').update(key).digest().readUInt32BE() / 2 ** 32;
}
