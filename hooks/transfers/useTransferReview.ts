import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { ResponseOf } from '@/domain/api';
import type { TransferDraft } from '@/domain/transfers/draft';
import { buildReceipt } from '@/domain/transfers/receipt';
import { useSession } from '@/hooks/auth/useSession';
import { useReplaceScreen } from '@/hooks/common/useReplaceScreen';
import { useIdempotentCall, type IdempotentCall } from '@/hooks/requests/useIdempotentCall';
import { getTransferSource } from '@/services/firebase/transfers';

export interface TransferReview {
  /** The transfer that was last opened for review. */
  draft: TransferDraft | null;
  isOpen: boolean;
  call: Omit<IdempotentCall<'memberTransfer' | 'eTransfer'>, 'submit'>;
  /** True from the confirmation on, unless the transfer is refused. */
  isSubmitted: boolean;
  openReview: (draft: TransferDraft) => void;
  closeReview: () => void;
  sendDraft: () => void;
}

/** Takes a transfer of either kind from its review to its receipt. */
export function useTransferReview(): TransferReview {
  const queryClient = useQueryClient();
  const { memberId } = useSession();
  const [draft, setDraft] = useState<TransferDraft | null>(null);
  const [isReviewing, setIsReviewing] = useState(false);
  const replaceScreen = useReplaceScreen();

  function openReceipt(response: ResponseOf<'memberTransfer' | 'eTransfer'>): void {
    // The receipt renders from this entry without waiting for its listener.
    const { queryKey } = getTransferSource(memberId, response.transferId);
    if (draft) queryClient.setQueryData(queryKey, [buildReceipt(draft, response, new Date())]);
    replaceScreen(`/transfers/${response.transferId}`);
  }

  const memberTransfer = useIdempotentCall('memberTransfer', { onSuccess: openReceipt });
  const eTransfer = useIdempotentCall('eTransfer', { onSuccess: openReceipt });
  const call = draft?.kind === 'etransfer' ? eTransfer : memberTransfer;
  // A transfer with an unknown outcome blocks both kinds, or it could be repeated in the other tab.
  const disabledReason = memberTransfer.disabledReason ?? eTransfer.disabledReason;

  function openReview(nextDraft: TransferDraft): void {
    setDraft(nextDraft);
    setIsReviewing(true);
  }

  function sendDraft(): void {
    if (!draft) return;
    const { amountCents, recipientName } = draft;
    const summary = { amountCents, recipientName };

    if (draft.kind === 'member') {
      const { recipientMemberId, note, contact: recipientContact } = draft;
      const request = { recipientMemberId, amountCents, note, recipientContact };
      memberTransfer.submit({ request, summary });
    } else {
      const { kind, ...request } = draft;
      eTransfer.submit({ request, summary });
    }
  }

  function closeReview(): void {
    call.reset();
    setIsReviewing(false);
  }

  return {
    draft,
    // A tap right after the confirmation can close the review, which must still show the outcome.
    isOpen: (isReviewing || call.isPending || call.refusal !== null) && !call.isSuccess,
    call: { ...call, disabledReason },
    isSubmitted: call.isPending || call.isSuccess,
    openReview,
    closeReview,
    sendDraft,
  };
}
