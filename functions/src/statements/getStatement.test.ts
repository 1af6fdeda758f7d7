import { members } from '@/domain/members/member';
import { createTestMember } from '@/tests/fixtures/members';
import { createTestServer } from '@/tests/fixtures/testServer';
import { sendETransferEvent, sendToMember, submitETransfer } from '@/tests/fixtures/transfers';
import { commitPurchaseRow, creditWallet } from '@/tests/fixtures/wallets';
import { getStatement } from './getStatement';

let server;
let member;

beforeEach(async () => {
  server = createTestServer({ time: '2027-01-08T17:00:00Z' });
  member = await createTestMember(server, { balanceCents: 50_000 });
});

function getMonth(month) {
  return getStatement(server, member.caller, { month });
}

function postPurchase(fields) {
  return commitPurchaseRow(server, member, fields, { allowShortfall: true });
}

test('names the member, the employer and the period', async () => {
  expect(await getMonth('2027-01')).toMatchObject({
    memberName: 'Maya Tremblay',
    employerName: 'Harbour & Pine',
    timeZone: 'America/Toronto',
    startDate: '2027-01-01',
    endDate: '2027-01-31',
  });
});

test('describes an entry with the fields that its row has, and no others', async () => {
  const { entries } = await getMonth('2027-01');

  expect(entries[0]).toStrictEqual({
    id: expect.any(String),
    transactionId: expect.any(String),
    createdAt: '2027-01-08T17:00:00.000Z',
    date: '2027-01-08',
    amountCents: 50_000,
    balanceAfterCents: 50_000,
    isAdjustment: false,
    type: 'deposit',
    category: 'income',
    depositKind: 'tip',
    counterpartyName: 'Harbour & Pine',
  });
});

test('opens each month with the closing balance of the month before', async () => {
  await postPurchase({ amountCents: -12_000 });
  server.clock.setTime('2027-03-15T17:00:00Z');
  await postPurchase({ amountCents: -3_000 });

  const statements = await Promise.all(['2026-12', '2027-01', '2027-02', '2027-03'].map(getMonth));

  expect(statements).toMatchObject([
    { openingBalanceCents: 0, closingBalanceCents: 0 },
    { openingBalanceCents: 0, closingBalanceCents: 38_000 },
    { openingBalanceCents: 38_000, closingBalanceCents: 38_000 },
    { openingBalanceCents: 38_000, closingBalanceCents: 35_000 },
  ]);
});

test('bounds a month by midnight in the time zone of the employer, across a clock change', async () => {
  const times = [
    '2027-02-28T23:59:59.999-05:00',
    '2027-03-01T00:00:00.000-05:00',
    '2027-03-31T23:59:59.999-04:00',
    '2027-04-01T00:00:00.000-04:00',
  ];
  for (const time of times) {
    server.clock.setTime(time);
    await creditWallet(server, member, 100);
  }

  expect(await getMonth('2027-03')).toMatchObject({
    openingBalanceCents: 50_100,
    entries: [{ date: '2027-03-01' }, { date: '2027-03-31' }],
  });
});

test('lists an e-Transfer in the month of its debit and again in the month of its refund', async () => {
  const { transferId } = await submitETransfer(server, member, { amountCents: 20_000 });
  server.clock.setTime('2027-02-02T17:00:00Z');
  await sendETransferEvent(server, { transferId, status: 'failed' });

  expect(await Promise.all(['2027-01', '2027-02'].map(getMonth))).toMatchObject([
    { entries: [{ type: 'deposit' }, { amountCents: -20_000, isAdjustment: false }] },
    { entries: [{ type: 'etransfer_out', amountCents: 20_000, isAdjustment: true }] },
  ]);
});

test('lists a shortfall cover before its purchase, so no running balance is negative', async () => {
  server.clock.advanceBy({ days: 1 });
  await postPurchase({ amountCents: -52_000 });

  expect((await getMonth('2027-01')).entries).toMatchObject([
    { type: 'deposit', balanceAfterCents: 50_000 },
    { type: 'shortfall_cover', balanceAfterCents: 52_000 },
    { type: 'card_purchase', balanceAfterCents: 0 },
  ]);
});

test('omits a declined purchase', async () => {
  await postPurchase({ amountCents: -1_000, status: 'failed' });

  expect((await getMonth('2027-01')).entries).toMatchObject([{ type: 'deposit' }]);
});

test('lists only the side of a member transfer that belongs to the caller', async () => {
  await sendToMember(server, member, await createTestMember(server));

  expect((await getMonth('2027-01')).entries).toMatchObject([
    { type: 'deposit' },
    { type: 'p2p_out' },
  ]);
});

test.each([
  ['2026-12', true],
  ['2027-01', false],
])('on January 8, returns %s with isFinal %s', async (month, isFinal) => {
  expect(await getMonth(month)).toMatchObject({ isFinal });
});

test('refuses a revoked session', async () => {
  const sessionsRevokedAt = new Date('2027-01-08T17:01:00Z');
  await server.database.getRef(members, member.id).update({ sessionsRevokedAt });

  await expect(getMonth('2027-01')).rejects.toMatchObject({ errorCode: 'unauthenticated' });
});
