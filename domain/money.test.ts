import fc from 'fast-check';
import { formatCents, getAmountParts, MAX_AMOUNT_CENTS, parseAmountToCents } from './money';

describe('parseAmountToCents', () => {
  test.each([
    ['80.60', 'en', 8060],
    ['$1,234.50', 'en', 123450],
    ['1,234', 'en', 123400],
    ['12,50', 'en', 1250],
    ['.5', 'en', 50],
    ['12.', 'en', 1200],
    ['12,50', 'fr', 1250],
    ['12.50', 'fr', 1250],
    ['1 234,50 $', 'fr', 123450],
    ['1\u202F234,50\u00A0$', 'fr', 123450],
  ])('parses %j in %s as %i cents', (text, language, expected) => {
    expect(parseAmountToCents(text, language)).toBe(expected);
  });

  test.each(['0.001', '0,001', '1e3', '-5', '12abc', '', '.', '$', '$5$', '1 2', '9'.repeat(20)])(
    'refuses %j',
    (text) => {
      expect(parseAmountToCents(text, 'en')).toBeNull();
    },
  );

  test('refuses three digits after a comma in French', () => {
    expect(parseAmountToCents('1,234', 'fr')).toBeNull();
  });

  test('parses every formatted amount back to its cents', () => {
    fc.assert(
      fc.property(fc.nat(MAX_AMOUNT_CENTS), fc.constantFrom('en', 'fr'), (cents, language) => {
        expect(parseAmountToCents(formatCents(cents, language), language)).toBe(cents);
      }),
    );
  });
});

describe('formatCents', () => {
  test.each([
    [123450, 'en', {}, '$1,234.50'],
    [123450, 'fr', {}, '1\u00A0234,50\u00A0$'],
    [-5, 'en', {}, '−$0.05'],
    [6450, 'en', { showPlusSign: true }, '+$64.50'],
    [0, 'en', { showPlusSign: true }, '$0.00'],
    [2000, 'fr', { omitZeroCents: true }, '20\u00A0$'],
    [2050, 'en', { omitZeroCents: true }, '$20.50'],
  ])('formats %i cents in %s with %j as %j', (cents, language, options, expected) => {
    expect(formatCents(cents, language, options)).toBe(expected);
  });
});

test('getAmountParts keeps the French currency symbol with the fraction', () => {
  expect(getAmountParts(48260, 'fr')).toEqual({ whole: '482', fraction: ',60\u00A0$' });
});
