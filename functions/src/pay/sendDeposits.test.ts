import { employerDeposits } from '@/domain/pay/employerDeposit';
import { transactions } from '@/domain/transactions/transaction';
import { createTestMember, setMemberStatus } from '@/tests/fixtures/members';
import {
  endAgreement,
  listNotificationEvents,
  offboardWorker,
  sendDeposit,
} from '@/tests/fixtures/pay';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';

let server;
let member;

beforeEach(async () => {
  server = createTestServer();
  member = await createTestMember(server);
});

function sendTip(fields) {
  return sendDeposit(server, member, { externalId: 'tips/1', amountCents: 3_500, ...fields });
}

test.each(['tip', 'bonus', 'commission'])('posts a %s at once', async (kind) => {
  const { depositId } = await sendTip({ kind });

  expect(await server.database.getDocument(transactions, depositId)).toMatchObject({
    type: 'deposit',
    depositKind: kind,
    status: 'posted',
    amountCents: 3_500,
    counterpartyName: 'Harbour & Pine',
  });
});

test('lists the deposit under the current period', async () => {
  server.clock.setTime('2027-01-11T17:00:00Z');

  const { depositId } = await sendTip();

  const deposit = await server.database.getDocument(employerDeposits, depositId);
  expect(deposit.payPeriodStart).toBe('2027-01-11');
});

test('notifies the member', async () => {
  const { depositId } = await sendTip();

  expect(await listNotificationEvents(server, member, 'deposit')).toMatchObject([
    { depositKind: 'tip', amountCents: 3_500, transactionId: depositId },
  ]);
});

test('pays a repeated row once', async () => {
  await sendTip();

  expect((await sendTip()).outcome).toBe('unchanged');
  expect(await getBalanceCents(server, member)).toBe(3_500);
});

test.each([{ amountCents: 3_501 }, { kind: 'bonus' }, { contact: 'colleague@example.com' }])(
  'refuses a deposit changed to %j',
  async (fields) => {
    await createTestMember(server, { employer: member.employer, contact: 'colleague@example.com' });
    await sendTip();

    await expect(sendTip(fields)).rejects.toMatchObject({ errorCode: 'external_id_conflict' });
  },
);

test("refuses another employer's worker", async () => {
  const { contact } = await createTestMember(server);

  await expect(sendTip({ contact })).rejects.toMatchObject({ errorCode: 'member_not_found' });
});

test('refuses a new deposit after the agreement ends', async () => {
  await endAgreement(server, member.employer);

  await expect(sendTip()).rejects.toMatchObject({ errorCode: 'agreement_inactive' });
});

test('confirms a paid deposit after the agreement ends', async () => {
  await sendTip();
  await endAgreement(server, member.employer);

  expect((await sendTip()).outcome).toBe('unchanged');
});

test('pays the last tips of an offboarded member', async () => {
  await offboardWorker(server, member);

  expect((await sendTip()).outcome).toBe('created');
});

test('refuses a closed account', async () => {
  await setMemberStatus(server, member, 'closed');

  await expect(sendTip()).rejects.toMatchObject({ errorCode: 'member_inactive' });
});
