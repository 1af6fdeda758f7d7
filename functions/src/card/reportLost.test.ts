import { randomUUID } from 'node:crypto';
import { cards } from '@/domain/card/card';
import { members } from '@/domain/members/member';
import { createActiveCard, getCard, reportCardLost, setCardLocked } from '@/tests/fixtures/cards';
import { listMemberDocuments } from '@/tests/fixtures/documents';
import { createTestMember } from '@/tests/fixtures/members';
import { createTestServer, deliverOutbox } from '@/tests/fixtures/testServer';
import { reportLost } from './reportLost';

const issuedCard = { issuerCardRef: 'card/2', last4: '4821', activationCode: 'A1B2C3D4E5F6G7H8' };

async function createMemberWithActiveCard(gateways) {
  const server = createTestServer(gateways);
  const member = await createTestMember(server);
  return { server, member, card: await createActiveCard(server, member) };
}

test.each([false, true])('marks the card as lost when locked is %s', async (locked) => {
  const { server, member, card } = await createMemberWithActiveCard();
  await setCardLocked(server, member, locked);

  await reportCardLost(server, member);

  expect(await getCard(server, card)).toMatchObject({ status: 'lost' });
});

test('keeps the lost card current while the replacement is pending', async () => {
  const { server, member, card } = await createMemberWithActiveCard();

  const replacement = await reportCardLost(server, member);

  expect(await server.database.getDocument(members, member.id)).toMatchObject({
    currentCardId: card.id,
    pendingCardId: replacement.id,
  });
});

test('retries the replacement order after the issuer fails', async () => {
  const orderCard = jest
    .fn()
    .mockRejectedValueOnce(new Error('Timeout'))
    .mockResolvedValue(issuedCard);
  const { server, member } = await createMemberWithActiveCard({ cardIssuer: { orderCard } });
  await reportLost(server, member.caller, { idempotencyKey: randomUUID() });
  await deliverOutbox(server);

  server.clock.advanceBy({ minutes: 1 });
  await deliverOutbox(server);

  expect(await listMemberDocuments(server, cards, member, { status: 'inactive' })).toMatchObject([
    { issuerCardRef: 'card/2', last4: '4821' },
  ]);
});

test('orders one replacement for a repeated request', async () => {
  const { server, member } = await createMemberWithActiveCard();
  const request = { idempotencyKey: randomUUID() };

  await reportLost(server, member.caller, request);
  await reportLost(server, member.caller, request);

  expect(await listMemberDocuments(server, cards, member, { status: 'inactive' })).toHaveLength(1);
});

test('refuses a card that is already lost', async () => {
  const { server, member } = await createMemberWithActiveCard();
  await reportCardLost(server, member);

  await expect(reportCardLost(server, member)).rejects.toMatchObject({
    errorCode: 'card_state_invalid',
  });
});
