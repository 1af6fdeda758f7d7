import type { RequestOf, ResponseOf } from '@/domain/api';
import { RefusalError } from '@/domain/errors';
import { isTransferFinal, transfers } from '@/domain/transfers/transfer';
import type { MemberCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { runIdempotentTransaction } from '../requests/runIdempotentTransaction';
import { requestCancellation } from './cancellation';
import { createTransferNotFoundError } from './readETransfer';

/** Requests the cancellation of an unclaimed e-Transfer. The refund waits for the provider's answer. */
export function cancelETransfer(
  dependencies: Dependencies,
  caller: MemberCaller,
  request: RequestOf<'cancelETransfer'>,
): Promise<ResponseOf<'cancelETransfer'>> {
  const { transferId } = request;
  const optional = { transfer: dependencies.database.getRef(transfers, transferId) };

  return runIdempotentTransaction(
    dependencies,
    { name: 'cancelETransfer', caller, request, optional },
    (transaction, { transfer }) => {
      if (transfer?.kind !== 'etransfer' || transfer.memberId !== caller.memberId) {
        throw createTransferNotFoundError(transferId);
      }
      if (isTransferFinal(transfer)) {
        throw new RefusalError('transfer_final', `e-Transfer ${transferId} is ${transfer.status}`);
      }

      requestCancellation(transaction, transfer);
      return {};
    },
  );
}
