import { createTestMember } from '@/tests/fixtures/members';
import {
  createTestWorker,
  findPayPeriod,
  recordShift,
  removeWallet,
  submitMemberNetPay,
  takeAdvance,
} from '@/tests/fixtures/pay';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import { settleDuePayPeriods } from './settleDuePayPeriods';
import { closeOpenPeriod } from './settlementSteps';

const FIRST_PAYDAY_TIME = '2027-01-15T05:00:00Z';
const SECOND_PAYDAY_TIME = '2027-01-29T05:00:00Z';

let server;
let member;

beforeEach(async () => {
  server = createTestServer();
  member = await createTestWorker(server);
  await recordShift(server, member, { grossCents: 20_000 });
});

function runJobAt(time) {
  server.clock.setTime(time);
  return settleDuePayPeriods(server);
}

/** Leaves $30 uncovered in the first period, and wages of $200 in the second. */
async function addCarryover() {
  await takeAdvance(server, member, 10_000);
  await submitMemberNetPay(server, member, 7_000);
  server.clock.setTime('2027-01-12T17:00:00Z');
  await recordShift(server, member, { grossCents: 20_000 });
}

test.each([
  ['2027-01-15T04:59:59Z', 0],
  [FIRST_PAYDAY_TIME, 20_000],
])(
  "waits for payday in the employer's time zone: at %s it pays %i",
  async (time, expectedCents) => {
    await runJobAt(time);

    expect(await getBalanceCents(server, member)).toBe(expectedCents);
  },
);

test('resumes an early settlement that stopped after closing the period', async () => {
  await closeOpenPeriod(server, member.employer);

  await settleDuePayPeriods(server);

  expect(await getBalanceCents(server, member)).toBe(20_000);
});

test('pays a failed member on the next run', async () => {
  const restoreWallet = await removeWallet(server, member);
  await runJobAt(FIRST_PAYDAY_TIME);
  await restoreWallet();

  await settleDuePayPeriods(server);

  expect(await getBalanceCents(server, member)).toBe(20_000);
});

test('pays colleagues on later paydays while one member keeps failing', async () => {
  const colleague = await createTestMember(server, { employer: member.employer });
  const restoreWallet = await removeWallet(server, member);
  await runJobAt(FIRST_PAYDAY_TIME);
  await recordShift(server, colleague, { grossCents: 7_000 });

  await runJobAt(SECOND_PAYDAY_TIME);
  await restoreWallet();

  expect(await getBalanceCents(server, colleague)).toBe(7_000);
});

test('settles several overdue periods in order', async () => {
  await addCarryover();

  await runJobAt(SECOND_PAYDAY_TIME);

  expect(await findPayPeriod(server, member, '2027-01-11')).toMatchObject({
    carriedInCents: 3_000,
    creditedCents: 17_000,
  });
});

test('carries over into the open period when the next one closed during a failure', async () => {
  await addCarryover();
  const restoreWallet = await removeWallet(server, member);
  await runJobAt(SECOND_PAYDAY_TIME);
  await restoreWallet();

  await settleDuePayPeriods(server);

  expect((await findPayPeriod(server, member, '2027-01-25')).carriedInCents).toBe(3_000);
});

test('settles the other employers while one lacks net pay', async () => {
  await recordShift(server, await createTestWorker(server, { requiresNetPay: true }));

  expect(await runJobAt(FIRST_PAYDAY_TIME)).toEqual({ processedCount: 1, failedCount: 1 });
  expect(await getBalanceCents(server, member)).toBe(20_000);
});
