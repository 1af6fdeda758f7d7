import { useEffect } from 'react';
import { useGateways } from '@/hooks/common/useGateways';
import { resolveOutcome } from '@/services/firebase/idempotentCalls';
import { setPendingRequestStatus, usePendingRequestStore } from '@/stores/pendingRequestStore';

/** Resolves the outcome of the requests that were unresolved when the app last closed. */
export function useInterruptedRequestRecovery(): void {
  const { firebase } = useGateways();

  useEffect(() => {
    const { requests } = usePendingRequestStore.getState();
    const recoveries = requests
      .filter(({ status }) => status === 'interrupted')
      .map(async ({ idempotencyKey }) => {
        const { status } = await resolveOutcome(firebase, idempotencyKey);
        await setPendingRequestStatus(idempotencyKey, status);
      });
    // A recovery rejects at sign-out, which also clears its request.
    void Promise.allSettled(recoveries);
  }, [firebase]);
}
