import fc from 'fast-check';
import { setCardLocked } from '@/tests/fixtures/cards';
import { sendCardEvent } from '@/tests/fixtures/purchases';
import * as model from './cardModel';
import { createAmountArbitrary, pickRecent, resolveAmount, sendKeyedRequest } from './requests';
import { getExpectedWallet } from './walletModel';

// Any event can be the first of its purchase, which is how events arrive out of order.
const eventParameters = {
  isFirstEvent: fc.constantFrom(false, false, false, true),
  index: fc.nat(),
  merchantName: fc.constantFrom('partner', 'partner', 'hotel'),
  amount: createAmountArbitrary(20_000),
};

function pickPurchase({ member, merchants }, { isFirstEvent, index, merchantName }) {
  const recentPurchase = isFirstEvent ? undefined : pickRecent(member.purchases, index);
  return recentPurchase ?? model.addPurchase(member, merchants[merchantName]);
}

/** Sends an event that has already been applied to the model of `purchase`, and returns the response. */
async function sendEvent(step, purchase, fields) {
  const { authorizationId, merchant } = purchase;
  model.updateDerivedState(purchase, step.server.clock.getCurrentTime());

  const { outcome, response } = await sendKeyedRequest(step, (server, eventId) =>
    sendCardEvent(server, step.member.card, { eventId, authorizationId, merchant, ...fields }),
  );

  expect(outcome).toBe('ok');
  return response;
}

export const cardOperations = {
  authorizePurchase: {
    weight: 9,
    parameters: { ...eventParameters, isFirstEvent: fc.boolean() },
    async run(step, parameters) {
      const purchase = pickPurchase(step, parameters);
      const { isCardLocked } = step.member;
      const { balanceCents } = getExpectedWallet(step.member);
      const coveredCents = purchase.capturedCents || purchase.approvedCents;
      const amountCents = resolveAmount(parameters.amount, coveredCents + balanceCents);
      const approved = model.applyAuthorization(purchase, amountCents, {
        balanceCents,
        isCardLocked,
      });

      const response = await sendEvent(step, purchase, { type: 'authorization', amountCents });

      expect(response).toMatchObject({ approved });
    },
  },

  capturePurchase: {
    weight: 7,
    parameters: eventParameters,
    run(step, parameters) {
      const purchase = pickPurchase(step, parameters);
      const amountCents = resolveAmount(parameters.amount, model.getHoldCents(purchase));
      purchase.capturedCents += amountCents;
      return sendEvent(step, purchase, { type: 'capture', amountCents });
    },
  },

  reversePurchase: {
    weight: 3,
    parameters: eventParameters,
    run(step, parameters) {
      const purchase = pickPurchase(step, parameters);
      const amountCents = resolveAmount(parameters.amount, model.getHoldCents(purchase));
      purchase.releasedCents += amountCents;
      return sendEvent(step, purchase, { type: 'reversal', amountCents });
    },
  },

  refundPurchase: {
    weight: 4,
    parameters: eventParameters,
    run(step, parameters) {
      const purchase = pickPurchase(step, parameters);
      const amountCents = resolveAmount(parameters.amount, model.getUnrefundedCents(purchase));
      model.applyRefund(purchase, amountCents);
      return sendEvent(step, purchase, { type: 'refund', amountCents });
    },
  },

  refundDisputedPurchase: {
    weight: 3,
    parameters: { ...eventParameters, hasAuthorizationId: fc.boolean() },
    run(step, parameters) {
      const { member } = step;
      const disputedPurchases = member.purchases.filter(({ disputeStatus }) => disputeStatus);
      const target =
        pickRecent(disputedPurchases, parameters.index) ?? pickPurchase(step, parameters);
      const amountCents = resolveAmount(parameters.amount, target.capturedCents);
      const matches = model.listDisputedMatches(member, target.merchant, amountCents);

      // The server may choose any of several equal matches, so the model could not follow it.
      if (parameters.hasAuthorizationId || matches.length > 1) {
        model.applyRefund(target, amountCents);
        return sendEvent(step, target, { type: 'refund', amountCents });
      }
      const [match] = matches;
      if (match) model.applyRefund(match, amountCents);
      else member.receivedCents += amountCents;
      return sendEvent(step, match ?? target, {
        type: 'refund',
        amountCents,
        authorizationId: null,
      });
    },
  },

  setCardLock: {
    weight: 2,
    parameters: { locked: fc.constantFrom(false, false, true) },
    async run(step, { locked }) {
      await setCardLocked(step.server, step.member, locked);
      step.member.isCardLocked = locked;
    },
  },
};
