import { advances } from '@/domain/pay/advance';
import {
  createTestWorker,
  endAgreement,
  offboardWorker,
  recordShift,
  runPayday,
  setPreferences,
  takeAdvance,
} from '@/tests/fixtures/pay';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';

let server;
let member;

beforeEach(async () => {
  server = createTestServer();
  member = await createTestWorker(server, { earlyAccessPct: 50 });
  await recordShift(server, member, { grossCents: 20_000 });
});

function expectAvailableCents(availableCents) {
  return expect(takeAdvance(server, member, availableCents + 1)).rejects.toMatchObject({
    errorCode: 'amount_exceeds_available',
    details: { availableCents },
  });
}

test.each([500, 10_000])('credits an advance of %i cents at once', async (amountCents) => {
  const response = await takeAdvance(server, member, amountCents);

  expect(response.balanceCents).toBe(amountCents);
  expect(await getBalanceCents(server, member)).toBe(amountCents);
});

test('stores the payday and the time of consent', async () => {
  const { advanceId } = await takeAdvance(server, member, 4_000);

  expect(await server.database.getDocument(advances, advanceId)).toMatchObject({
    status: 'settled_to_wallet',
    payPeriodStart: '2026-12-28',
    payday: '2027-01-15',
    consentedAt: new Date('2027-01-08T17:00:00Z'),
  });
});

test('subtracts earlier advances from the available amount', async () => {
  await takeAdvance(server, member, 4_000);

  await expectAvailableCents(6_000);
});

test('does not count an unapproved shift', async () => {
  await recordShift(server, member, { status: 'recorded' });

  await expectAvailableCents(10_000);
});

test('enforces the personal limit', async () => {
  await setPreferences(server, member, { personalLimitCents: 2_500 });

  await expectAvailableCents(2_500);
});

test('does not count the wages of a period that has ended', async () => {
  server.clock.setTime('2027-01-11T17:00:00Z');
  await recordShift(server, member, { grossCents: 3_000 });

  await expectAvailableCents(1_500);
});

test('names the later payday while the previous period is still unpaid', async () => {
  server.clock.setTime('2027-01-11T17:00:00Z');
  await recordShift(server, member);

  const { advanceId } = await takeAdvance(server, member, 500);

  expect((await server.database.getDocument(advances, advanceId)).payday).toBe('2027-01-29');
});

test("keeps the period current until midnight in the employer's time zone", async () => {
  server.clock.setTime('2027-01-11T04:59:59Z');

  const response = await takeAdvance(server, member, 500, { payPeriodStart: '2026-12-28' });

  expect(response.balanceCents).toBe(500);
});

test('refuses an amount below $5', async () => {
  await expect(takeAdvance(server, member, 499)).rejects.toMatchObject({
    errorCode: 'amount_below_minimum',
  });
});

test.each([
  ['pay_period_changed', 'the period ends', () => server.clock.setTime('2027-01-11T05:00:00Z')],
  ['pay_period_changed', 'an early payday', () => runPayday(server, member.employer)],
  ['agreement_inactive', 'the agreement ends', () => endAgreement(server, member.employer)],
  ['member_inactive', 'offboarding', () => offboardWorker(server, member)],
])('refuses with %s after %s', async (errorCode, _name, changeState) => {
  await changeState();

  await expect(
    takeAdvance(server, member, 500, { payPeriodStart: '2026-12-28' }),
  ).rejects.toMatchObject({ errorCode });
});
