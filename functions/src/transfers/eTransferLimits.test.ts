import { randomUUID } from 'node:crypto';
import { eTransferUsage } from '@/domain/transfers/limits';
import { createTestEmployer } from '@/tests/fixtures/employers';
import { createTestMember } from '@/tests/fixtures/members';
import { createTestServer } from '@/tests/fixtures/testServer';
import { sendETransferEvent, submitETransfer } from '@/tests/fixtures/transfers';

let server;
let member;

beforeEach(async () => {
  server = createTestServer();
  const employer = await createTestEmployer(server, { timeZone: 'America/Regina' });
  member = await createTestMember(server, { employer, balanceCents: 2_000_000 });
});

/** Submits an e-Transfer at `localTime` in Regina, which is UTC-6 all year. */
function submitAt(localTime, amountCents, fields) {
  server.clock.setTime(`${localTime}:00-06:00`);
  return submitETransfer(server, member, { amountCents, ...fields });
}

async function submitDailyLimitOnThreeDays() {
  await submitAt('2027-01-08T12:00', 300_000);
  await submitAt('2027-01-09T12:00', 300_000);
  await submitAt('2027-01-10T12:00', 300_000);
}

test('refuses $200 after $2,900 on the same day', async () => {
  await submitAt('2027-01-08T12:00', 290_000);

  await expect(submitAt('2027-01-08T23:59', 20_000)).rejects.toMatchObject({
    errorCode: 'daily_limit_exceeded',
    details: { availableCents: 10_000 },
  });
});

test('allows exactly the daily limit', async () => {
  await submitAt('2027-01-08T12:00', 290_000);

  expect(await submitAt('2027-01-08T13:00', 10_000)).toMatchObject({ balanceCents: 1_700_000 });
});

test('renews the daily limit at midnight in the time zone of the employer', async () => {
  await submitAt('2027-01-08T23:59', 300_000);

  expect(await submitAt('2027-01-09T00:00', 300_000)).toMatchObject({ balanceCents: 1_400_000 });
});

test('refuses one cent more than $10,000 in a month', async () => {
  await submitDailyLimitOnThreeDays();

  await expect(submitAt('2027-01-31T23:59', 100_001)).rejects.toMatchObject({
    errorCode: 'monthly_limit_exceeded',
    details: { availableCents: 100_000 },
  });
});

test('renews the monthly limit on the first of the month', async () => {
  await submitDailyLimitOnThreeDays();

  expect(await submitAt('2027-02-01T00:00', 300_000)).toMatchObject({ balanceCents: 800_000 });
});

test('answers a replay of the request that reached the limit', async () => {
  const idempotencyKey = randomUUID();
  const { transferId } = await submitAt('2027-01-08T12:00', 300_000, { idempotencyKey });

  expect(await submitAt('2027-01-08T12:01', 300_000, { idempotencyKey })).toEqual({
    transferId,
    balanceCents: 1_700_000,
  });
});

test.each([
  ['the day and the month', '2027-01-08T13:00'],
  ['the month but not a later day', '2027-01-09T12:00'],
  ['nothing in a later month', '2027-02-01T12:00'],
])('a refund frees %s', async (_description, laterTime) => {
  const { transferId } = await submitAt('2027-01-08T12:00', 100_000);
  await submitAt(laterTime, 5_000);

  await sendETransferEvent(server, { transferId, status: 'failed' });

  expect(await server.database.getDocument(eTransferUsage, member.id)).toMatchObject({
    dayCents: 5_000,
    monthCents: 5_000,
  });
});

test('a completed transfer still counts against the limit', async () => {
  const { transferId } = await submitAt('2027-01-08T12:00', 300_000);
  await sendETransferEvent(server, { transferId, status: 'completed' });

  await expect(submitAt('2027-01-08T13:00', 1)).rejects.toMatchObject({
    errorCode: 'daily_limit_exceeded',
  });
});
