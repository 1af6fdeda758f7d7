import { clickButton, waitForText } from '@/dev/browser/interactions';
import { delayCallable, delayFirestore, disconnectNetwork } from '@/dev/browser/network';
import { signIn } from '@/dev/browser/signIn';
import { transfers } from '@/domain/transfers/transfer';
import { createTestMember } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { sendETransferEvent, submitETransfer } from '@/tests/fixtures/transfers';
import { LONG_NAME } from '../longName';
import type { Scenes } from '../scene';

async function signInSender({ page, language }) {
  const member = await createTestMember(sharedServer, { language, balanceCents: 100_000 });
  await signIn(page, member);
  return member;
}

async function openSentETransfer({ page, t }, member, fields = {}) {
  const { transferId } = await submitETransfer(sharedServer, member, fields);
  await sendETransferEvent(sharedServer, { transferId, status: 'sent' });
  await page.goto(`/transfers/${transferId}`);
  await waitForText(page, t('transfers.limits.today'));
  return transferId;
}

function updateTransfer(transferId, fields) {
  return sharedServer.database.getRef(transfers, transferId).update(fields);
}

export const scenes: Scenes = {
  async outcomes(context) {
    const { page, t, capture } = context;
    const member = await signInSender(context);
    const outcomes = [
      { stage: 'deposited', status: 'completed' },
      { stage: 'failed', status: 'failed', reason: 'recipient_unreachable' },
      { stage: 'expired', status: 'cancelled', reason: 'expired' },
    ] as const;

    for (const { stage, ...event } of outcomes) {
      const transferId = await openSentETransfer(context, member, { recipientName: LONG_NAME });
      await sendETransferEvent(sharedServer, { transferId, ...event });
      await page
        .getByText(t(`transfers.timeline.steps.${stage}`), { exact: true })
        .first()
        .waitFor();
      await capture(`etransfer-${stage}`);
    }
  },

  async cancellation(context) {
    const { page, t, capture } = context;
    const transferId = await openSentETransfer(context, await signInSender(context));
    const releaseCall = await delayCallable(page, 'cancelETransfer');
    await clickButton(page, t('transfers.cancel.open'));
    await clickButton(page, t('transfers.cancel.confirm'));
    await capture('etransfer-cancel-pending');
    await sendETransferEvent(sharedServer, { transferId, status: 'completed' });
    await releaseCall();
    await waitForText(page, t('errors.byCode.transfer_final'));
    await capture('etransfer-cancel-refused');
  },

  async lateCancellation(context) {
    const { page, t, capture } = context;
    const transferId = await openSentETransfer(context, await signInSender(context));
    const reconnect = await disconnectNetwork(page);
    await capture('etransfer-offline');
    await reconnect();

    await updateTransfer(transferId, { cancelRequestedAt: new Date() });
    await waitForText(page, t('transfers.timeline.refundPending'));
    await capture('etransfer-cancelling');

    await sendETransferEvent(sharedServer, { transferId, status: 'completed' });
    await waitForText(page, t('transfers.timeline.depositedBeforeCancellation'));
    await capture('etransfer-cancel-late');
  },

  async missingData(context) {
    const { page, t, capture } = context;
    const transferId = await openSentETransfer(context, await signInSender(context));
    // A document that does not match its schema fails the listener.
    await updateTransfer(transferId, { recipientName: null });
    await waitForText(page, t('common.loadFailedTitle'));
    await updateTransfer(transferId, { recipientName: 'Priya Nair' });
    await capture('transfer-error');

    const releaseFirestore = await delayFirestore(page);
    await page.goto('/transfers/unknown');
    await page.getByRole('button', { name: t('common.close') }).waitFor();
    await capture('transfer-loading');
    await releaseFirestore();
    await waitForText(page, t('transfers.receipt.notFoundTitle'));
    await capture('transfer-not-found');
  },
};
