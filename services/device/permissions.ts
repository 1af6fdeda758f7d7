import type { PermissionResponse } from 'expo';

/** After `denied` the app may ask again; after `blocked` only the phone's settings can grant it. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionGateway {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export function toPermissionState({
  granted,
  canAskAgain,
  status,
}: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

export function isPermissionDenied(state: PermissionState | null): boolean {
  return state === 'denied' || state === 'blocked';
}
