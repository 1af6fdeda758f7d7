import { getPositionWithTimeout } from './location';

jest.useFakeTimers();

test('rejects when no position arrives within 10 seconds', async () => {
  const position = getPositionWithTimeout({ getPosition: () => new Promise(() => {}) });

  jest.advanceTimersByTime(10_000);

  await expect(position).rejects.toThrow('No position arrived within 10000 ms');
});
