import { transfers, type ETransfer } from '@/domain/transfers/transfer';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';
import type { Dependencies } from '../dependencies';
import type { ProviderReport } from '../gateways/eTransfer';
import { enqueueOutboxMessage } from '../outbox/outboxMessage';
import { cancelETransferTask } from './cancellation';
import { finalizeETransfer } from './finalizeETransfer';
import { readETransfer } from './readETransfer';

/** Advances an e-Transfer and returns its status. A repeated or outdated report changes nothing. */
export async function applyProviderReport(
  dependencies: Dependencies,
  transaction: DatabaseTransaction,
  transferId: string,
  { status, reason }: ProviderReport,
): Promise<ETransfer['status']> {
  const transfer = await readETransfer(dependencies, transaction, transferId);
  if (status !== 'sent') {
    return finalizeETransfer(dependencies, transaction, transfer, { status, reason });
  }
  if (transfer.status !== 'submitted') return transfer.status;

  transaction.set(transfers, { ...transfer, status, sentAt: transaction.now });
  if (transfer.cancelRequestedAt) {
    enqueueOutboxMessage(transaction, cancelETransferTask, { transferId });
  }
  return status;
}
