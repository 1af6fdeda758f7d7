import fc from 'fast-check';
import { documentTriggers } from '@/functions/src/areas';
import { listDocuments } from '@/functions/src/database/paging';
import { outbox } from '@/functions/src/outbox/outboxMessage';
import { getToday } from '@/tests/fixtures/employers';
import {
  requestETransferCancellation,
  sendETransferEvent,
  sendToMember,
  submitETransfer,
} from '@/tests/fixtures/transfers';
import { getRemainingLimit, ProviderTimeoutError } from './eTransferModel';
import {
  createAmountArbitrary,
  pickRecent,
  resolveAmount,
  sendKeyedRequest,
  sendRequest,
} from './requests';
import { getExpectedWallet } from './walletModel';

function ignoreProviderTimeout(error) {
  if (!(error instanceof ProviderTimeoutError)) throw error;
}

export const transferOperations = {
  sendToMember: {
    weight: 4,
    parameters: { amount: createAmountArbitrary(20_000) },
    async run(step, { amount }) {
      const { member: sender, members } = step;
      const recipient = members.find((member) => member !== sender);
      const { balanceCents } = getExpectedWallet(sender);
      const amountCents = resolveAmount(amount, balanceCents);

      const { outcome } = await sendKeyedRequest(step, (server, idempotencyKey) =>
        sendToMember(server, sender, recipient, { idempotencyKey, amountCents }),
      );

      expect(outcome).toBe(amountCents > balanceCents ? 'insufficient_funds' : 'ok');
      if (outcome !== 'ok') return;
      sender.receivedCents -= amountCents;
      recipient.receivedCents += amountCents;
    },
  },

  submitETransfer: {
    weight: 9,
    parameters: { amount: createAmountArbitrary(300_000) },
    async run(step, { amount }) {
      const { member, provider } = step;
      const date = getToday(step.server);
      const { balanceCents } = getExpectedWallet(member);
      const { limitCents, errorCode } = getRemainingLimit(member, date);
      const amountCents = resolveAmount(amount, Math.min(limitCents, balanceCents));

      const { outcome, response } = await sendKeyedRequest(step, (server, idempotencyKey) =>
        submitETransfer(server, member, { idempotencyKey, amountCents }),
      );

      const fundsOutcome = amountCents > balanceCents ? 'insufficient_funds' : 'ok';
      expect(outcome).toBe(amountCents > limitCents ? errorCode : fundsOutcome);
      if (outcome !== 'ok') return;
      const transfer = { id: response.transferId, amountCents, date };
      member.eTransfers.push(transfer);
      provider.transferById.set(transfer.id, transfer);
    },
  },

  cancelETransfer: {
    weight: 2,
    parameters: { index: fc.nat() },
    async run(step, { index }) {
      const transfer = pickRecent(step.member.eTransfers, index);
      if (!transfer) return;

      const { outcome } = await sendRequest(step, (server) =>
        requestETransferCancellation(server, step.member, transfer.id),
      );

      const isFinal = ['completed', 'failed', 'cancelled'].includes(transfer.reportedStatus);
      expect(outcome).toBe(isFinal ? 'transfer_final' : 'ok');
    },
  },

  deliverOutboxMessage: {
    weight: 8,
    parameters: {
      index: fc.nat(),
      behavior: fc.constantFrom('accept', 'accept', 'reject', 'loseRequest', 'loseResponse'),
    },
    async run(step, { index, behavior }) {
      const query = step.server.database.getCollection(outbox).orderBy('createdAt');
      const transferIds = [...step.provider.transferById.keys()];
      const messages = await listDocuments(query);
      // Message IDs are random, so only the order of the transfers repeats from the seed.
      const orderedMessages = transferIds.flatMap((transferId) =>
        messages.filter(({ payload }) => payload.transferId === transferId),
      );
      const message = pickRecent(orderedMessages, index);
      if (!message) return;

      step.provider.behavior = behavior;
      await sendRequest(step, (server) =>
        documentTriggers.deliverOutboxMessage.run(server, message.id).catch(ignoreProviderTimeout),
      );
    },
  },

  sendProviderEvent: {
    weight: 3,
    parameters: {
      index: fc.nat(),
      nextStatus: fc.constantFrom('sent', 'completed', 'failed', 'cancelled'),
    },
    async run(step, { index, nextStatus }) {
      const knownTransfers = step.member.eTransfers.filter(({ providerStatus }) => providerStatus);
      const transfer = pickRecent(knownTransfers, index);
      if (!transfer) return;
      if (transfer.providerStatus === 'sent') transfer.providerStatus = nextStatus;
      // A `sent` event for a final transfer is one that was delayed.
      const status = nextStatus === 'sent' ? 'sent' : transfer.providerStatus;

      const { outcome } = await sendKeyedRequest(step, (server, eventId) =>
        sendETransferEvent(server, { transferId: transfer.id, status }, eventId),
      );

      expect(outcome).toBe('ok');
      if (status !== 'sent') transfer.reportedStatus = status;
    },
  },
};
