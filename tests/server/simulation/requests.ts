import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { RefusalError } from '@/domain/errors';
import { enableTransactionReruns } from '@/tests/fixtures/faults';

/** Generates cents, or a boundary of the limit that applies when the operation runs. */
export function createAmountArbitrary(maxCents) {
  return fc.oneof(fc.integer({ min: 1, max: maxCents }), fc.constantFrom('limit', 'aboveLimit'));
}

export function resolveAmount(amount, limitCents) {
  if (amount === 'limit') return Math.max(1, limitCents);
  return amount === 'aboveLimit' ? limitCents + 1 : amount;
}

/** Returns one of the last three `items`, so that operations often meet on the same one. */
export function pickRecent(items, index) {
  const recentItems = items.slice(-3);
  return recentItems[index % recentItems.length];
}

async function captureResult(responsePromise) {
  try {
    return { outcome: 'ok', response: await responsePromise };
  } catch (error) {
    if (error instanceof RefusalError) return { outcome: error.errorCode };
    throw error;
  }
}

/** Calls `request(server)` as the step's `delivery` says. `outcome` is `ok` or the error code. */
export async function sendRequest({ server, delivery }, request) {
  const result = await captureResult(
    request(delivery === 'rerun' ? enableTransactionReruns(server) : server),
  );
  if (delivery === 'duplicated') await captureResult(request(server));
  return result;
}

/** Like `sendRequest` for `request(server, key)`, which a later step may send again. */
export async function sendKeyedRequest(step, request) {
  const key = randomUUID();
  const result = await sendRequest(step, (server) => request(server, key));
  if (result.outcome === 'ok') {
    step.committedRequests.push(() => captureResult(request(step.server, key)));
  }
  return result;
}
