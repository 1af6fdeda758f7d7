import '@/locales';

import { renderHook } from '@testing-library/react-native';

import { useFormatters } from './useFormatters';

test('a date range can break only after its dash', () => {
  const { result } = renderHook(useFormatters);

  const range = result.current.formatDateRange('2026-12-28', '2027-01-10');

  expect(range).toBe('Dec\u00A028\u00A0– Jan\u00A010');
});
