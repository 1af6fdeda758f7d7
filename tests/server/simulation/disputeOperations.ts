import fc from 'fast-check';
import { getPurchaseId } from '@/functions/src/transactions/purchase';
import { approveDispute, declineDispute, disputePurchase } from '@/tests/fixtures/disputes';
import { addPurchase, getUnrefundedCents, updateDerivedState } from './cardModel';
import { createAmountArbitrary, pickRecent, resolveAmount, sendKeyedRequest } from './requests';

/** Returns a recent purchase that passes `isCandidate`, or else one that the server does not know. */
function pickPurchase({ member, merchants }, index, isCandidate) {
  const purchase =
    pickRecent(member.purchases.filter(isCandidate), index) ??
    addPurchase(member, merchants.partner);
  return { purchase, row: { id: getPurchaseId(member.id, purchase.authorizationId) } };
}

function applyOpening(purchase) {
  if (purchase.capturedCents === 0) return 'transaction_not_found';
  if (purchase.disputeStatus || getUnrefundedCents(purchase) === 0) return 'dispute_not_allowed';

  purchase.disputeStatus = 'open';
  return 'ok';
}

function applyResolution(purchase, disputeStatus, creditCents) {
  if (purchase.disputeStatus === null) return 'dispute_not_found';
  if (purchase.disputeStatus !== 'open') return 'dispute_final';
  if (creditCents > getUnrefundedCents(purchase)) return 'amount_exceeds_available';

  purchase.disputeStatus = disputeStatus;
  purchase.disputeCreditCents = creditCents;
  return 'ok';
}

export const disputeOperations = {
  openDispute: {
    weight: 4,
    parameters: { index: fc.nat() },
    async run(step, { index }) {
      const { purchase, row } = pickPurchase(step, index, ({ capturedCents }) => capturedCents > 0);

      const { outcome } = await sendKeyedRequest(step, (server, idempotencyKey) =>
        disputePurchase(server, step.member, row, { idempotencyKey }),
      );

      expect(outcome).toBe(applyOpening(purchase));
    },
  },

  approveDispute: {
    weight: 4,
    parameters: { index: fc.nat(), amount: createAmountArbitrary(5_000) },
    async run(step, { index, amount }) {
      const { purchase, row } = pickPurchase(step, index, ({ disputeStatus }) => disputeStatus);
      const amountCents = resolveAmount(amount, getUnrefundedCents(purchase));

      const { outcome } = await sendKeyedRequest(step, (server) =>
        approveDispute(server, row, amountCents),
      );

      expect(outcome).toBe(applyResolution(purchase, 'approved', amountCents));
      updateDerivedState(purchase, step.server.clock.getCurrentTime());
    },
  },

  declineDispute: {
    weight: 1,
    parameters: { index: fc.nat() },
    async run(step, { index }) {
      const { purchase, row } = pickPurchase(step, index, ({ disputeStatus }) => disputeStatus);

      const { outcome } = await sendKeyedRequest(step, (server) => declineDispute(server, row));

      expect(outcome).toBe(applyResolution(purchase, 'declined', 0));
    },
  },
};
