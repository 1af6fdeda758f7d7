import { create } from 'zustand';

interface ConnectionState {
  hasNetwork: boolean;
  /** False while the phone has a network on which the server does not answer. */
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

export function isConnectionDown({ hasNetwork, isServerReachable }: ConnectionState): boolean {
  return !hasNetwork || !isServerReachable;
}
