import { calculateSettlement, isNetPayMissing } from './settlement';

const totals = {
  approvedGrossCents: 80_000,
  netPayCents: null,
  advancedCents: 0,
  carriedInCents: 0,
};

test.each([
  ['gross minus advances', { advancedCents: 4_000 }, 76_000],
  ['net pay minus advances', { netPayCents: 65_000, advancedCents: 4_000 }, 61_000],
  ['wages minus the amount carried in', { carriedInCents: 10_000 }, 70_000],
  ['nothing for a net pay of 0', { netPayCents: 0 }, 0],
])('credits %s', (_name, fields, expectedCents) => {
  expect(calculateSettlement({ ...totals, ...fields }, 'active')).toEqual({
    creditedCents: expectedCents,
    carryoverCents: 0,
    unrecoveredCents: 0,
  });
});

test.each([
  ['active', { creditedCents: 0, carryoverCents: 10_000, unrecoveredCents: 0 }],
  ['offboarded', { creditedCents: 0, carryoverCents: 0, unrecoveredCents: 10_000 }],
])('assigns the advances above wages of an %s member', (memberStatus, expected) => {
  const overdrawnTotals = { ...totals, advancedCents: 40_000, netPayCents: 30_000 };

  expect(calculateSettlement(overdrawnTotals, memberStatus)).toEqual(expected);
});

test.each([
  [{}, true, true],
  [{}, false, false],
  [{ netPayCents: 0 }, true, false],
  [{ approvedGrossCents: 0 }, true, false],
])('isNetPayMissing with %j and requiresNetPay %s is %s', (fields, requiresNetPay, expected) => {
  expect(isNetPayMissing({ ...totals, ...fields }, { requiresNetPay })).toBe(expected);
});
