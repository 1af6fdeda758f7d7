import { wallets } from '@/domain/ledger/wallet';
import { transactions } from '@/domain/transactions/transaction';
import { eTransferUsage, subtractFromUsage } from '@/domain/transfers/limits';
import {
  failureReasonSchema,
  isTransferFinal,
  transfers,
  type ETransfer,
  type FailureReason,
} from '@/domain/transfers/transfer';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';
import type { Dependencies } from '../dependencies';
import type { FinalReport } from '../gateways/eTransfer';
import { providerAccounts } from '../ledger/journal';
import { postToWallet } from '../ledger/posting';
import { addNotification } from '../notifications/addNotification';

function getFailureReason(
  { cancelRequestedAt, expiresAt }: ETransfer,
  { status, reason }: FinalReport,
): FailureReason | null {
  if (status === 'completed') return null;
  if (status === 'cancelled' && cancelRequestedAt) {
    return cancelRequestedAt >= expiresAt ? 'expired' : null;
  }
  return failureReasonSchema.catch('provider_rejected').parse(reason);
}

/**
 * Applies the provider's final status and returns the status that stands. This is the only code that
 * refunds an e-Transfer, and the first final status wins, so a refund happens at most once.
 */
export async function finalizeETransfer(
  { database, logger }: Dependencies,
  transaction: DatabaseTransaction,
  transfer: ETransfer,
  report: FinalReport,
): Promise<ETransfer['status']> {
  const { id, memberId, amountCents, recipientName } = transfer;
  const { status } = report;
  const isCompleted = status === 'completed';

  if (isTransferFinal(transfer)) {
    const wasCompleted = transfer.status === 'completed';
    if (isCompleted !== wasCompleted) {
      logger.error(`e-Transfer ${id} is ${transfer.status}, but the provider reports ${status}`);
    }
    return transfer.status;
  }

  const { wallet, row, usage } = await transaction.read({
    required: {
      wallet: database.getRef(wallets, transfer.fromWalletId),
      row: database.getRef(transactions, id),
      usage: database.getRef(eTransferUsage, memberId),
    },
  });
  const failureReason = getFailureReason(transfer, report);

  postToWallet(transaction, wallet, {
    row: { ...row, status: isCompleted ? 'posted' : 'reversed' },
    previousRow: row,
    counterpartyAccount: providerAccounts.eTransfer,
  });
  if (!isCompleted) {
    transaction.update(eTransferUsage, memberId, subtractFromUsage(usage, transfer));
  }
  transaction.set(transfers, {
    ...transfer,
    status,
    failureReason,
    // The `completed` event can arrive before the response to the send request.
    sentAt: transfer.sentAt ?? (isCompleted ? transaction.now : null),
    finalizedAt: transaction.now,
  });
  addNotification(transaction, memberId, {
    kind: 'etransfer_outcome',
    transferId: id,
    amountCents,
    recipientName,
    outcome: failureReason === 'expired' ? 'expired' : status,
  });
  return status;
}
