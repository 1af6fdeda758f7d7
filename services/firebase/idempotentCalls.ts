import type { IdempotentCallableName, InputOf, ResponseOf } from '@/domain/api';
import { parseRefusal, RefusalError } from '@/domain/errors';
import { markRequestConfirming, usePendingRequestStore } from '@/stores/pendingRequestStore';
import { callFunction } from './callables';
import type { FirebaseClient } from './client';

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 1_000;
const OUTCOME_POLL_INTERVAL_MS = 2_000;
/** No attempt starts later than this after the tap, even if the app was suspended in between. */
const SEND_WINDOW_MS = 45_000;

function waitMilliseconds(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

function hasPendingRequest(idempotencyKey: string): boolean {
  return usePendingRequestStore
    .getState()
    .requests.some((request) => request.idempotencyKey === idempotencyKey);
}

/**
 * Polls the server for the outcome of a pending request, until it answers or the member signs out. After
 * the answer `cancelled`, a delayed copy of the request can no longer commit.
 */
export async function resolveOutcome(
  firebase: FirebaseClient,
  idempotencyKey: string,
): Promise<ResponseOf<'cancelUncommittedRequest'>> {
  while (hasPendingRequest(idempotencyKey)) {
    try {
      return await callFunction(firebase, 'cancelUncommittedRequest', { idempotencyKey });
    } catch {
      await waitMilliseconds(OUTCOME_POLL_INTERVAL_MS);
    }
  }
  throw new RefusalError(
    'unauthenticated',
    `The session ended before the outcome of ${idempotencyKey} was known`,
  );
}

/**
 * Calls `name` once. After half of `callTimeoutMs` the request becomes `confirming`, which lets the
 * member leave: with a token refresh, an attempt can take over a minute to fail.
 */
async function sendAttempt<Name extends IdempotentCallableName>(
  firebase: FirebaseClient,
  name: Name,
  input: InputOf<Name>,
): Promise<ResponseOf<Name>> {
  const timeout = setTimeout(
    () => void markRequestConfirming(input.idempotencyKey),
    firebase.callTimeoutMs / 2,
  );
  try {
    return await callFunction(firebase, name, input);
  } finally {
    clearTimeout(timeout);
  }
}

/**
 * Sends a pending request and settles only when its outcome is certain: it returns the response of a
 * committed request, and throws for one that did not and cannot commit.
 */
export async function sendIdempotentRequest<Name extends IdempotentCallableName>(
  firebase: FirebaseClient,
  name: Name,
  input: InputOf<Name>,
): Promise<ResponseOf<Name>> {
  const { idempotencyKey } = input;
  const deadlineMs = Date.now() + SEND_WINDOW_MS;
  let finalRefusal = new RefusalError(
    'request_cancelled',
    `${name} did not reach the server in time`,
  );

  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    if (Date.now() > deadlineMs || !hasPendingRequest(idempotencyKey)) break;
    try {
      return await sendAttempt(firebase, name, input);
    } catch (error) {
      const refusal = parseRefusal(error);
      if (refusal.errorCode !== 'unavailable') {
        if (attemptIndex === 0) throw refusal;
        // An earlier attempt may still be in transit, so this refusal is not yet the outcome.
        finalRefusal = refusal;
        break;
      }
    }
    void markRequestConfirming(idempotencyKey);
    await waitMilliseconds(RETRY_DELAY_MS);
  }

  const outcome = await resolveOutcome(firebase, idempotencyKey);
  if (outcome.status === 'cancelled') throw finalRefusal;
  return outcome.response as ResponseOf<Name>;
}
