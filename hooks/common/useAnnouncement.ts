import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsBehindLockScreen } from '@/hooks/security/useIsBehindLockScreen';

/** Has the screen reader speak `message` when it appears or changes, or else once the app unlocks. */
export function useAnnouncement(message: string | null | undefined): void {
  const isBehindLockScreen = useIsBehindLockScreen();

  useEffect(() => {
    if (message && !isBehindLockScreen) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isBehindLockScreen]);
}
