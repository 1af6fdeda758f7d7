import { useCallback, useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

/** Returns the time left before `until` as "0:24", or null when it has passed or is null. */
export function useCountdown(until: Date | null): string | null {
  const untilMs = until?.getTime() ?? 0;
  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      const interval = setInterval(() => {
        if (Date.now() >= untilMs) clearInterval(interval);
        onTick();
      }, TICK_INTERVAL_MS);
      return () => clearInterval(interval);
    },
    [untilMs],
  );
  const seconds = useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((untilMs - Date.now()) / 1000)),
  );

  if (seconds === 0) return null;
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
