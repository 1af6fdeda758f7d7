import { createContext, useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useLockStore } from '@/stores/lockStore';

/** True within the lock screen. Announcements from elsewhere wait until the app is unlocked. */
export const LockScreenContext = createContext(false);

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  const isInLockScreen = useContext(LockScreenContext);
  const isMuted = useLockStore((state) => state.isLocked) && !isInLockScreen;

  useEffect(() => {
    if (message && !isMuted) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isMuted]);
}
