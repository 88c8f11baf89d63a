import { SECOND_MS } from '@cavalletto/domain/common/time';
import { useSyncExternalStore } from 'react';
import { useServices } from '../../contexts/ServicesContext';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the whole seconds until `expiresAt` on the server's clock, and 0 from then on. */
export function useCountdown(expiresAt: number): number {
  const { clock } = useServices().backend;
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((expiresAt - clock.getTime()) / SECOND_MS)),
  );
}
