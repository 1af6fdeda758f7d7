import { randomUUID } from 'node:crypto';
import {
  createActiveCard,
  createInactiveCard,
  getCard,
  issueCard,
  reportCardLost,
  submitActivationCode,
} from '@/tests/fixtures/cards';
import { createTestMember } from '@/tests/fixtures/members';
import { supportAgent } from '@/tests/fixtures/support';
import { createTestServer } from '@/tests/fixtures/testServer';
import { closeAccount } from '../auth/closeAccount';
import { reissueCard } from './reissueCard';

let server;
let member;

beforeEach(async () => {
  server = createTestServer();
  member = await createTestMember(server);
});

function requestReissue(memberId = member.id) {
  return reissueCard(server, supportAgent, { memberId });
}

test('invalidates the card that never arrived', async () => {
  const card = await createInactiveCard(server, member);

  await requestReissue();

  expect(await getCard(server, card)).toMatchObject({ status: 'replaced' });
  await expect(submitActivationCode(server, member, card.activationCode)).rejects.toMatchObject({
    errorCode: 'activation_code_invalid',
  });
});

test('reissues the replacement of a lost card', async () => {
  const lostCard = await createActiveCard(server, member);
  await reportCardLost(server, member);

  const { replacementCardId } = await requestReissue();
  const reissuedCard = await issueCard(server, member, replacementCardId);
  await submitActivationCode(server, member, reissuedCard.activationCode);

  expect(await getCard(server, lostCard)).toMatchObject({ status: 'replaced' });
});

test('refuses a member whose card is active', async () => {
  await createActiveCard(server, member);

  await expect(requestReissue()).rejects.toMatchObject({ errorCode: 'card_state_invalid' });
});

test('refuses a closed account', async () => {
  await createInactiveCard(server, member);
  await closeAccount(server, member.caller);

  await expect(requestReissue()).rejects.toMatchObject({ errorCode: 'member_inactive' });
});

test('refuses an unknown member', async () => {
  await expect(requestReissue(randomUUID())).rejects.toMatchObject({
    errorCode: 'member_not_found',
  });
});
