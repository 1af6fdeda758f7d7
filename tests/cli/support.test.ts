import { getCard, createInactiveCard } from '@/tests/fixtures/cards';
import { disputePurchase } from '@/tests/fixtures/disputes';
import { createTestMember } from '@/tests/fixtures/members';
import { createCardholder, createPostedPurchase } from '@/tests/fixtures/purchases';
import { createTestStaff } from '@/tests/fixtures/staff';
import { sendMemberMessage } from '@/tests/fixtures/support';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import { createInProcessClient, runAdminCommand } from './runAdminCommand';

let server, client;

beforeEach(async () => {
  server = createTestServer();
  client = createInProcessClient(server, await createTestStaff(server, { role: 'support' }));
});

async function createThread(body) {
  const member = await createTestMember(server);
  await sendMemberMessage(server, member, body);
  return member;
}

/** The member has $100, spends $40 and disputes it. */
async function createDispute() {
  const member = await createCardholder(server, { balanceCents: 10_000 });
  const purchase = await createPostedPurchase(server, member.card, 4_000);
  await disputePurchase(server, member, purchase);
  return { member, purchase };
}

test('lists a thread that waits for a reply', async () => {
  const member = await createThread('Where is my card?');

  const { stdout } = await runAdminCommand(client, ['list-threads']);

  expect(stdout).toContain(`${member.id} │ "Where is my card?"`);
});

test('shows a reply after the member’s message', async () => {
  const member = await createThread('Where is my card?');
  server.clock.advanceBy({ minutes: 1 });
  await runAdminCommand(client, ['reply', member.id, 'It is in the mail.']);

  const { stdout } = await runAdminCommand(client, ['read-thread', member.id]);

  expect(stdout).toMatch(
    /Member\n {2}> Where is my card\?\n\n.* Support\n {2}> It is in the mail\.$/,
  );
});

test('prints no control character from a member’s message', async () => {
  const member = await createThread('a\u001B[2Jb\u009Bc\rd\u202Ee\nSupport');

  const { stdout } = await runAdminCommand(client, ['read-thread', member.id]);

  expect(stdout).toContain('  > a\uFFFD[2Jb\uFFFDc\uFFFDd\uFFFDe\n  > Support');
});

test('replaces a card that never arrived', async () => {
  const member = await createTestMember(server);
  const card = await createInactiveCard(server, member);

  await runAdminCommand(client, ['reissue-card', member.id, '--yes']);

  expect(await getCard(server, card)).toMatchObject({ status: 'replaced' });
});

test('lists an open dispute', async () => {
  const { purchase } = await createDispute();

  const { stdout } = await runAdminCommand(client, ['list-disputes']);

  expect(stdout).toContain(`Dispute ${purchase.id}`);
});

test('warns of an unlinked refund before an approval', async () => {
  const member = await createCardholder(server);
  const purchase = await createPostedPurchase(server, member.card, 4_000);
  await purchase.refund(1_500, { authorizationId: null });
  await disputePurchase(server, member, purchase);

  const { stdout } = await runAdminCommand(client, ['approve-dispute', purchase.id]);

  expect(stdout).toContain('Check first: this merchant has since refunded $15.00');
});

test('credits the amount of an approved dispute', async () => {
  const { member, purchase } = await createDispute();

  await runAdminCommand(client, ['approve-dispute', purchase.id, '--amount', '12.50', '--yes']);

  expect(await getBalanceCents(server, member)).toBe(7_250);
});

test('credits nothing with no terminal and no --yes', async () => {
  const { member, purchase } = await createDispute();

  const { stderr } = await runAdminCommand(client, ['approve-dispute', purchase.id]);

  expect(stderr).toContain('Add --yes');
  expect(await getBalanceCents(server, member)).toBe(6_000);
});

test('declines a dispute', async () => {
  const { purchase } = await createDispute();

  await runAdminCommand(client, [
    'decline-dispute',
    purchase.id,
    '--reason',
    'Your PIN was used.',
    '--yes',
  ]);

  expect(await purchase.getRow()).toMatchObject({ disputeStatus: 'declined' });
});
