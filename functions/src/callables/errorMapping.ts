import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import { RefusalError, type ErrorCode } from '@/domain/errors';

// The Admin SDK retries a transaction after these statuses, and throws the last one after five attempts.
const transientGrpcStatuses = new Set<unknown>([
  GrpcStatus.ABORTED,
  GrpcStatus.CANCELLED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAVAILABLE,
]);

const EXPIRED_TRANSACTION_PATTERN = /transaction (has expired|is invalid or closed)/i;

/** Every other error code is a `failed-precondition`. */
const statusByErrorCode: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  invalid_request: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  permission_denied: 'permission-denied',
  rate_limited: 'resource-exhausted',
  provider_unavailable: 'unavailable',
  unavailable: 'unavailable',
};

function isTransientFirestoreError(error: unknown): boolean {
  const { code, message = '' } = (error ?? {}) as { code?: unknown; message?: string };
  return code === GrpcStatus.INVALID_ARGUMENT
    ? EXPIRED_TRANSACTION_PATTERN.test(message)
    : transientGrpcStatuses.has(code);
}

/** Returns `error` as a refusal, with Firestore contention as `unavailable`. Rethrows any other error. */
export function toRefusal(error: unknown): RefusalError {
  if (error instanceof RefusalError) return error;
  if (isTransientFirestoreError(error)) {
    return new RefusalError('unavailable', 'Firestore is busy or unreachable; retry the request');
  }
  throw error;
}

export function toHttpsError({ errorCode, message, details }: RefusalError): HttpsError {
  return new HttpsError(statusByErrorCode[errorCode] ?? 'failed-precondition', message, {
    errorCode,
    ...details,
  });
}
