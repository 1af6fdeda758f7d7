import { findAmountRefusal } from './amountRefusal';

const limits = { todayCents: 10_000, monthCents: 710_000, errorCode: 'daily_limit_exceeded' };

test('accepts an amount equal to both bounds', () => {
  expect(findAmountRefusal(10_000, { balanceCents: 10_000, limits })).toBeNull();
});

test('accepts any amount while no bound has loaded', () => {
  expect(findAmountRefusal(500_000, {})).toBeNull();
});

test('reports the limit when it is the lower bound', () => {
  expect(findAmountRefusal(20_000, { balanceCents: 15_000, limits })).toMatchObject({
    errorCode: 'daily_limit_exceeded',
    details: { availableCents: 10_000 },
  });
});

test('reports the balance when it is the lower bound', () => {
  expect(findAmountRefusal(20_000, { balanceCents: 5_000, limits })).toMatchObject({
    errorCode: 'insufficient_funds',
    details: { availableCents: 5_000 },
  });
});
