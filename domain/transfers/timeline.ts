import type { ETransferReceipt } from './receipt';

/** The status of an e-Transfer as its sender sees it. */
export type ETransferStage =
  | 'sending'
  | 'waiting'
  | 'cancelling'
  | 'expiring'
  | 'deposited'
  | 'cancelled'
  | 'expired'
  | 'failed';

export interface TimelineStep {
  name: ETransferStage | 'submitted' | 'sent' | 'refunded';
  state: 'completed' | 'pending' | 'aborted';
}

export function getETransferStage(transfer: ETransferReceipt): ETransferStage {
  const { status, failureReason, cancelRequestedAt, expiresAt } = transfer;
  if (status === 'completed') return 'deposited';
  if (failureReason === 'expired') return 'expired';
  if (status === 'cancelled' || status === 'failed') return status;
  // The expiry job requests a cancellation just as a member does.
  if (cancelRequestedAt) return cancelRequestedAt >= expiresAt ? 'expiring' : 'cancelling';
  return status === 'sent' ? 'waiting' : 'sending';
}

export function isRefunded({ status }: Pick<ETransferReceipt, 'status'>): boolean {
  return status === 'cancelled' || status === 'failed';
}

/** Returns the past steps of `transfer`, followed by those that are still expected. */
export function buildTimeline(transfer: ETransferReceipt): TimelineStep[] {
  const stage = getETransferStage(transfer);
  const steps: TimelineStep[] = [{ name: 'submitted', state: 'completed' }];
  // The provider can report a deposit before it reports the sending.
  if (transfer.sentAt || stage === 'deposited') steps.push({ name: 'sent', state: 'completed' });

  if (isRefunded(transfer)) {
    steps.push({ name: stage, state: 'aborted' }, { name: 'refunded', state: 'completed' });
  } else {
    steps.push({ name: stage, state: stage === 'deposited' ? 'completed' : 'pending' });
  }
  if (stage === 'sending') steps.push({ name: 'waiting', state: 'pending' });
  return steps;
}
