import { buildPayPeriod } from '@/tests/fixtures/payRecords';
import { calculatePaydayCountdown, getPeriodStatus, summarizePay } from './paySummary';

const member = {
  id: 'member',
  employerId: 'employer',
  status: 'active',
  preferences: { personalLimitCents: null },
};
const offboardedMember = { ...member, status: 'offboarded' };
const employer = {
  agreementActive: true,
  earlyAccessPct: 50,
  payFrequency: 'biweekly',
  openPeriodStart: '2026-12-28',
  paydayOffsetDays: 5,
};
const records = {
  member,
  employer,
  unsettledPeriods: [buildPayPeriod({ approvedGrossCents: 20_000, advancedCents: 4_000 })],
};

describe('summarizePay', () => {
  test('offers the wages of a period on its last day', () => {
    expect(summarizePay(records, '2027-01-10')).toMatchObject({
      availableCents: 6_000,
      blocker: null,
    });
  });

  test('offers nothing from a period that has ended', () => {
    expect(summarizePay(records, '2027-01-11')).toMatchObject({
      availableCents: 0,
      blocker: 'no_approved_shifts',
    });
  });

  test('pays an ended period before the current one', () => {
    expect(summarizePay(records, '2027-01-11')).toMatchObject({
      nextPaydayPeriod: { payday: '2027-01-15' },
      currentPeriod: { payday: '2027-01-29' },
    });
  });

  test('skips the payday of an ended period without wages', () => {
    const summary = summarizePay(
      { ...records, unsettledPeriods: [buildPayPeriod()] },
      '2027-01-11',
    );

    expect(summary.nextPaydayPeriod.payday).toBe('2027-01-29');
  });

  test('names the overdue payday of a period that is older than the listed ones', () => {
    const unsettledPeriods = [
      buildPayPeriod({ startDate: '2027-01-11', payday: '2027-01-29', approvedGrossCents: 100 }),
      buildPayPeriod({ startDate: '2027-01-25', payday: '2027-02-12', approvedGrossCents: 100 }),
      buildPayPeriod({ startDate: '2027-02-08', payday: '2027-02-26', approvedGrossCents: 100 }),
    ];

    const summary = summarizePay({ ...records, unsettledPeriods }, '2027-02-08');

    expect(summary.nextPaydayPeriod.payday).toBe('2027-01-15');
  });

  test('offers nothing to an offboarded member with wages', () => {
    const summary = summarizePay({ ...records, member: offboardedMember }, '2027-01-08');

    expect(summary).toMatchObject({ availableCents: 0, blocker: 'member_inactive' });
  });

  test('has no payday for an offboarded member who is owed nothing', () => {
    const summary = summarizePay(
      { member: offboardedMember, employer, unsettledPeriods: [] },
      '2027-01-08',
    );

    expect(summary.nextPaydayPeriod).toBeNull();
  });
});

describe('getPeriodStatus', () => {
  test.each([
    ['2027-01-10', 'current'],
    ['2027-01-11', 'ended'],
    ['2027-01-15', 'ended'],
    ['2027-01-16', 'overdue'],
  ])('on %s, an unpaid period with wages is %s', (today, expected) => {
    expect(getPeriodStatus(buildPayPeriod({ approvedGrossCents: 20_000 }), today)).toBe(expected);
  });

  test('a period without wages is never overdue', () => {
    expect(getPeriodStatus(buildPayPeriod(), '2027-01-16')).toBe('empty');
  });

  test('a period that is settled before its last day is paid', () => {
    expect(getPeriodStatus(buildPayPeriod({ status: 'settled' }), '2027-01-08')).toBe('paid');
  });
});

describe('calculatePaydayCountdown', () => {
  test.each([
    ['2026-12-28', 18, 0],
    ['2027-01-08', 7, 7],
    ['2027-01-15', 0, 14],
    ['2027-01-17', -2, 14],
  ])('on %s, %d days remain and %d have elapsed', (today, remainingDayCount, elapsedDayCount) => {
    expect(calculatePaydayCountdown(buildPayPeriod(), today)).toEqual({
      remainingDayCount,
      elapsedDayCount,
      totalDayCount: 14,
    });
  });
});
