import { useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';
import type { PermissionGateway, PermissionState } from '@/services/device/permissions';

interface Permission {
  /** Null until the phone has answered the first check. */
  state: PermissionState | null;
  /** Shows the system prompt, or the phone's settings if the prompt is no longer available. */
  requestAccess: () => Promise<PermissionState>;
}

/** Tracks a permission without prompting, and checks it again whenever the app becomes active. */
export function usePermission(gateway: PermissionGateway): Permission {
  const [state, setState] = useState<PermissionState | null>(null);

  useEffect(() => {
    const refreshState = (): void => void gateway.getPermission().then(setState);
    refreshState();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshState();
    });
    return () => subscription.remove();
  }, [gateway]);

  async function requestAccess(): Promise<PermissionState> {
    // Android also reports a dismissed prompt as `blocked`, so the prompt is always tried first.
    const nextState = await gateway.requestPermission();
    setState(nextState);
    if (state === 'blocked' && nextState === 'blocked') await Linking.openSettings();
    return nextState;
  }

  return { state, requestAccess };
}
