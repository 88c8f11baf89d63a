import { MINUTE_MS } from '@cavalletto/domain/common/time';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';

/**
 * Returns the server's time. It updates at each full minute, just after each of `deadlines`,
 * and when the app returns to the foreground.
 */
export function useNow(deadlines: number[] = []): number {
  const { clock } = useServices().backend;
  const [now, setNow] = useState(() => clock.getTime());
  const nextMinuteAt = (Math.floor(now / MINUTE_MS) + 1) * MINUTE_MS;
  const nextUpdateAt = Math.min(nextMinuteAt, ...deadlines.filter((time) => time >= now)) + 1;

  useEffect(() => {
    // A timer can fire a millisecond early.
    const timer = setTimeout(
      () => setNow(Math.max(clock.getTime(), nextUpdateAt)),
      nextUpdateAt - clock.getTime(),
    );
    const subscription = AppState.addEventListener('change', () => setNow(clock.getTime()));
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, nextUpdateAt]);

  return now;
}
