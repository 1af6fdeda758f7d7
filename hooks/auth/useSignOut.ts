import { useGateways } from '@/hooks/common/useGateways';
import { endSession } from '@/services/firebase/session';
import type { SignOutReason } from '@/stores/sessionStore';

/** Returns a function that signs out, which needs no network. */
export function useSignOut(): (reason: SignOutReason) => Promise<void> {
  const { firebase } = useGateways();
  return (reason) => endSession(firebase, reason);
}
