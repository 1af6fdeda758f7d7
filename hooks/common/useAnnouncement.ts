import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsBehindLockScreen } from '@/hooks/security/useIsBehindLockScreen';

/** Announces each new `message` to screen readers. Behind the lock screen, it waits for the unlock. */
export function useAnnouncement(message: string | null | undefined): void {
  const isBehindLockScreen = useIsBehindLockScreen();

  useEffect(() => {
    if (message && !isBehindLockScreen) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isBehindLockScreen]);
}
