import { payPeriods } from '@/domain/pay/payPeriod';
import { listMemberDocuments } from '@/tests/fixtures/documents';
import { createTestWorker, recordShift, runPayday } from '@/tests/fixtures/pay';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import { closeOpenPeriod } from './settlementSteps';

let server;
let member;

// The period from 2026-12-28 has ended and is unpaid; the period from 2027-01-11 is current.
beforeEach(async () => {
  server = createTestServer({ time: '2027-01-12T17:00:00Z' });
  member = await createTestWorker(server, { openPeriodStart: '2026-12-28' });
});

function saveShift(fields) {
  return recordShift(server, member, {
    externalId: 'a',
    date: '2027-01-08',
    grossCents: 20_000,
    ...fields,
  });
}

async function getWagesByPeriod() {
  const periods = await listMemberDocuments(server, payPeriods, member);
  return Object.fromEntries(periods.map((period) => [period.startDate, period.approvedGrossCents]));
}

test.each([
  ['an approval', { status: 'recorded' }, {}, 25_000],
  ['a withdrawn approval', {}, { status: 'recorded' }, 5_000],
  ['a higher amount', {}, { grossCents: 22_000 }, 27_000],
  ['a lower amount', {}, { grossCents: 12_000 }, 17_000],
  ['voiding', {}, { grossCents: 0 }, 5_000],
])(
  'keeps wages equal to the approved shifts after %s',
  async (_name, first, second, expectedCents) => {
    await saveShift({ externalId: 'other', grossCents: 5_000 });
    await saveShift(first);

    await saveShift(second);

    expect(await getWagesByPeriod()).toEqual({ '2026-12-28': expectedCents });
  },
);

test.each([
  ['2027-01-10', '2027-01-11', { '2026-12-28': 0, '2027-01-11': 18_000 }],
  ['2027-01-11', '2027-01-10', { '2026-12-28': 18_000, '2027-01-11': 0 }],
])('moves wages when the date changes from %s to %s', async (firstDate, secondDate, expected) => {
  await saveShift({ date: firstDate });

  await saveShift({ date: secondDate, grossCents: 18_000 });

  expect(await getWagesByPeriod()).toEqual(expected);
});

describe('after payday', () => {
  test('assigns a late shift to the earliest unsettled period', async () => {
    await runPayday(server, member.employer);

    expect((await saveShift()).payPeriodStart).toBe('2027-01-11');
  });

  test('pays a shift that is approved late on the next payday', async () => {
    await saveShift({ status: 'recorded' });
    await runPayday(server, member.employer);
    await saveShift();

    const { creditedCents } = await runPayday(server, member.employer, '2027-01-11');

    expect(creditedCents).toBe(20_000);
  });

  test('refuses to correct a paid shift', async () => {
    await saveShift();
    await runPayday(server, member.employer);

    await expect(saveShift({ date: '2027-01-11' })).rejects.toMatchObject({
      errorCode: 'shift_already_paid',
    });
  });
});

describe('while the period is closed and the member is not yet settled', () => {
  beforeEach(async () => {
    await saveShift();
    await closeOpenPeriod(server, member.employer);
  });

  test('pays the corrected amount', async () => {
    await saveShift({ grossCents: 12_000 });

    await runPayday(server, member.employer);

    expect(await getBalanceCents(server, member)).toBe(12_000);
  });

  test('assigns a new shift to the next period', async () => {
    await saveShift({ externalId: 'b', grossCents: 5_000 });

    expect(await getWagesByPeriod()).toEqual({ '2026-12-28': 20_000, '2027-01-11': 5_000 });
  });

  test('moves a shift whose new date is in the next period', async () => {
    await saveShift({ date: '2027-01-11' });

    expect(await getWagesByPeriod()).toEqual({ '2026-12-28': 0, '2027-01-11': 20_000 });
  });
});
