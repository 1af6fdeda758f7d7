import { useEffect } from 'react';
import { AppState } from 'react-native';
import { hasLockTimeoutElapsed, type ClockReading } from '@/domain/security/timeouts';
import { lockApp, useLockStore } from '@/stores/lockStore';

/** Tracks whether the app is active, and locks it when it returns after the timeout. */
export function useLockTimeout(): void {
  useEffect(() => {
    let inactiveSince: ClockReading | null = null;

    function applyAppState(appState: string): void {
      const now = { wallMs: Date.now(), monotonicMs: performance.now() };
      const isAppActive = appState !== 'inactive' && appState !== 'background';
      // The lock comes first, so that no render has neither the lock screen nor the privacy cover.
      if (inactiveSince && hasLockTimeoutElapsed(inactiveSince, now)) lockApp();
      useLockStore.setState({ isAppActive });
      inactiveSince = isAppActive ? null : (inactiveSince ?? now);
    }

    applyAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', applyAppState);
    return () => subscription.remove();
  }, []);
}
