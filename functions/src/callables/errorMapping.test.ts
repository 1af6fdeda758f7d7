import { GrpcStatus } from 'firebase-admin/firestore';
import { RefusalError } from '@/domain/errors';
import { toHttpsError, toRefusal } from './errorMapping';

test('maps Firestore contention to the retryable error unavailable', () => {
  const error = Object.assign(new Error('Lock timeout'), { code: GrpcStatus.ABORTED });

  expect(toHttpsError(toRefusal(error))).toMatchObject({
    code: 'unavailable',
    details: { errorCode: 'unavailable' },
  });
});

test('rethrows an unexpected error', () => {
  expect(() => toRefusal(new TypeError('Unexpected'))).toThrow(TypeError);
});

test('sends the error code and the values of a refusal as details', () => {
  const refusal = new RefusalError('insufficient_funds', 'Refused', { availableCents: 5_000 });

  expect(toHttpsError(refusal)).toMatchObject({
    code: 'failed-precondition',
    details: { errorCode: 'insufficient_funds', availableCents: 5_000 },
  });
});

test.each([
  'The referenced transaction has expired or is no longer valid.',
  'Transaction is invalid or closed.',
])('maps the invalid argument "%s" to unavailable', (message) => {
  const error = { code: GrpcStatus.INVALID_ARGUMENT, message };

  expect(toRefusal(error).errorCode).toBe('unavailable');
});

test('rethrows any other invalid argument', () => {
  const error = Object.assign(new Error('Too large'), { code: GrpcStatus.INVALID_ARGUMENT });

  expect(() => toRefusal(error)).toThrow('Too large');
});
