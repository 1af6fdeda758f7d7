import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import type { RequestOf, ResponseOf } from '@/domain/api';
import { RefusalError } from '@/domain/errors';
import { wallets, type Wallet } from '@/domain/ledger/wallet';
import { members } from '@/domain/members/member';
import { getPublicName } from '@/domain/members/names';
import { TRANSFER_FEE_CENTS, transfers } from '@/domain/transfers/transfer';
import type { MemberCaller } from '../callables/caller';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';
import type { Dependencies } from '../dependencies';
import { providerAccounts } from '../ledger/journal';
import { postToWallet, type RowFields } from '../ledger/posting';
import { addNotification } from '../notifications/addNotification';
import { runIdempotentTransaction } from '../requests/runIdempotentTransaction';
import { assertCanReceive } from './assertCanReceive';

function postTransferRow(
  transaction: DatabaseTransaction,
  wallet: Wallet,
  fields: Omit<RowFields, 'status' | 'category'>,
): Wallet {
  return postToWallet(transaction, wallet, {
    row: { ...fields, status: 'posted', category: 'transfer' },
    counterpartyAccount: providerAccounts.memberTransfers,
  });
}

/** Debits the caller's wallet and credits the recipient's in one commit. */
export async function memberTransfer(
  dependencies: Dependencies,
  caller: MemberCaller,
  request: RequestOf<'memberTransfer'>,
): Promise<ResponseOf<'memberTransfer'>> {
  const { database } = dependencies;
  const { recipientMemberId, amountCents, idempotencyKey } = request;
  if (recipientMemberId === caller.memberId) {
    throw new RefusalError('self_transfer', `recipientMemberId ${recipientMemberId} is the caller`);
  }
  const note = request.note || undefined;
  const reads = {
    required: { wallet: database.getRef(wallets, caller.memberId) },
    optional: {
      recipient: database.getRef(members, recipientMemberId),
      recipientWallet: database.getRef(wallets, recipientMemberId),
    },
  };

  return runIdempotentTransaction(
    dependencies,
    { name: 'memberTransfer', caller, request, ...reads },
    (transaction, { member, wallet, recipient, recipientWallet }) => {
      assertCanReceive(recipient);
      assert(recipientWallet, `Member ${recipient.id} has no wallet`);
      const senderName = getPublicName(member.displayName);
      const recipientName = getPublicName(recipient.displayName);
      const transferId = randomUUID();
      const recipientRowId = randomUUID();

      const { balanceCents } = postTransferRow(transaction, wallet, {
        id: transferId,
        type: 'p2p_out',
        amountCents: -amountCents,
        counterpartyName: recipientName,
        transferId,
        note,
      });
      postTransferRow(transaction, recipientWallet, {
        id: recipientRowId,
        type: 'p2p_in',
        amountCents,
        counterpartyName: senderName,
        transferId,
        note,
      });
      transaction.create(transfers, {
        id: transferId,
        kind: 'member',
        status: 'completed',
        memberId: member.id,
        fromWalletId: wallet.id,
        recipient: recipient.id,
        recipientName,
        recipientContact: request.recipientContact ?? null,
        amountCents,
        note: note ?? null,
        balanceAfterCents: balanceCents,
        idempotencyKey,
        createdAt: transaction.now,
      });
      addNotification(transaction, recipient.id, {
        kind: 'transfer_received',
        transactionId: recipientRowId,
        amountCents,
        senderName,
      });
      return { transferId, balanceCents, feeCents: TRANSFER_FEE_CENTS };
    },
  );
}
