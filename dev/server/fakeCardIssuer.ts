import { createHash } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import qrCode from 'qrcode-terminal';
import type { CardIssuerGateway, IssuedCard } from '@/functions/src/gateways/cardIssuer';
import type { Print } from './terminal';

/** Derives the card from its ID, so that a repeated order returns the same card. */
export function deriveCard(cardId: string): IssuedCard {
  const digest = createHash('sha256').update(cardId).digest();
  return {
    issuerCardRef: `card_${digest.toString('hex', 0, 8)}`,
    activationCode: digest.toString('hex', 8, 16).toUpperCase(),
    last4: String(digest.readUInt16BE(16) % 10_000).padStart(4, '0'),
  };
}

/** Prints the activation code and QR code of each ordered card, and records the card in `devCards`. */
export function createFakeCardIssuer(firestore: Firestore, print: Print): CardIssuerGateway {
  return {
    async orderCard({ cardId, memberId, cardholderName }) {
      const card = deriveCard(cardId);
      await firestore.doc(`devCards/${cardId}`).set({ memberId, ...card, createdAt: new Date() });
      qrCode.generate(card.activationCode, { small: true }, (image) => {
        print(`Card for ${cardholderName}, activation code ${card.activationCode}\n${image}`);
      });
      return card;
    },
  };
}
