import type { Transfer } from './transfer';

const MAX_RECIPIENT_COUNT = 5;

export interface RecentRecipient {
  /** The member ID, or the normalized contact of an e-Transfer. */
  id: string;
  name: string;
  contact: string | null;
  /** The question of the latest e-Transfer. */
  securityQuestion?: string;
}

function getRecipient(transfer: Transfer): RecentRecipient {
  const { recipient: id, recipientName: name } = transfer;
  return transfer.kind === 'member'
    ? { id, name, contact: transfer.recipientContact }
    : { id, name, contact: id, securityQuestion: transfer.securityQuestion };
}

function isRecipientUnreachable(transfer: Transfer): boolean {
  return transfer.kind === 'etransfer' && transfer.failureReason === 'recipient_unreachable';
}

/** Returns the distinct, reachable recipients of `transfers`, which are ordered newest first. */
export function listRecentRecipients(transfers: Transfer[]): RecentRecipient[] {
  const latestByRecipient = new Map<string, Transfer>();
  for (const transfer of transfers) {
    if (!latestByRecipient.has(transfer.recipient))
      latestByRecipient.set(transfer.recipient, transfer);
  }

  return [...latestByRecipient.values()]
    .filter((transfer) => !isRecipientUnreachable(transfer))
    .slice(0, MAX_RECIPIENT_COUNT)
    .map(getRecipient);
}
