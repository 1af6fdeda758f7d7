import { randomUUID } from 'node:crypto';
import type { RequestOf, ResponseOf } from '@/domain/api';
import { disputes } from '@/domain/disputes/dispute';
import { RefusalError } from '@/domain/errors';
import { getUnrefundedCents } from '@/domain/transactions/authorization';
import type { StaffCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { addNotification } from '../notifications/addNotification';
import { buildDisputePosting } from '../transactions/applyRefund';
import { readPurchase } from '../transactions/purchase';
import { updatePurchase } from '../transactions/updatePurchase';

/** Approves an open dispute with one credit of at most the unrefunded amount, or declines it. */
export function resolveDispute(
  { database }: Dependencies,
  _caller: StaffCaller,
  request: RequestOf<'resolveDispute'>,
): Promise<ResponseOf<'resolveDispute'>> {
  const { disputeId, outcome } = request;
  const resolutionId = randomUUID();

  return database.runTransaction(async (transaction) => {
    const { dispute } = await transaction.read({
      optional: { dispute: database.getRef(disputes, disputeId) },
    });
    if (!dispute) {
      throw new RefusalError('dispute_not_found', `Dispute ${disputeId} does not exist`);
    }
    const isCommitted = dispute.resolutionId === resolutionId;
    if (isCommitted) return { creditedCents: dispute.creditedCents };
    if (dispute.status !== 'open') {
      throw new RefusalError('dispute_final', `Dispute ${disputeId} is already ${dispute.status}`);
    }
    const purchase = await readPurchase(database, transaction, dispute);
    const unrefundedCents = getUnrefundedCents(purchase.authorization);
    const creditedCents = outcome === 'approved' ? (request.amountCents ?? unrefundedCents) : 0;
    if (creditedCents > unrefundedCents) {
      throw new RefusalError(
        'amount_exceeds_available',
        `amountCents ${creditedCents} exceeds the unrefunded amount ${unrefundedCents}`,
        { availableCents: unrefundedCents },
      );
    }

    await updatePurchase(database, transaction, purchase, {
      changes: { disputeStatus: outcome, disputeCreditCents: creditedCents },
      refundPostings: creditedCents > 0 ? [buildDisputePosting(purchase, creditedCents)] : [],
    });
    transaction.update(disputes, disputeId, {
      status: outcome,
      creditedCents,
      declineReason: outcome === 'declined' ? request.reason : null,
      resolvedAt: transaction.now,
      resolutionId,
    });
    addNotification(transaction, dispute.memberId, {
      kind: 'dispute_outcome',
      transactionId: disputeId,
      amountCents: creditedCents > 0 ? creditedCents : dispute.amountCents,
      merchant: dispute.merchant,
      outcome,
    });
    return { creditedCents };
  });
}
