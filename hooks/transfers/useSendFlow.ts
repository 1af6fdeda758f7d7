import { useState } from 'react';
import type { Transfer } from '@/domain/transfers/transfer';
import { useETransferForm, type ETransferForm } from './useETransferForm';
import { useMemberTransferForm, type MemberTransferForm } from './useMemberTransferForm';
import { useRecipientLookup, type RecipientLookup } from './useRecipientLookup';
import { useTransferReview, type TransferReview } from './useTransferReview';

export interface SendFlow {
  kind: Transfer['kind'];
  setKind: (kind: Transfer['kind']) => void;
  lookup: RecipientLookup;
  memberTransfer: MemberTransferForm;
  eTransfer: ETransferForm;
  review: TransferReview;
  hasUnsentChanges: boolean;
  /** Opens the e-Transfer tab with `contact` filled in. */
  switchToETransfer: (contact: string) => void;
}

/** Holds the state of both tabs of Send, so that neither a tab change nor the review clears it. */
export function useSendFlow(): SendFlow {
  const [kind, setKind] = useState<Transfer['kind']>('member');
  const review = useTransferReview();
  const lookup = useRecipientLookup();
  const memberTransfer = useMemberTransferForm(review);
  const eTransfer = useETransferForm(review);

  return {
    kind,
    setKind,
    lookup,
    memberTransfer,
    eTransfer,
    review,
    hasUnsentChanges: (memberTransfer.isDirty || eTransfer.isDirty) && !review.isSubmitted,
    switchToETransfer(contact) {
      eTransfer.form.setValue('contact', contact);
      eTransfer.form.clearErrors('contact');
      setKind('etransfer');
    },
  };
}
