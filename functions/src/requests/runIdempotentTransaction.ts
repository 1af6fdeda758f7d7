import type { CallableName } from '@/domain/api';
import type { IdempotentRequest } from '@/domain/contract';
import { RefusalError } from '@/domain/errors';
import { members, type Member } from '@/domain/members/member';
import type { MemberCaller } from '../callables/caller';
import type { DatabaseTransaction, ReadResult, Reads } from '../database/DatabaseTransaction';
import type { Dependencies } from '../dependencies';
import { hashWithSecret } from '../hashing';
import { assertSessionValid } from '../members/assertSessionValid';
import { getIdempotencyRecordId, idempotencyRecords } from './idempotencyRecord';

interface MemberAction<Required, Optional> extends Reads<Required, Optional> {
  name: CallableName;
  caller: MemberCaller;
  request: IdempotentRequest;
}

/**
 * Commits `applyAction` at most once per caller and idempotency key. The idempotency record, the
 * caller's `member` and the documents of the action are read in one round trip. A replay returns the
 * stored response without calling `applyAction`. A thrown refusal commits nothing; a returned refusal
 * commits the writes, such as a failed-attempt count, and is then thrown. Neither stores a record.
 */
export async function runIdempotentTransaction<
  Response extends object,
  Required = unknown,
  Optional = unknown,
>(
  { database, settings }: Dependencies,
  { name, caller, request, ...reads }: MemberAction<Required, Optional>,
  applyAction: (
    transaction: DatabaseTransaction,
    documents: ReadResult<Required, Optional> & { member: Member },
  ) => Response | RefusalError | Promise<Response | RefusalError>,
): Promise<Response> {
  const id = getIdempotencyRecordId(caller.memberId, request.idempotencyKey);
  // zod outputs fields in schema order, so equal requests serialize identically.
  const requestHash = hashWithSecret(settings, JSON.stringify([name, request]));

  const outcome = await database.runTransaction(async (transaction) => {
    const documents = await transaction.readTogether(reads, {
      required: { member: database.getRef(members, caller.memberId) },
      optional: { record: database.getRef(idempotencyRecords, id) },
    });
    const { member, record } = documents;

    assertSessionValid(member, caller);
    if (record?.status === 'cancelled') {
      throw new RefusalError(
        'request_cancelled',
        `idempotencyKey ${request.idempotencyKey} was cancelled`,
      );
    }
    if (record && record.requestHash !== requestHash) {
      throw new RefusalError(
        'idempotency_conflict',
        `idempotencyKey ${request.idempotencyKey} belongs to a different request`,
      );
    }
    if (record) return record.response as Response;

    const response = await applyAction(transaction, documents);
    if (!(response instanceof RefusalError)) {
      transaction.create(idempotencyRecords, {
        id,
        status: 'completed',
        requestHash,
        response,
        createdAt: transaction.now,
      });
    }
    return response;
  });

  if (outcome instanceof RefusalError) throw outcome;
  return outcome;
}
