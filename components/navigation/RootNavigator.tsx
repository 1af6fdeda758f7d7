import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useSessionSynchronization } from '@/hooks/auth/useSessionSynchronization';
import { useStackOptions } from '@/hooks/common/useStackOptions';
import { useConnectionMonitor } from '@/hooks/connection/useConnectionMonitor';
import { useSessionStore } from '@/stores/sessionStore';

export function RootNavigator(): ReactElement {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  useSessionSynchronization();
  useConnectionMonitor();
  useEffect(() => hideSplashScreen(), []);

  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
