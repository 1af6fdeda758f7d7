import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useGateways } from '@/hooks/common/useGateways';
import { reconnectFirestore, watchServerReachability } from '@/services/firebase/reachability';
import { useConnectionStore } from '@/stores/connectionStore';
import { useSessionStore } from '@/stores/sessionStore';

/** Keeps the connection store current, and reconnects when the network changes or the app returns. */
export function useConnectionMonitor(): void {
  const { firestore } = useGateways().firebase;
  const memberId = useSessionStore((state) => state.session?.memberId);

  useEffect(() => {
    let previousType: NetInfoState['type'] | undefined;
    return NetInfo.addEventListener(({ isConnected, type }) => {
      const hasNetwork = isConnected !== false;
      const hadNetwork = useConnectionStore.getState().hasNetwork;
      // A switch between Wi-Fi and cellular can stall the open connection without closing it.
      const hasSwitched = previousType !== undefined && type !== previousType;
      if (hasNetwork && (!hadNetwork || hasSwitched)) void reconnectFirestore(firestore);
      previousType = type;
      useConnectionStore.setState({ hasNetwork });
      // A member stays offline until the server answers again, not only until the network returns.
      if (!hasNetwork && useSessionStore.getState().session) {
        useConnectionStore.setState({ isServerReachable: false });
      }
    });
  }, [firestore]);

  useEffect(() => {
    let wasInBackground = false;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && wasInBackground) {
        // iOS delivers no network change to a suspended app.
        void NetInfo.refresh();
        void reconnectFirestore(firestore);
      }
      if (appState !== 'inactive') wasInBackground = appState === 'background';
    });
    return () => subscription.remove();
  }, [firestore]);

  useEffect(() => {
    if (!memberId) return undefined;
    const stopWatching = watchServerReachability(firestore, memberId, (isServerReachable) =>
      useConnectionStore.setState({ isServerReachable }),
    );
    return () => {
      stopWatching();
      // Without a listener, nothing else would end the offline state.
      useConnectionStore.setState({ isServerReachable: true });
    };
  }, [firestore, memberId]);
}
