import { isConnectionDown, useConnectionStore } from '@/stores/connectionStore';

/** Returns true without a network, and on a network that cannot reach the server. */
export function useIsOffline(): boolean {
  return useConnectionStore(isConnectionDown);
}
