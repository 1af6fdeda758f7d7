import { employers } from '@/domain/employers/employer';
import { createTestMember } from '@/tests/fixtures/members';
import {
  createTestWorker,
  recordShift,
  removeWallet,
  runPayday,
  submitMemberNetPay,
  takeAdvance,
} from '@/tests/fixtures/pay';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import { updateEmployerSettings } from '../employers/updateEmployerSettings';
import { closeOpenPeriod } from './settlementSteps';

let server;
let employer;
let member;
let colleague;

beforeEach(async () => {
  server = createTestServer();
  member = await createTestWorker(server);
  employer = member.employer;
  colleague = await createTestMember(server, { employer });
  await recordShift(server, member, { grossCents: 20_000 });
  await recordShift(server, colleague, { grossCents: 7_000 });
});

function getBalances() {
  return Promise.all([getBalanceCents(server, member), getBalanceCents(server, colleague)]);
}

function expectRefusal(errorCode, payPeriodStart) {
  return expect(runPayday(server, employer, payPeriodStart)).rejects.toMatchObject({ errorCode });
}

test('returns the count and total of what it paid', async () => {
  expect(await runPayday(server, employer)).toEqual({
    settledCount: 2,
    creditedCents: 27_000,
    nextPayday: '2027-01-29',
  });
});

test.each([
  ['weekly', '2026-10-26', { openPeriodStart: '2026-11-02', nextPayday: '2026-11-13' }],
  ['biweekly', '2026-12-28', { openPeriodStart: '2027-01-11', nextPayday: '2027-01-29' }],
  ['semimonthly', '2027-02-16', { openPeriodStart: '2027-03-01', nextPayday: '2027-03-20' }],
])('opens the %s period that follows %s', async (payFrequency, openPeriodStart, expected) => {
  server.clock.setTime('2027-02-20T17:00:00Z');
  const worker = await createTestWorker(server, { payFrequency, openPeriodStart });

  await runPayday(server, worker.employer);

  expect(await server.database.getDocument(employers, worker.employerId)).toMatchObject(expected);
});

test("does not pay another employer's workers", async () => {
  const otherWorker = await createTestWorker(server);

  await runPayday(server, otherWorker.employer);

  expect(await getBalances()).toEqual([0, 0]);
});

test('changes nothing when it is repeated', async () => {
  await runPayday(server, employer);

  expect(await runPayday(server, employer)).toEqual({
    settledCount: 0,
    creditedCents: 0,
    nextPayday: '2027-01-29',
  });
});

test('pays once when two runs overlap', async () => {
  await Promise.allSettled([runPayday(server, employer), runPayday(server, employer)]);
  await runPayday(server, employer);

  expect(await getBalances()).toEqual([20_000, 7_000]);
});

test('does not reopen a period when a delayed run closes an earlier one', async () => {
  server.clock.setTime('2027-01-12T17:00:00Z');
  await runPayday(server, employer, '2026-12-28');
  await runPayday(server, employer, '2027-01-11');

  expect((await closeOpenPeriod(server, employer)).openPeriodStart).toBe('2027-01-25');
});

test('refuses an advance once the period is closed, before the member is settled', async () => {
  await closeOpenPeriod(server, employer);

  await expect(
    takeAdvance(server, member, 4_000, { payPeriodStart: '2026-12-28' }),
  ).rejects.toMatchObject({ errorCode: 'pay_period_changed' });
});

test('reports a failed member, and pays only that member when it is repeated', async () => {
  const restoreWallet = await removeWallet(server, member);
  await expectRefusal('unavailable');
  await restoreWallet();

  expect(await runPayday(server, employer)).toMatchObject({
    settledCount: 1,
    creditedCents: 20_000,
  });
});

test('refuses a date on which no period starts', () =>
  expectRefusal('pay_period_invalid', '2026-12-27'));

test('refuses the open period before it starts', async () => {
  await runPayday(server, employer);

  await expectRefusal('pay_period_not_started', '2027-01-11');
});

test('refuses a period while an earlier one is open', async () => {
  server.clock.setTime('2027-01-12T17:00:00Z');

  await expectRefusal('pay_period_invalid', '2027-01-11');
});

describe('when the employer requires net pay and one figure is missing', () => {
  beforeEach(async () => {
    await updateEmployerSettings(server, employer.admin, { requiresNetPay: true });
    await submitMemberNetPay(server, member, 17_000);
  });

  test('pays nobody', async () => {
    await expectRefusal('net_pay_missing');

    expect(await getBalances()).toEqual([0, 0]);
  });

  test('logs an error', async () => {
    await expectRefusal('net_pay_missing');

    expect(server.logger.error.mock.calls).toMatchObject([
      [expect.stringContaining(employer.id), { errorCode: 'net_pay_missing' }],
    ]);
  });

  test('settles once the figure is in', async () => {
    await submitMemberNetPay(server, colleague, 6_000);

    await runPayday(server, employer);

    expect(await getBalances()).toEqual([17_000, 6_000]);
  });

  test('does not pay gross for a period that is already closed', async () => {
    await closeOpenPeriod(server, { ...employer, requiresNetPay: false });
    await expectRefusal('net_pay_missing');
    await submitMemberNetPay(server, colleague, 6_000);

    await runPayday(server, employer);

    expect(await getBalances()).toEqual([17_000, 6_000]);
  });
});
