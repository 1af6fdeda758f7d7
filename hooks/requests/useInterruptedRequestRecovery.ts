import { useEffect } from 'react';
import { useGateways } from '@/hooks/common/useGateways';
import { resolveOutcome } from '@/services/firebase/idempotentCalls';
import { setPendingRequestStatus, usePendingRequestStore } from '@/stores/pendingRequestStore';

/** Finds out what became of the requests that were unresolved when the app last closed. */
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
    // A recovery rejects at sign-out, when there is no one left to tell.
    void Promise.allSettled(recoveries);
  }, [firebase]);
}
