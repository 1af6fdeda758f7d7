import { addHours } from 'date-fns/addHours';
import type { TransferResponses } from './api';
import type { TransferDraft } from './draft';
import { E_TRANSFER_EXPIRY_DAYS, type ETransfer, type MemberTransfer } from './transfer';

type InternalField = 'memberId' | 'fromWalletId' | 'idempotencyKey' | 'usageDate';

export type MemberTransferReceipt = Omit<MemberTransfer, InternalField>;
export type ETransferReceipt = Omit<ETransfer, InternalField>;

/** The fields of a transfer that its sender sees. */
export type TransferReceipt = MemberTransferReceipt | ETransferReceipt;

/** Returns the receipt of a committed `draft`, to show until the transfer's document arrives. */
export function buildReceipt(
  draft: TransferDraft,
  { transferId, balanceCents }: TransferResponses['eTransfer' | 'memberTransfer'],
  createdAt: Date,
): TransferReceipt {
  const commonFields = {
    id: transferId,
    recipientName: draft.recipientName,
    amountCents: draft.amountCents,
    balanceAfterCents: balanceCents,
    createdAt,
  };

  if (draft.kind === 'member') {
    return {
      ...commonFields,
      kind: 'member',
      status: 'completed',
      recipient: draft.recipientMemberId,
      recipientContact: draft.contact,
      note: draft.note,
    };
  }
  return {
    ...commonFields,
    kind: 'etransfer',
    status: 'submitted',
    recipient: draft.contact,
    securityQuestion: draft.securityQuestion,
    expiresAt: addHours(createdAt, E_TRANSFER_EXPIRY_DAYS * 24),
    sentAt: null,
    cancelRequestedAt: null,
    finalizedAt: null,
    failureReason: null,
  };
}
