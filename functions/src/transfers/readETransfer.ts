import { RefusalError } from '@/domain/errors';
import { transfers, type ETransfer } from '@/domain/transfers/transfer';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';
import type { Dependencies } from '../dependencies';

export function createTransferNotFoundError(transferId: string): RefusalError {
  return new RefusalError('transfer_not_found', `No e-Transfer has transferId ${transferId}`);
}

export async function readETransfer(
  { database }: Dependencies,
  transaction: DatabaseTransaction,
  transferId: string,
): Promise<ETransfer> {
  const { transfer } = await transaction.read({
    optional: { transfer: database.getRef(transfers, transferId) },
  });
  if (transfer?.kind !== 'etransfer') throw createTransferNotFoundError(transferId);
  return transfer;
}
