import { buildPayPeriod } from '@/tests/fixtures/payRecords';
import {
  calculateRequiredWagesCents,
  getAccessRestriction,
  getAdvanceBlocker,
} from './advanceBlocker';

describe('getAccessRestriction', () => {
  test.each([
    [null, 'active', true, 50],
    ['member_inactive', 'offboarded', true, 50],
    ['agreement_inactive', 'active', false, 50],
    ['early_access_off', 'active', true, 0],
  ] as const)(
    'returns %s for status %s, agreementActive %s and earlyAccessPct %d',
    (expected, status, agreementActive, earlyAccessPct) => {
      expect(getAccessRestriction({ status }, { agreementActive, earlyAccessPct })).toBe(expected);
    },
  );
});

describe('getAdvanceBlocker', () => {
  test.each([
    [null, { approvedGrossCents: 1_000 }, null],
    ['no_approved_shifts', {}, null],
    ['below_minimum', { approvedGrossCents: 999 }, null],
    ['limit_reached', { approvedGrossCents: 20_000, advancedCents: 10_000 }, null],
    ['limit_reached', { approvedGrossCents: 20_000, advancedCents: 10_000 }, 30_000],
    ['carried_over', { approvedGrossCents: 4_000, carriedInCents: 3_000 }, null],
    ['paused', { approvedGrossCents: 20_000 }, 0],
    ['personal_limit_reached', { approvedGrossCents: 20_000, advancedCents: 4_600 }, 5_000],
    ['personal_limit_reached', { approvedGrossCents: 20_000, advancedCents: 10_000 }, 10_000],
  ])('returns %s for %j and personalLimitCents %s', (expected, totals, personalLimitCents) => {
    expect(getAdvanceBlocker(buildPayPeriod(totals), 50, personalLimitCents)).toBe(expected);
  });
});

describe('calculateRequiredWagesCents', () => {
  test('covers a carried-over amount and the minimum advance', () => {
    const period = buildPayPeriod({ approvedGrossCents: 4_000, carriedInCents: 3_000 });

    expect(calculateRequiredWagesCents(period, 50)).toBe(3_000);
  });

  test('rounds up to the cent', () => {
    expect(calculateRequiredWagesCents(buildPayPeriod(), 33)).toBe(1_516);
  });
});
