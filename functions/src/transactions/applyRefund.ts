import { randomUUID } from 'node:crypto';
import type { Database } from '../database/Database';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';
import { providerAccounts } from '../ledger/journal';
import type { Posting, RowFields } from '../ledger/posting';
import { addNotification } from '../notifications/addNotification';
import type { Purchase } from './purchase';
import { updatePurchase } from './updatePurchase';

function buildRefundRow(
  { authorization, row, category }: Purchase,
  amountCents: number,
): RowFields {
  return {
    id: randomUUID(),
    type: 'refund',
    amountCents,
    status: 'posted',
    category,
    merchant: authorization.merchant.name,
    merchantId: authorization.merchant.id,
    cardLast4: authorization.cardLast4 ?? undefined,
    relatedTransactionId: row?.id,
  };
}

/** Returns the posting that grants (positive `amountCents`) or offsets (negative) a dispute's credit. */
export function buildDisputePosting(purchase: Purchase, amountCents: number): Posting {
  return {
    row: { ...buildRefundRow(purchase, amountCents), disputeId: purchase.authorization.id },
    counterpartyAccount: providerAccounts.disputes,
    // The refund that causes an offset may have gone entirely to an earlier shortfall.
    allowShortfall: true,
  };
}

/** Credits a merchant's refund, and offsets the part of it that a dispute has already credited. */
export async function applyRefund(
  database: Database,
  transaction: DatabaseTransaction,
  purchase: Purchase,
  amountCents: number,
): Promise<void> {
  const { memberId, merchant, refundedCents, disputeCreditCents, earlyRefundIds } =
    purchase.authorization;
  const row = buildRefundRow(purchase, amountCents);
  const offsetCents = Math.min(amountCents, disputeCreditCents);
  const refundPostings: Posting[] = [{ row, counterpartyAccount: providerAccounts.card }];
  if (offsetCents > 0) refundPostings.push(buildDisputePosting(purchase, -offsetCents));

  await updatePurchase(database, transaction, purchase, {
    changes: {
      refundedCents: refundedCents + amountCents,
      disputeCreditCents: disputeCreditCents - offsetCents,
      earlyRefundIds: purchase.row ? earlyRefundIds : [...earlyRefundIds, row.id],
    },
    refundPostings,
  });
  if (amountCents > offsetCents) {
    addNotification(transaction, memberId, {
      kind: 'deposit',
      depositKind: 'refund',
      transactionId: row.id,
      amountCents: amountCents - offsetCents,
      senderName: merchant.name,
    });
  }
}
