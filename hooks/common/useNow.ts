import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, MINUTE_MS / 4);
  const appStateSubscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(interval);
    appStateSubscription.remove();
  };
}

/** Returns `select(now)` and renders again when that value changes, for example at midnight. */
export function useNow<Value extends string | number | boolean | null>(
  select: (now: Date) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => select(new Date()));
}
