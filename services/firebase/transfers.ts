import { limit, orderBy, where } from 'firebase/firestore';
import { RefusalError } from '@/domain/errors';
import type { MemberRecipient } from '@/domain/transfers/draft';
import { eTransferUsage } from '@/domain/transfers/limits';
import type { TransferReceipt } from '@/domain/transfers/receipt';
import { transfers, type Transfer } from '@/domain/transfers/transfer';
import { callFunction } from './callables';
import type { FirebaseClient } from './client';
import { createListSource, type LiveSource } from './liveSources';

const RECENT_TRANSFER_COUNT = 15;

type ETransferUsage = ReturnType<typeof eTransferUsage.schema.parse>;

/** The list is empty unless `memberId` sent a transfer with the ID `transferId`. */
export function getTransferSource(
  memberId: string,
  transferId: string,
): LiveSource<TransferReceipt[]> {
  return createListSource(transfers, {
    key: ['byId', memberId, transferId],
    constraints: [where('memberId', '==', memberId), where('id', '==', transferId), limit(1)],
  });
}

export function getRecentTransfersSource(
  memberId: string,
  kind: Transfer['kind'],
): LiveSource<Transfer[]> {
  return createListSource(transfers, {
    key: ['recent', memberId, kind],
    constraints: [
      where('memberId', '==', memberId),
      where('kind', '==', kind),
      orderBy('createdAt', 'desc'),
      limit(RECENT_TRANSFER_COUNT),
    ],
    isSaved: true,
  });
}

/** The list is empty before the member's first e-Transfer. */
export function getETransferUsageSource(memberId: string): LiveSource<ETransferUsage[]> {
  return createListSource(eTransferUsage, {
    key: [memberId],
    constraints: [where('memberId', '==', memberId), limit(1)],
    isSaved: true,
  });
}

/** Returns the member who owns `contact`, and refuses the sender's own contact. */
export async function findRecipient(
  firebase: FirebaseClient,
  senderId: string,
  contact: string,
): Promise<MemberRecipient> {
  const { memberId, displayName } = await callFunction(firebase, 'findMember', { contact });
  if (memberId === senderId) {
    throw new RefusalError('self_transfer', `contact belongs to senderId ${senderId}`);
  }
  return { recipientMemberId: memberId, recipientName: displayName, contact };
}
