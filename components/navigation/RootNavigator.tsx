import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { InvitationLinkSheet } from '@/components/auth/InvitationLinkSheet';
import { useSessionSynchronization } from '@/hooks/auth/useSessionSynchronization';
import { useSessionValidation } from '@/hooks/auth/useSessionValidation';
import { useStackOptions } from '@/hooks/common/useStackOptions';
import { useConnectionMonitor } from '@/hooks/connection/useConnectionMonitor';
import { useSessionStore } from '@/stores/sessionStore';

// A transition would show the member's last screen to whoever signs out from the lock screen.
const sessionScreenOptions = { animation: 'none' } as const;

function SessionValidator(): null {
  useSessionValidation();
  return null;
}

export function RootNavigator(): ReactElement {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const hasPassword = useSessionStore((state) => state.session?.hasPassword === true);
  const stackOptions = useStackOptions();
  useSessionSynchronization();
  useConnectionMonitor();
  useEffect(() => hideSplashScreen(), []);

  return (
    <>
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={isSignedIn && hasPassword}>
          <Stack.Screen name="(member)" options={sessionScreenOptions} />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && !hasPassword}>
          <Stack.Screen name="set-password" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" options={sessionScreenOptions} />
        </Stack.Protected>
      </Stack>
      {isSignedIn && <SessionValidator />}
      <InvitationLinkSheet />
    </>
  );
}
