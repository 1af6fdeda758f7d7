import type { ResponseOf } from '@/domain/api';
import type { AccountNotEmptyReason } from '@/domain/auth/api';
import type { Collection, StoredDocument } from '@/domain/collection';
import { disputes } from '@/domain/disputes/dispute';
import { RefusalError } from '@/domain/errors';
import { wallets, type Wallet } from '@/domain/ledger/wallet';
import { members } from '@/domain/members/member';
import { payPeriods, type PayPeriod } from '@/domain/pay/payPeriod';
import { getWagesCents } from '@/domain/pay/settlement';
import { shifts } from '@/domain/pay/shift';
import { cashbackTotals } from '@/domain/rewards/cashback';
import { transactions } from '@/domain/transactions/transaction';
import type { MemberCaller } from '../callables/caller';
import { applyCardAction, readCard } from '../card/cardStatus';
import type { Database } from '../database/Database';
import { listDocuments } from '../database/paging';
import type { Dependencies } from '../dependencies';
import { assertSessionValid } from '../members/assertSessionValid';
import { getMemberContactId, memberContacts } from '../members/memberContacts';
import { enqueueOutboxMessage } from '../outbox/outboxMessage';
import { authUserDeletionTask } from './authUser';

/**
 * Closes the caller's empty account, locks its card and frees its contact. The member, the wallet
 * and the history remain, so that a later refund can be credited.
 */
export function closeAccount(
  { database }: Dependencies,
  caller: MemberCaller,
): Promise<ResponseOf<'closeAccount'>> {
  return database.runTransaction(async (transaction) => {
    const { member, wallet } = await transaction.read({
      required: {
        member: database.getRef(members, caller.memberId),
        wallet: database.getRef(wallets, caller.memberId),
      },
    });
    // Closing revokes the session, so a retry after a lost response is answered before that check.
    if (member.status === 'closed') return {};
    assertSessionValid(member, caller);

    const card = await readCard(database, transaction, member.currentCardId);
    const reason = await findNotEmptyReason(database, wallet);
    if (reason) {
      throw new RefusalError('account_not_empty', `Member ${member.id} cannot close: ${reason}`, {
        reason,
      });
    }

    if (card?.status === 'active') applyCardAction(transaction, card, 'lock');
    transaction.update(members, member.id, { status: 'closed' });
    transaction.delete(memberContacts, getMemberContactId(member.contact));
    enqueueOutboxMessage(transaction, authUserDeletionTask, { userId: member.authUserId });
    return {};
  });
}

/**
 * These queries take no lock; the caller's lock on the wallet excludes a change of balance. A shift
 * that commits in the same instant is still paid, and reconciliation lists it for payout.
 */
async function findNotEmptyReason(
  database: Database,
  { memberId, balanceCents, shortfallCents }: Wallet,
): Promise<AccountNotEmptyReason | null> {
  function listOwned<Document extends StoredDocument & { status?: string }>(
    collection: Collection<Document>,
    status?: Document['status'],
  ): Promise<Document[]> {
    const query = database.getCollection(collection).where('memberId', '==', memberId);
    return listDocuments(status ? query.where('status', '==', status) : query);
  }

  if (balanceCents > 0) return 'balance';
  if (shortfallCents > 0) return 'shortfall';

  const pendingRows = await listOwned(transactions, 'pending');
  if (pendingRows.length > 0) return 'pending_transactions';

  const openPeriods = await listOwned(payPeriods, 'open');
  if (openPeriods.some(hasAmountToSettle)) return 'unsettled_pay';

  const unapprovedShifts = await listOwned(shifts, 'recorded');
  if (unapprovedShifts.some(({ grossCents }) => grossCents > 0)) return 'unsettled_pay';

  const openDisputes = await listOwned(disputes, 'open');
  if (openDisputes.length > 0) return 'open_dispute';

  const cashbackByOffer = await listOwned(cashbackTotals);
  if (cashbackByOffer.some(({ pendingCents }) => pendingCents > 0)) return 'pending_cashback';

  return null;
}

function hasAmountToSettle(period: PayPeriod): boolean {
  return getWagesCents(period) > 0 || period.advancedCents > 0 || period.carriedInCents > 0;
}
