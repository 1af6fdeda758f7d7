import '@/locales';

import { renderHook } from '@testing-library/react-native';

import { useErrorMessage } from './useErrorMessage';

test('rounds the time to retry up to the next minute', () => {
  const retryAt = new Date(2027, 0, 8, 7, 15, 20).toISOString();
  const { result } = renderHook(useErrorMessage);

  const message = result.current({ errorCode: 'rate_limited', details: { retryAt } });

  expect(message).toContain('7:16');
});
