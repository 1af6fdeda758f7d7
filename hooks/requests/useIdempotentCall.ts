import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { IdempotentCallableName, InputOf, ResponseOf } from '@/domain/api';
import { playHaptic } from '@/services/device/haptics';
import type { FirebaseClient } from '@/services/firebase/client';
import { sendIdempotentRequest } from '@/services/firebase/idempotentCalls';
import {
  addPendingRequest,
  isUnresolved,
  removePendingRequest,
  setPendingRequestStatus,
  usePendingRequestStore,
  type RequestSummary,
} from '@/stores/pendingRequestStore';
import { useScreenVisibility } from './useScreenVisibility';
import { useServerAction, type ActionOptions, type ServerAction } from './useServerAction';

interface Submission<Name extends IdempotentCallableName> {
  request: Omit<InputOf<Name>, 'idempotencyKey'>;
  summary?: RequestSummary;
}

export interface IdempotentCall<Name extends IdempotentCallableName> extends ServerAction<
  Submission<Name>
> {
  /** True while a response is overdue and the outcome is unknown. The member may leave the screen. */
  isConfirming: boolean;
}

/**
 * Saves a new idempotency key, sends the request to `name` until its outcome is certain, and
 * leaves that outcome to `RequestOutcomeSheet` unless the calling screen is visible at that time. After
 * a success it ignores `submit` until `reset`, so a tap during the exit transition sends nothing.
 */
export function useIdempotentCall<Name extends IdempotentCallableName>(
  name: Name,
  options?: ActionOptions<Submission<Name>, ResponseOf<Name>>,
): IdempotentCall<Name> {
  const { t } = useTranslation();
  const unresolvedRequest = usePendingRequestStore(({ requests }) =>
    requests.find((request) => request.name === name && isUnresolved(request)),
  );
  const isScreenVisible = useScreenVisibility();
  const isCommitted = useRef(false);

  async function sendRequest(
    firebase: FirebaseClient,
    { request, summary }: Submission<Name>,
  ): Promise<ResponseOf<Name>> {
    const idempotencyKey = randomUUID();
    try {
      await addPendingRequest({ ...summary, idempotencyKey, name, status: 'sending' });
      const response = await sendIdempotentRequest(firebase, name, {
        ...request,
        idempotencyKey,
      } as InputOf<Name>);
      isCommitted.current = true;
      playHaptic('success');
      return response;
    } finally {
      const outcome = isCommitted.current ? 'completed' : 'cancelled';
      if (isScreenVisible()) void removePendingRequest(idempotencyKey);
      else void setPendingRequestStatus(idempotencyKey, outcome);
    }
  }

  const action = useServerAction(sendRequest, options);
  // A member who does not know whether the last request went through might send it twice.
  const isBlocked = unresolvedRequest !== undefined && !action.isPending;

  return {
    ...action,
    submit(submission) {
      if (!isCommitted.current && !isBlocked) action.submit(submission);
    },
    reset() {
      isCommitted.current = false;
      action.reset();
    },
    isConfirming: action.isPending && unresolvedRequest?.status === 'confirming',
    disabledReason:
      action.disabledReason ?? (isBlocked ? t('requests.blockedByEarlierRequest') : null),
  };
}
