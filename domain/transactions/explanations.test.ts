import { buildRow } from '@/tests/fixtures/rows';
import { listExplanations } from './explanations';

test.each([
  [{ authorizedCents: 2_000 }, []],
  [{ status: 'pending', cashbackRatePct: 5 }, ['hold', 'cashback_after_posting']],
  [{ status: 'failed', declineReason: 'card_locked', cashbackRatePct: 5 }, ['card_locked']],
  [{ status: 'reversed', releaseReason: 'hold_expired' }, ['hold_expired']],
  [{ authorizedCents: 10_000 }, ['captured_less']],
  [{ authorizedCents: 1_600, shortfallCents: 400 }, ['captured_more', 'purchase_shortfall']],
  [{ cashbackCents: 100, cashbackDueAt: new Date('2027-01-13') }, ['cashback_due']],
  [{ cashbackCents: 75, refundedCents: 500 }, ['purchase_refunded', 'cashback_credited']],
  [{ refundedCents: 2_000, disputeStatus: 'approved' }, []],
])('a $20 purchase with %j is explained by %j', (fields, expectedExplanations) => {
  expect(listExplanations(buildRow(fields))).toEqual(expectedExplanations);
});

test.each([
  [{ type: 'deposit', depositKind: 'tip', amountCents: 500 }, 'employer_deposit'],
  [{ type: 'deposit', depositKind: 'wages', amountCents: 500 }, 'wages'],
  [{ type: 'cashback', amountCents: 100 }, 'cashback'],
  [{ type: 'cashback', amountCents: -100 }, 'cashback_return'],
  [{ type: 'refund', amountCents: 500 }, 'refund'],
  [{ type: 'refund', amountCents: 500, disputeId: 'row-2' }, 'dispute_credit'],
  [{ type: 'refund', amountCents: -500, disputeId: 'row-2' }, 'dispute_offset'],
  [{ type: 'etransfer_out', status: 'pending' }, 'etransfer_pending'],
  [{ type: 'etransfer_out', status: 'posted' }, 'etransfer_completed'],
  [{ type: 'etransfer_out', status: 'reversed' }, 'etransfer_returned'],
])('a row with %j is explained by %s', (fields, expectedExplanation) => {
  expect(listExplanations(buildRow(fields))).toEqual([expectedExplanation]);
});
