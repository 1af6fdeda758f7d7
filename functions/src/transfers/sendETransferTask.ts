import { z } from 'zod/v3';
import { transfers } from '@/domain/transfers/transfer';
import type { OutboxTask } from '../definitions';
import { applyProviderReport } from './applyProviderReport';

const payloadSchema = z.object({
  transferId: z.string(),
  senderName: z.string(),
  /** The only stored copy. No client can read the outbox, and delivery deletes the message. */
  securityAnswer: z.string(),
});

export const sendETransferTask: OutboxTask<z.infer<typeof payloadSchema>> = {
  kind: 'sendETransfer',
  payloadSchema,
  async deliver(dependencies, payload) {
    const { database, eTransfer } = dependencies;
    const transfer = await database.getDocument(transfers, payload.transferId);
    // After a timeout, an event may have shown that the provider has the transfer.
    if (transfer.status !== 'submitted') return;

    const report = await eTransfer.sendTransfer({
      ...payload,
      recipientName: transfer.recipientName,
      contact: transfer.recipient,
      amountCents: transfer.amountCents,
      securityQuestion: transfer.securityQuestion,
    });
    await database.runTransaction((transaction) =>
      applyProviderReport(dependencies, transaction, transfer.id, report),
    );
  },
};
