import { delay } from 'es-toolkit';
import * as z from 'zod';

export const faultsSchema = z.object({
  /** Number of upcoming messages to refuse. */
  failureCount: z.number().optional(),
  /** Delay before each answer. */
  delayMs: z.number().optional(),
});

export type Faults = z.output<typeof faultsSchema>;

/** Waits `delayMs`, then throws and decrements `failureCount` while it is positive. */
export async function applyFaults(faults: Faults): Promise<void> {
  if (faults.delayMs) await delay(faults.delayMs);
  if (faults.failureCount) {
    faults.failureCount -= 1;
    throw new Error(`Injected failure; failureCount is now ${faults.failureCount}`);
  }
}
