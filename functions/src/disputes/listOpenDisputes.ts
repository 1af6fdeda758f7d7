import type { RequestOf, ResponseOf } from '@/domain/api';
import type { DisputeSummary } from '@/domain/disputes/api';
import { disputes, type Dispute } from '@/domain/disputes/dispute';
import { RefusalError } from '@/domain/errors';
import { members } from '@/domain/members/member';
import { sumCents } from '@/domain/money';
import { getUnrefundedCents } from '@/domain/transactions/authorization';
import { transactions } from '@/domain/transactions/transaction';
import type { StaffCaller } from '../callables/caller';
import type { Database } from '../database/Database';
import { listDocuments } from '../database/paging';
import type { Dependencies } from '../dependencies';
import { cardAuthorizations } from '../transactions/purchase';

const PAGE_SIZE = 50;

async function sumUnlinkedRefunds(database: Database, { id, memberId }: Dispute): Promise<number> {
  const purchaseRow = await database.getDocument(transactions, id);
  const refundRows = await listDocuments(
    database
      .getCollection(transactions)
      .where('memberId', '==', memberId)
      .where('type', '==', 'refund')
      .where('createdAt', '>=', purchaseRow.createdAt)
      .orderBy('createdAt', 'desc'),
  );
  return sumCents(
    refundRows
      .filter((row) => row.merchantId === purchaseRow.merchantId && !row.relatedTransactionId)
      .map((row) => row.amountCents),
  );
}

async function summarizeDispute(database: Database, dispute: Dispute): Promise<DisputeSummary> {
  const { id, memberId, merchant, amountCents, reason, details, createdAt } = dispute;
  const [member, authorization, unlinkedRefundCents] = await Promise.all([
    database.getDocument(members, memberId),
    database.getDocument(cardAuthorizations, id),
    sumUnlinkedRefunds(database, dispute),
  ]);
  return {
    disputeId: id,
    memberId,
    memberName: member.displayName,
    merchant,
    amountCents,
    unrefundedCents: getUnrefundedCents(authorization),
    unlinkedRefundCents,
    reason,
    details,
    createdAt: createdAt.toISOString(),
  };
}

/** Returns one page of the disputes that wait for support, oldest first. */
export async function listOpenDisputes(
  { database }: Dependencies,
  _caller: StaffCaller,
  { cursor }: RequestOf<'listOpenDisputes'>,
): Promise<ResponseOf<'listOpenDisputes'>> {
  let query = database.getCollection(disputes).where('status', '==', 'open').orderBy('createdAt');
  if (cursor) {
    const snapshot = await database.getRef(disputes, cursor).get();
    if (!snapshot.exists) {
      throw new RefusalError('dispute_not_found', `cursor ${cursor} is not a dispute ID`);
    }
    query = query.startAt(snapshot);
  }

  const results = await listDocuments(query.limit(PAGE_SIZE + 1));
  const page = results.slice(0, PAGE_SIZE);
  return {
    disputes: await Promise.all(page.map((dispute) => summarizeDispute(database, dispute))),
    nextCursor: results[PAGE_SIZE]?.id ?? null,
  };
}
