import '@/locales';

import { renderHook } from '@testing-library/react-native';

import { useFormatters } from './useFormatters';

test('a date range has no line break opportunity', () => {
  const { result } = renderHook(useFormatters);

  const range = result.current.formatDateRange('2026-12-28', '2027-01-10');

  expect(range).toBe('Dec\u00A028\u00A0–\u2060\u00A0Jan\u00A010');
});
