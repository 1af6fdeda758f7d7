import { createContext, useContext } from 'react';
import { useLockStore } from '@/stores/lockStore';

/** True within the lock screen. */
export const LockScreenContext = createContext(false);

/** Returns true while the lock screen hides the calling component, which stays mounted. */
export function useIsBehindLockScreen(): boolean {
  const isInLockScreen = useContext(LockScreenContext);
  return useLockStore((state) => state.isLocked) && !isInLockScreen;
}
