import { z } from 'zod/v3';
import { activationCodeSchema } from '@/domain/card/activationCode';
import { externalIdSchema } from '@/domain/text';
import { postSignedRequest, type ProviderEndpoint } from './signedHttpClient';

interface CardOrder {
  cardId: string;
  memberId: string;
  /** The card ships to this employer. */
  employerId: string;
  cardholderName: string;
}

const issuedCardSchema = z.object({
  issuerCardRef: externalIdSchema,
  last4: z.string().regex(/^\d{4}$/),
  /** Printed on the card as text and as a QR code. */
  activationCode: activationCodeSchema,
});
export type IssuedCard = z.infer<typeof issuedCardSchema>;

export interface CardIssuerGateway {
  /** Idempotent by `cardId`: a repeated order returns the same card. */
  orderCard(order: CardOrder): Promise<IssuedCard>;
}

export function createHttpCardIssuerGateway(endpoint: ProviderEndpoint): CardIssuerGateway {
  return {
    async orderCard(order) {
      const responseBody = await postSignedRequest(endpoint, {
        messageId: order.cardId,
        type: 'card.order',
        data: order,
      });
      return issuedCardSchema.parse(JSON.parse(responseBody));
    },
  };
}
