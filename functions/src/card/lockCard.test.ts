import { randomUUID } from 'node:crypto';
import {
  createActiveCard,
  createInactiveCard,
  getCard,
  reportCardLost,
  setCardLocked,
} from '@/tests/fixtures/cards';
import { createTestMember } from '@/tests/fixtures/members';
import { createTestServer } from '@/tests/fixtures/testServer';
import { lockCard } from './lockCard';

let server;
let member;

beforeEach(async () => {
  server = createTestServer();
  member = await createTestMember(server);
});

test('locks an active card', async () => {
  const card = await createActiveCard(server, member);

  await setCardLocked(server, member, true);

  expect(await getCard(server, card)).toMatchObject({ status: 'locked' });
});

test('unlocks a locked card', async () => {
  await createActiveCard(server, member);
  await setCardLocked(server, member, true);

  expect(await setCardLocked(server, member, false)).toEqual({ status: 'active' });
});

test('keeps the card locked when an earlier unlock request is repeated', async () => {
  const card = await createActiveCard(server, member);
  const unlockRequest = { idempotencyKey: randomUUID(), locked: false };
  await lockCard(server, member.caller, unlockRequest);
  await setCardLocked(server, member, true);

  await lockCard(server, member.caller, unlockRequest);

  expect(await getCard(server, card)).toMatchObject({ status: 'locked' });
});

test('refuses to unlock an inactive card', async () => {
  await createInactiveCard(server, member);

  await expect(setCardLocked(server, member, false)).rejects.toMatchObject({
    errorCode: 'card_state_invalid',
  });
});

test('refuses to unlock a lost card', async () => {
  await createActiveCard(server, member);
  await reportCardLost(server, member);

  await expect(setCardLocked(server, member, false)).rejects.toMatchObject({
    errorCode: 'card_state_invalid',
  });
});
