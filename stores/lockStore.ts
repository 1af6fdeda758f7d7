import { create } from 'zustand';
import { useSessionStore } from './sessionStore';

interface LockState {
  isLocked: boolean;
  /** False in the background and while iOS shows the app switcher or a system dialog. */
  isAppActive: boolean;
}

export const useLockStore = create<LockState>(() => ({ isLocked: false, isAppActive: true }));

/** Locks the app if biometric unlock is on. */
export function lockApp(): void {
  useLockStore.setState({ isLocked: useSessionStore.getState().session?.biometricUnlock === 'on' });
}

export function unlockApp(): void {
  useLockStore.setState({ isLocked: false });
}
