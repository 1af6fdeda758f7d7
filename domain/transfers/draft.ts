import type { ETransferFields } from './eTransferForm';

export interface MemberRecipient {
  recipientMemberId: string;
  recipientName: string;
  /** The normalized contact that the sender looked up, if it is known. */
  contact: string | null;
}

interface MemberTransferDraft extends MemberRecipient {
  kind: 'member';
  amountCents: number;
  note: string | null;
}

interface ETransferDraft extends ETransferFields {
  kind: 'etransfer';
}

/** A valid transfer that the member has yet to confirm. It exists only in memory. */
export type TransferDraft = MemberTransferDraft | ETransferDraft;
