import type { RequestOf, ResponseOf } from '@/domain/api';
import { disputes } from '@/domain/disputes/dispute';
import { canOpenDispute } from '@/domain/disputes/eligibility';
import { RefusalError } from '@/domain/errors';
import { getUnrefundedCents } from '@/domain/transactions/authorization';
import { transactions } from '@/domain/transactions/transaction';
import type { MemberCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { runIdempotentTransaction } from '../requests/runIdempotentTransaction';
import { readPurchase } from '../transactions/purchase';
import { updatePurchase } from '../transactions/updatePurchase';

/** Reports a problem with one of the caller's posted card transactions. It moves no money. */
export function openDispute(
  dependencies: Dependencies,
  caller: MemberCaller,
  request: RequestOf<'openDispute'>,
): Promise<ResponseOf<'openDispute'>> {
  const { database } = dependencies;
  const { transactionId, reason, details } = request;
  const optional = { row: database.getRef(transactions, transactionId) };

  return runIdempotentTransaction(
    dependencies,
    { name: 'openDispute', caller, request, optional },
    async (transaction, { row }) => {
      if (row?.memberId !== caller.memberId) {
        throw new RefusalError(
          'transaction_not_found',
          `The caller has no transaction ${transactionId}`,
        );
      }
      if (!canOpenDispute(row)) {
        throw new RefusalError(
          'dispute_not_allowed',
          `Transaction ${transactionId} is not a posted, unrefunded and undisputed card transaction`,
        );
      }

      const purchase = await readPurchase(database, transaction, row);
      const authorization = await updatePurchase(database, transaction, purchase, {
        changes: { disputeStatus: 'open' },
      });
      transaction.create(disputes, {
        id: transactionId,
        memberId: caller.memberId,
        merchant: authorization.merchant.name,
        amountCents: getUnrefundedCents(authorization),
        reason,
        details,
        status: 'open',
        creditedCents: 0,
        declineReason: null,
        createdAt: transaction.now,
        resolvedAt: null,
      });
      return { disputeId: transactionId };
    },
  );
}
