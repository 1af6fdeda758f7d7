import { fireEvent, screen } from '@testing-library/react-native';
import { transfers } from '@/domain/transfers/transfer';
import { pressControl } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { createTestMember } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { createMemberWithETransfer, sendETransferEvent } from '@/tests/fixtures/transfers';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import { fillETransferForm } from './sendInteractions';

describe('the form', () => {
  async function renderFilledForm(textByLabel) {
    const member = await createTestMember(sharedServer, { balanceCents: 100_000 });
    const app = await renderApp({ member, url: '/send' });
    await fillETransferForm(textByLabel);
    return app;
  }

  async function renderFormAfterETransfer() {
    const { member } = await createMemberWithETransfer(sharedServer);
    await renderApp({ member, url: '/send' });
    await pressControl('e-Transfer', 'tab');
  }

  test('shows the remaining limits before anything is typed', async () => {
    await renderFormAfterETransfer();

    expect(await screen.findByText('$2,750.00')).toBeOnTheScreen();
    expect(screen.getByText('$9,750.00 left this month')).toBeOnTheScreen();
  });

  test('fills in a recent recipient with one tap', async () => {
    await renderFormAfterETransfer();

    await pressControl('Send to Priya Nair');

    expect(await screen.findByDisplayValue('Priya Nair')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('priya@example.com')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Name of our street?')).toBeOnTheScreen();
  });

  test('explains an invalid field when it loses the focus', async () => {
    await renderFilledForm({ Amount: '', Answer: 'street' });

    fireEvent(screen.getByLabelText('Answer'), 'blur');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Choose an answer that isn’t in the question.',
    );
  });

  test('keeps its text through the review and a change of tab', async () => {
    await renderFilledForm();
    await pressControl('Review');

    await pressControl('Edit');
    await pressControl('Sunup member', 'tab');
    await pressControl('e-Transfer', 'tab');

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('250');
    expect(screen.getByLabelText('Answer')).toHaveDisplayValue('Marquette');
  });

  test('accepts accents and an apostrophe in the question and the answer', async () => {
    await renderFilledForm({ 'Security question': "Nom de l'école?", Answer: 'Laurière' });
    await pressControl('Review');

    await pressControl('Send $250.00');

    expect(await screen.findByText(/^Sent by Interac/)).toBeOnTheScreen();
    expect(screen.getByText("Nom de l'école?")).toBeOnTheScreen();
  });

  test('shows the result from the response, without waiting for Firestore', async () => {
    const app = await renderFilledForm();
    await screen.findByText('$10,000.00 left this month');
    await pressControl('Review');
    // Firestore's open connection stays stalled, and the call opens a new one.
    app.network.stallConnections();
    app.network.restoreConnections();

    await pressControl('Send $250.00');

    expect(await screen.findByText(/^Sending by Interac/)).toBeOnTheScreen();
  });
});

describe('the status', () => {
  async function renderSentETransfer() {
    const { member, transferId } = await createMemberWithETransfer(sharedServer);
    await sendETransferEvent(sharedServer, { transferId, status: 'sent' });
    const app = await renderApp({ member, url: `/transfers/${transferId}` });
    await screen.findByText(/^Sent by Interac/);
    return { app, member, transferId };
  }

  /** The fake provider confirms at once, so this records the request without delivering it. */
  function recordCancellationRequest(transferId) {
    return sharedServer.database
      .getRef(transfers, transferId)
      .update({ cancelRequestedAt: new Date() });
  }

  test('offers no cancellation once the recipient has deposited', async () => {
    const { transferId } = await renderSentETransfer();

    await sendETransferEvent(sharedServer, { transferId, status: 'completed' });

    expect(await screen.findByText('deposited by Priya Nair')).toBeOnTheScreen();
    expect(screen.queryByText('Cancel e-Transfer')).not.toBeOnTheScreen();
  });

  test('refunds an unclaimed e-Transfer that the member cancels', async () => {
    const { member } = await renderSentETransfer();

    await pressControl('Cancel e-Transfer');
    await pressControl('Yes, cancel it');

    expect(await screen.findByText('is back in your wallet')).toBeOnTheScreen();
    expect(await getBalanceCents(sharedServer, member)).toBe(100_000);
  });

  test('reports no refund while the provider has not confirmed a cancellation', async () => {
    const { transferId } = await renderSentETransfer();

    await recordCancellationRequest(transferId);

    expect(await screen.findByText('Cancelling')).toBeOnTheScreen();
    expect(screen.queryByText('is back in your wallet')).not.toBeOnTheScreen();
  });

  test('says that a deposit came before the cancellation', async () => {
    const { transferId } = await renderSentETransfer();
    await recordCancellationRequest(transferId);

    await sendETransferEvent(sharedServer, { transferId, status: 'completed' });

    expect(
      await screen.findByText('They deposited it before it could be cancelled'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['failed', 'recipient_declined', 'The recipient declined it'],
    ['cancelled', 'expired', 'It wasn’t deposited within 30 days'],
  ])(
    'explains the refund after the status %s with the reason %s',
    async (status, reason, expected) => {
      const { transferId } = await renderSentETransfer();

      await sendETransferEvent(sharedServer, { transferId, status, reason });

      expect(await screen.findByText(expected)).toBeOnTheScreen();
      expect(screen.getByText('is back in your wallet')).toBeOnTheScreen();
    },
  );

  test('disables the cancellation while offline', async () => {
    const { app } = await renderSentETransfer();

    app.goOffline();

    expect(screen.getByRole('button', { name: 'Cancel e-Transfer' })).toBeDisabled();
    expect(screen.getByText('Reconnect to cancel this e-Transfer.')).toBeOnTheScreen();
  });
});
