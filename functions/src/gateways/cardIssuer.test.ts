import { startProviderServer } from '@/tests/fixtures/providerServer';
import { createHttpCardIssuerGateway } from './cardIssuer';

const order = {
  cardId: 'card-1',
  memberId: 'member-1',
  employerId: 'employer-1',
  cardholderName: 'Maya Tremblay',
};
const issuedCard = { issuerCardRef: 'ref-1', last4: '4821', activationCode: 'A1B2C3D4E5F6G7H8' };

test('sends the card ID as the message ID, so that a repeated order is idempotent', async () => {
  const { endpoint, requests } = await startProviderServer({ body: issuedCard });

  await createHttpCardIssuerGateway(endpoint).orderCard(order);

  expect(requests).toEqual([{ messageId: 'card-1', type: 'card.order', data: order }]);
});

test('returns the issued card with its activation code normalized', async () => {
  const body = { ...issuedCard, activationCode: 'a1b2-c3d4-e5f6-g7h8' };
  const { endpoint } = await startProviderServer({ body });

  expect(await createHttpCardIssuerGateway(endpoint).orderCard(order)).toEqual(issuedCard);
});

test('throws for a response with a malformed activation code', async () => {
  const { endpoint } = await startProviderServer({ body: { ...issuedCard, activationCode: 'A1' } });

  await expect(createHttpCardIssuerGateway(endpoint).orderCard(order)).rejects.toThrow(
    'activationCode',
  );
});
