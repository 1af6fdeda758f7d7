import { randomUUID } from 'node:crypto';
import { createActiveCard } from '@/tests/fixtures/cards';
import { submitETransfer } from '@/tests/fixtures/transfers';
import { creditWallet } from '@/tests/fixtures/wallets';

/** One function per webhook, which creates what an event needs and returns a valid event. */
export const prepareEventByWebhook = {
  async handleCardIssuerEvent({ server, owner }) {
    owner.card ??= await createActiveCard(server, owner);
    return {
      type: 'capture',
      issuerCardRef: owner.card.issuerCardRef,
      authorizationId: randomUUID(),
      amountCents: 2_000,
      merchant: { id: 'cafe', name: 'Café Boréal', mcc: '5814' },
    };
  },
  async handleETransferEvent({ server, owner }) {
    await creditWallet(server, owner, 2_000);
    const { transferId } = await submitETransfer(server, owner, { amountCents: 2_000 });
    return { transferId, status: 'failed', reason: 'recipient_declined' };
  },
};
