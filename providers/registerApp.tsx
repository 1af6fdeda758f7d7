import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GatewaysContext } from '@/hooks/common/useGateways';
import type { AppGateways } from '@/services/gateways';
import { useSessionStore } from '@/stores/sessionStore';

/** Starts the app with the gateways of an entry point. The root layout hides the splash screen. */
export function registerApp(gateways: AppGateways): void {
  const routes = require.context('../app');

  function App(): ReactElement {
    return (
      <GatewaysContext value={gateways}>
        <ExpoRoot context={routes} />
      </GatewaysContext>
    );
  }

  // A shared statement must not stay on the phone after its member has signed out.
  useSessionStore.subscribe(({ session }) => {
    if (!session) gateways.fileSharing.deleteSharedFiles();
  });

  void preventAutoHideAsync();
  registerRootComponent(App);
}
