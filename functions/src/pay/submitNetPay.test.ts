import { setMemberStatus } from '@/tests/fixtures/members';
import {
  createTestWorker,
  findPayPeriod,
  recordShift,
  runPayday,
  submitMemberNetPay,
} from '@/tests/fixtures/pay';
import { createTestServer } from '@/tests/fixtures/testServer';

let server;
let member;

beforeEach(async () => {
  server = createTestServer();
  member = await createTestWorker(server);
});

test('reports a first figure as created', async () => {
  expect((await submitMemberNetPay(server, member, 17_000)).outcome).toBe('created');
});

test.each([
  [17_000, 'unchanged'],
  [16_500, 'corrected'],
])('after 17000 cents, reports %i cents as %s', async (netPayCents, expectedOutcome) => {
  await submitMemberNetPay(server, member, 17_000);

  expect((await submitMemberNetPay(server, member, netPayCents)).outcome).toBe(expectedOutcome);
});

test('keeps the gross beside the net pay', async () => {
  await recordShift(server, member, { grossCents: 20_000 });

  await submitMemberNetPay(server, member, 17_000);

  expect(await findPayPeriod(server, member)).toMatchObject({
    approvedGrossCents: 20_000,
    netPayCents: 17_000,
  });
});

test.each([
  ['2026-12-29', 'pay_period_invalid'],
  ['2027-01-11', 'pay_period_not_started'],
])('refuses payPeriodStart %s with %s', async (payPeriodStart, errorCode) => {
  await expect(submitMemberNetPay(server, member, 100, payPeriodStart)).rejects.toMatchObject({
    errorCode,
  });
});

test("refuses another employer's worker", async () => {
  const { contact } = await createTestWorker(server);

  await expect(submitMemberNetPay(server, { ...member, contact }, 100)).rejects.toMatchObject({
    errorCode: 'member_not_found',
  });
});

test.each([
  ['who was paid', () => recordShift(server, member)],
  ['who had no wages', () => {}],
])('after payday, refuses a figure for a worker %s', async (_name, addWages) => {
  await addWages();
  await runPayday(server, member.employer);

  await expect(submitMemberNetPay(server, member, 100)).rejects.toMatchObject({
    errorCode: 'pay_period_settled',
  });
});

test('after payday, accepts the figure that was paid', async () => {
  await submitMemberNetPay(server, member, 17_000);
  await runPayday(server, member.employer);

  expect((await submitMemberNetPay(server, member, 17_000)).outcome).toBe('unchanged');
});

test('refuses a closed account', async () => {
  await setMemberStatus(server, member, 'closed');

  await expect(submitMemberNetPay(server, member, 17_000)).rejects.toMatchObject({
    errorCode: 'member_inactive',
  });
});
