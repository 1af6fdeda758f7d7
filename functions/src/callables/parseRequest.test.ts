import { z } from 'zod/v3';
import { toInvalidRequest } from './parseRequest';

test('bounds a message that would quote a huge value', () => {
  const { error } = z.enum(['tip']).safeParse('x'.repeat(1_000_000));

  expect(toInvalidRequest(error).message).toHaveLength(300);
});
