import type { RequestOf, ResponseOf } from '@/domain/api';
import type { MemberCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { getIdempotencyRecordId, idempotencyRecords } from './idempotencyRecord';

/** Makes the outcome of a request final: it has completed, or from now on it cannot commit. */
export function cancelUncommittedRequest(
  { database }: Dependencies,
  caller: MemberCaller,
  request: RequestOf<'cancelUncommittedRequest'>,
): Promise<ResponseOf<'cancelUncommittedRequest'>> {
  const id = getIdempotencyRecordId(caller.memberId, request.idempotencyKey);

  return database.runTransaction(async (transaction) => {
    const { record } = await transaction.read({
      optional: { record: database.getRef(idempotencyRecords, id) },
    });
    if (record?.status === 'completed') return { status: 'completed', response: record.response };

    if (!record) {
      transaction.create(idempotencyRecords, {
        id,
        status: 'cancelled',
        createdAt: transaction.now,
      });
    }
    return { status: 'cancelled' };
  });
}
