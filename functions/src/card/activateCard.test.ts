import { randomUUID } from 'node:crypto';
import { cardContracts } from '@/domain/card/api';
import { members } from '@/domain/members/member';
import { WRONG_ACTIVATION_CODE } from '@/tests/fixtures/activation';
import {
  createActiveCard,
  createInactiveCard,
  getCard,
  reportCardLost,
  submitActivationCode,
} from '@/tests/fixtures/cards';
import { createTestMember } from '@/tests/fixtures/members';
import { createTestServer } from '@/tests/fixtures/testServer';
import { activateCard } from './activateCard';

async function createMemberWithInactiveCard() {
  const server = createTestServer();
  const member = await createTestMember(server);
  return { server, member, card: await createInactiveCard(server, member) };
}

async function submitWrongCodes(server, member, attemptCount) {
  const refusals = [];
  for (let index = 0; index < attemptCount; index += 1) {
    refusals.push(
      await submitActivationCode(server, member, WRONG_ACTIVATION_CODE).catch((error) => error),
    );
  }
  return refusals;
}

test('activates the pending card and makes it the current card', async () => {
  const { server, member, card } = await createMemberWithInactiveCard();

  await submitActivationCode(server, member, card.activationCode);

  expect(await getCard(server, card)).toMatchObject({ status: 'active' });
  expect(await server.database.getDocument(members, member.id)).toMatchObject({
    currentCardId: card.id,
    pendingCardId: null,
  });
});

test('accepts a code in lower case with spaces and hyphens', async () => {
  const { server, member, card } = await createMemberWithInactiveCard();
  const request = cardContracts.activateCard.request.parse({
    idempotencyKey: randomUUID(),
    activationCode: card.activationCode.toLowerCase().match(/.{4}/g).join(' - '),
  });

  expect(await activateCard(server, member.caller, request)).toEqual({ cardId: card.id });
});

test('answers a repeated request with the first response', async () => {
  const { server, member, card } = await createMemberWithInactiveCard();
  const request = { idempotencyKey: randomUUID(), activationCode: card.activationCode };
  await activateCard(server, member.caller, request);

  expect(await activateCard(server, member.caller, request)).toEqual({ cardId: card.id });
});

test("refuses another member's activation code", async () => {
  const { server, member } = await createMemberWithInactiveCard();
  const colleague = await createTestMember(server, { employer: member.employer });
  const colleagueCard = await createInactiveCard(server, colleague);

  await expect(
    submitActivationCode(server, member, colleagueCard.activationCode),
  ).rejects.toMatchObject({ errorCode: 'activation_code_invalid' });
  expect(await getCard(server, colleagueCard)).toMatchObject({ status: 'inactive' });
});

test('refuses a member who has no pending card', async () => {
  const { server, member, card } = await createMemberWithInactiveCard();
  await submitActivationCode(server, member, card.activationCode);

  await expect(submitActivationCode(server, member, card.activationCode)).rejects.toMatchObject({
    errorCode: 'activation_code_invalid',
    details: { reason: 'no_pending_card' },
  });
});

describe('lockout', () => {
  test('reports the remaining attempts, and the end of the lockout with the last', async () => {
    const { server, member } = await createMemberWithInactiveCard();

    const refusals = await submitWrongCodes(server, member, 5);

    expect(refusals.map(({ details }) => details)).toEqual([
      { attemptsRemaining: 4 },
      { attemptsRemaining: 3 },
      { attemptsRemaining: 2 },
      { attemptsRemaining: 1 },
      { attemptsRemaining: 0, retryAt: '2027-01-08T17:30:00.000Z' },
    ]);
  });

  test('refuses the right code for 30 minutes after five failures', async () => {
    const { server, member, card } = await createMemberWithInactiveCard();
    await submitWrongCodes(server, member, 5);

    server.clock.advanceBy({ minutes: 29, seconds: 59 });

    await expect(submitActivationCode(server, member, card.activationCode)).rejects.toMatchObject({
      errorCode: 'activation_locked',
      details: { retryAt: '2027-01-08T17:30:00.000Z' },
    });
  });

  test('allows five new attempts after 30 minutes', async () => {
    const { server, member, card } = await createMemberWithInactiveCard();
    await submitWrongCodes(server, member, 5);

    server.clock.advanceBy({ minutes: 30 });
    await submitWrongCodes(server, member, 4);
    await submitActivationCode(server, member, card.activationCode);

    expect(await getCard(server, card)).toMatchObject({ status: 'active' });
  });

  test('counts concurrent wrong codes', async () => {
    const { server, member, card } = await createMemberWithInactiveCard();

    await Promise.all([submitWrongCodes(server, member, 1), submitWrongCodes(server, member, 1)]);

    expect(await getCard(server, card)).toMatchObject({ failedActivationCount: 2 });
  });
});

describe('replacement', () => {
  async function createMemberWithLostCard() {
    const server = createTestServer();
    const member = await createTestMember(server);
    const lostCard = await createActiveCard(server, member);
    return { server, member, lostCard, replacement: await reportCardLost(server, member) };
  }

  test('marks the lost card as replaced', async () => {
    const { server, member, lostCard, replacement } = await createMemberWithLostCard();

    await submitActivationCode(server, member, replacement.activationCode);

    expect(await getCard(server, lostCard)).toMatchObject({ status: 'replaced' });
    expect(await getCard(server, replacement)).toMatchObject({ status: 'active' });
  });

  test('refuses the code of the lost card', async () => {
    const { server, member, lostCard } = await createMemberWithLostCard();

    await expect(
      submitActivationCode(server, member, lostCard.activationCode),
    ).rejects.toMatchObject({ errorCode: 'activation_code_invalid' });
  });
});
