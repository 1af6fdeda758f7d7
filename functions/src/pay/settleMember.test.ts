import { advances } from '@/domain/pay/advance';
import { transactions } from '@/domain/transactions/transaction';
import { listMemberDocuments } from '@/tests/fixtures/documents';
import {
  createTestWorker,
  endAgreement,
  findPayPeriod,
  listNotificationEvents,
  offboardWorker,
  recordShift,
  runPayday,
  submitMemberNetPay,
  takeAdvance,
} from '@/tests/fixtures/pay';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import { settleMember } from './settleMember';

let server;
let member;

beforeEach(async () => {
  server = createTestServer();
  member = await createTestWorker(server);
  await recordShift(server, member, { externalId: 'a', grossCents: 90_000 });
  await takeAdvance(server, member, 40_000);
});

function listWageRows() {
  return listMemberDocuments(server, transactions, member, { depositKind: 'wages' });
}

test('credits gross wages minus advances', async () => {
  await runPayday(server, member.employer);

  expect(await listWageRows()).toMatchObject([
    { type: 'deposit', status: 'posted', amountCents: 50_000, payPeriodStart: '2026-12-28' },
  ]);
});

test('credits net pay minus advances when the employer submitted it', async () => {
  await submitMemberNetPay(server, member, 71_234);

  await runPayday(server, member.employer);

  expect(await listWageRows()).toMatchObject([{ amountCents: 31_234 }]);
});

test('marks every advance of the period as deducted', async () => {
  await takeAdvance(server, member, 500);

  await runPayday(server, member.employer);

  expect(await listMemberDocuments(server, advances, member)).toMatchObject([
    { status: 'deducted' },
    { status: 'deducted' },
  ]);
});

test('notifies the member of the credit', async () => {
  await runPayday(server, member.employer);

  expect(await listNotificationEvents(server, member, 'payday')).toEqual([
    { kind: 'payday', amountCents: 50_000, payPeriodStart: '2026-12-28' },
  ]);
});

test('skips a member whom another run has settled', async () => {
  const stalePeriod = await findPayPeriod(server, member);
  await runPayday(server, member.employer);

  expect(await settleMember(server.database, stalePeriod)).toBeNull();
});

test.each([
  ['the agreement ends', () => endAgreement(server, member.employer)],
  ['offboarding', () => offboardWorker(server, member)],
])('pays earned wages after %s', async (_name, changeState) => {
  await changeState();
  await recordShift(server, member, { grossCents: 1_000 });

  await runPayday(server, member.employer);

  expect(await listWageRows()).toMatchObject([{ amountCents: 51_000 }]);
});

test('carries over an advance whose shift was voided', async () => {
  await recordShift(server, member, { externalId: 'a', grossCents: 0 });

  await runPayday(server, member.employer);

  expect((await findPayPeriod(server, member)).carryoverCents).toBe(40_000);
});

describe('with $400 advanced and net pay of $300', () => {
  beforeEach(() => submitMemberNetPay(server, member, 30_000));

  test('neither credits nor debits the wallet', async () => {
    await runPayday(server, member.employer);

    expect(await listWageRows()).toEqual([]);
    expect(await getBalanceCents(server, member)).toBe(40_000);
  });

  test('counts $100 as already taken in the next period', async () => {
    await runPayday(server, member.employer);
    await recordShift(server, member, { grossCents: 30_000 });

    await expect(takeAdvance(server, member, 5_001)).rejects.toMatchObject({
      details: { availableCents: 5_000 },
    });
  });

  test('deducts $100 from wages that the next period already has', async () => {
    server.clock.setTime('2027-01-15T17:00:00Z');
    await recordShift(server, member, { grossCents: 25_000 });
    await runPayday(server, member.employer);

    await runPayday(server, member.employer, '2027-01-11');

    expect(await listWageRows()).toMatchObject([{ amountCents: 15_000 }]);
  });

  test('carries $100 on through a period without wages', async () => {
    server.clock.setTime('2027-01-15T17:00:00Z');
    await runPayday(server, member.employer);

    await runPayday(server, member.employer, '2027-01-11');

    expect((await findPayPeriod(server, member, '2027-01-25')).carriedInCents).toBe(10_000);
  });

  test('leaves $100 with the employer of an offboarded member', async () => {
    await offboardWorker(server, member);

    await runPayday(server, member.employer);

    expect((await findPayPeriod(server, member)).unrecoveredCents).toBe(10_000);
    expect(await findPayPeriod(server, member, '2027-01-11')).toBeNull();
  });
});
