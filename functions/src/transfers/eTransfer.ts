import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import type { RequestOf, ResponseOf } from '@/domain/api';
import { getDateInTimeZone } from '@/domain/calendar';
import { employers } from '@/domain/employers/employer';
import { RefusalError } from '@/domain/errors';
import { wallets } from '@/domain/ledger/wallet';
import { addToUsage, calculateRemainingLimits, eTransferUsage } from '@/domain/transfers/limits';
import { E_TRANSFER_EXPIRY_DAYS, transfers } from '@/domain/transfers/transfer';
import type { MemberCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { providerAccounts } from '../ledger/journal';
import { postToWallet } from '../ledger/posting';
import { enqueueOutboxMessage } from '../outbox/outboxMessage';
import { runIdempotentTransaction } from '../requests/runIdempotentTransaction';
import { sendETransferTask } from './sendETransferTask';

/** Debits the caller's wallet as a pending row, and schedules the request to the provider. */
export function eTransfer(
  dependencies: Dependencies,
  caller: MemberCaller,
  request: RequestOf<'eTransfer'>,
): Promise<ResponseOf<'eTransfer'>> {
  const { database } = dependencies;
  const { amountCents, recipientName, securityQuestion, securityAnswer, idempotencyKey } = request;
  const reads = {
    required: {
      employer: database.getRef(employers, caller.employerId),
      wallet: database.getRef(wallets, caller.memberId),
    },
    optional: { storedUsage: database.getRef(eTransferUsage, caller.memberId) },
  };

  return runIdempotentTransaction(
    dependencies,
    { name: 'eTransfer', caller, request, ...reads },
    (transaction, { member, employer, wallet, storedUsage }) => {
      const today = getDateInTimeZone(transaction.now, employer.timeZone);
      const { todayCents, errorCode } = calculateRemainingLimits(storedUsage, today);
      if (amountCents > todayCents) {
        throw new RefusalError(
          errorCode,
          `amountCents ${amountCents} exceeds the remaining limit of ${todayCents} cents`,
          { availableCents: todayCents },
        );
      }

      const transferId = randomUUID();
      const usage = addToUsage(storedUsage, today, amountCents);
      const { balanceCents } = postToWallet(transaction, wallet, {
        row: {
          id: transferId,
          type: 'etransfer_out',
          amountCents: -amountCents,
          status: 'pending',
          category: 'transfer',
          counterpartyName: recipientName,
          transferId,
        },
        counterpartyAccount: providerAccounts.eTransfer,
      });
      transaction.set(eTransferUsage, { id: member.id, memberId: member.id, ...usage });
      transaction.create(transfers, {
        id: transferId,
        kind: 'etransfer',
        status: 'submitted',
        memberId: member.id,
        fromWalletId: wallet.id,
        recipient: request.contact,
        recipientName,
        amountCents,
        securityQuestion,
        balanceAfterCents: balanceCents,
        idempotencyKey,
        usageDate: usage.date,
        createdAt: transaction.now,
        expiresAt: addHours(transaction.now, E_TRANSFER_EXPIRY_DAYS * 24),
        sentAt: null,
        cancelRequestedAt: null,
        finalizedAt: null,
        failureReason: null,
      });
      enqueueOutboxMessage(transaction, sendETransferTask, {
        transferId,
        senderName: member.displayName,
        securityAnswer,
      });
      return { transferId, balanceCents };
    },
  );
}
