import fc from 'fast-check';
import { sumCents } from '@/domain/money';
import { buildPayPeriod, buildShift } from '@/tests/fixtures/payRecords';
import { calculatePaydayBreakdown, listPaydayNotes } from './paydayBreakdown';

describe('calculatePaydayBreakdown', () => {
  test('itemizes deductions, advances and the amount carried over', () => {
    const period = buildPayPeriod({
      approvedGrossCents: 80_000,
      netPayCents: 30_000,
      advancedCents: 40_000,
    });

    expect(calculatePaydayBreakdown(period, [], 'active').lines).toEqual([
      { kind: 'wages', amountCents: 80_000 },
      { kind: 'deductions', amountCents: -50_000 },
      { kind: 'advances', amountCents: -40_000 },
      { kind: 'carryover', amountCents: 10_000 },
    ]);
  });

  test('separates late shifts from the wages of the period', () => {
    const period = buildPayPeriod({ approvedGrossCents: 28_000 });
    const shifts = [buildShift(), buildShift({ date: '2026-12-27', grossCents: 12_000 })];

    expect(calculatePaydayBreakdown(period, shifts, 'active').lines).toEqual([
      { kind: 'wages', amountCents: 16_000 },
      { kind: 'lateShifts', amountCents: 12_000 },
    ]);
  });

  test('keeps a settled carry-over after the member is offboarded', () => {
    const period = buildPayPeriod({
      status: 'settled',
      advancedCents: 1_000,
      carryoverCents: 1_000,
    });

    expect(calculatePaydayBreakdown(period, [], 'offboarded').lines).toContainEqual({
      kind: 'carryover',
      amountCents: 1_000,
    });
  });

  test('returns lines that sum to the credit for any totals', () => {
    const cents = fc.nat(500_000);
    const totals = fc.record({
      approvedGrossCents: cents,
      advancedCents: cents,
      carriedInCents: cents,
      netPayCents: fc.option(cents),
    });

    fc.assert(
      fc.property(totals, fc.constantFrom('active', 'offboarded'), (fields, status) => {
        const { lines, creditedCents } = calculatePaydayBreakdown(
          buildPayPeriod(fields),
          [],
          status,
        );

        expect(sumCents(lines.map(({ amountCents }) => amountCents))).toBe(creditedCents);
      }),
    );
  });
});

describe('listPaydayNotes', () => {
  test.each([
    [{ status: 'open' }, [{ kind: 'gross' }]],
    [{ status: 'settled' }, []],
    [{ netPayCents: 30_000 }, [{ kind: 'netPay', amountCents: 30_000 }]],
  ])('for a period with %j, returns %j', (fields, expected) => {
    const earnings = { period: buildPayPeriod(fields), shifts: [], deposits: [], advances: [] };

    expect(listPaydayNotes(earnings, [])).toEqual(expected);
  });
});
