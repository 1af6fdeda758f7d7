import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ResponseOf } from '@/domain/api';
import type { TransferDraft } from '@/domain/transfers/draft';
import { buildReceipt } from '@/domain/transfers/receipt';
import { useSession } from '@/hooks/auth/useSession';
import { useIdempotentCall, type IdempotentCall } from '@/hooks/requests/useIdempotentCall';
import { getTransferSource } from '@/services/firebase/transfers';

export interface TransferReview {
  /** The transfer under review, or null while the member is editing. */
  draft: TransferDraft | null;
  call: Omit<IdempotentCall<'memberTransfer' | 'eTransfer'>, 'submit'>;
  /** True from the confirmation on, unless the transfer is refused. */
  isSubmitted: boolean;
  openReview: (draft: TransferDraft) => void;
  closeReview: () => void;
  sendDraft: () => void;
}

/** Takes a transfer of either kind from its review to its receipt, which replaces the screen. */
export function useTransferReview(): TransferReview {
  const queryClient = useQueryClient();
  const { memberId } = useSession();
  const [draft, setDraft] = useState<TransferDraft | null>(null);

  function showReceipt(response: ResponseOf<'memberTransfer' | 'eTransfer'>): void {
    const { transferId } = response;
    // The receipt renders from this entry without waiting for its listener.
    const { queryKey } = getTransferSource(memberId, transferId);
    if (draft) queryClient.setQueryData(queryKey, [buildReceipt(draft, response, new Date())]);
    router.replace({ pathname: '/transfers/[id]', params: { id: transferId } });
  }

  const memberTransfer = useIdempotentCall('memberTransfer', { onSuccess: showReceipt });
  const eTransfer = useIdempotentCall('eTransfer', { onSuccess: showReceipt });
  const call = draft?.kind === 'etransfer' ? eTransfer : memberTransfer;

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
    setDraft(null);
  }

  return {
    draft,
    call,
    isSubmitted: call.isPending || call.isSuccess,
    openReview: setDraft,
    closeReview,
    sendDraft,
  };
}
