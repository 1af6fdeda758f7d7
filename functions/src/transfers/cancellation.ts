import { z } from 'zod/v3';
import { canRequestCancellation, transfers, type ETransfer } from '@/domain/transfers/transfer';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';
import type { OutboxTask } from '../definitions';
import { enqueueOutboxMessage } from '../outbox/outboxMessage';
import { finalizeETransfer } from './finalizeETransfer';
import { readETransfer } from './readETransfer';

export const cancelETransferTask: OutboxTask<{ transferId: string }> = {
  kind: 'cancelETransfer',
  payloadSchema: z.object({ transferId: z.string() }),
  async deliver(dependencies, { transferId }) {
    const report = await dependencies.eTransfer.cancelTransfer(transferId);
    await dependencies.database.runTransaction(async (transaction) => {
      const transfer = await readETransfer(dependencies, transaction, transferId);
      await finalizeETransfer(dependencies, transaction, transfer, report);
    });
  },
};

/**
 * Asks the provider to cancel `transfer`, unless it is final or the provider has been asked already.
 * While the status is `submitted`, the send request may be in flight, and could pay the recipient after
 * a cancellation had refunded the sender. `applyProviderReport` asks once the provider has the transfer.
 */
export function requestCancellation(transaction: DatabaseTransaction, transfer: ETransfer): void {
  if (!canRequestCancellation(transfer)) return;

  transaction.set(transfers, { ...transfer, cancelRequestedAt: transaction.now });
  if (transfer.status === 'sent') {
    enqueueOutboxMessage(transaction, cancelETransferTask, { transferId: transfer.id });
  }
}
