import { disputes, type Dispute } from '@/domain/disputes/dispute';
import { createDocumentSource, type LiveSource } from './liveSources';

/** The dispute of a row that has a `disputeStatus`. */
export function getDisputeSource(transactionId: string): LiveSource<Dispute> {
  return createDocumentSource(disputes, { id: transactionId });
}
