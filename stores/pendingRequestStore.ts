import type { IdempotentCallableName } from '@/domain/api';
import { createPersistedStore } from './createPersistedStore';

/** What the app needs to describe a request later. The request itself is never stored. */
export interface RequestSummary {
  amountCents?: number;
  recipientName?: string;
}

export interface PendingRequest extends RequestSummary {
  idempotencyKey: string;
  name: IdempotentCallableName;
  /**
   * `sending` and `confirming`: this process awaits the first response, or a later one.
   * `interrupted`: an earlier process ended before it knew the outcome.
   * `completed` and `cancelled`: the outcome is known, and the member has not seen it yet.
   */
  status: 'sending' | 'confirming' | 'interrupted' | 'completed' | 'cancelled';
}

export const usePendingRequestStore = createPersistedStore<{ requests: PendingRequest[] }>(
  'pendingRequests',
  { requests: [] },
);

export function isUnresolved({ status }: PendingRequest): boolean {
  return status !== 'completed' && status !== 'cancelled';
}

/** Resolves when the change is on disk. */
async function saveRequests(
  change: (requests: PendingRequest[]) => PendingRequest[],
): Promise<void> {
  await usePendingRequestStore.setState(({ requests }) => ({ requests: change(requests) }));
}

export function addPendingRequest(request: PendingRequest): Promise<void> {
  return saveRequests((requests) => [...requests, request]);
}

export function setPendingRequestStatus(
  idempotencyKey: string,
  status: PendingRequest['status'],
): Promise<void> {
  return saveRequests((requests) =>
    requests.map((request) =>
      request.idempotencyKey === idempotencyKey ? { ...request, status } : request,
    ),
  );
}

/** Changes only a `sending` request, so that a late failure cannot replace a known outcome. */
export async function markRequestConfirming(idempotencyKey: string): Promise<void> {
  const { requests } = usePendingRequestStore.getState();
  const request = requests.find((candidate) => candidate.idempotencyKey === idempotencyKey);
  if (request?.status === 'sending') await setPendingRequestStatus(idempotencyKey, 'confirming');
}

export function removePendingRequest(idempotencyKey: string): Promise<void> {
  return saveRequests((requests) =>
    requests.filter((request) => request.idempotencyKey !== idempotencyKey),
  );
}

export function markUnresolvedRequestsInterrupted(): Promise<void> {
  return saveRequests((requests) =>
    requests.map((request) =>
      isUnresolved(request) ? { ...request, status: 'interrupted' } : request,
    ),
  );
}

export function clearPendingRequests(): Promise<void> {
  return saveRequests(() => []);
}
