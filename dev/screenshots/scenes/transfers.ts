import { clickButton, waitForText } from '@/dev/browser/interactions';
import {
  delayCallable,
  disconnectNetwork,
  dropCallableResponse,
  failCallable,
} from '@/dev/browser/network';
import { expirePasswordEntry, signIn } from '@/dev/browser/signIn';
import { createTestMember, generatePhoneNumber } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { sendToMember, submitETransfer } from '@/tests/fixtures/transfers';
import { LONG_NAME } from '../longName';
import type { Scenes } from '../scene';

async function clickKeys(page, digits) {
  for (const digit of digits) await clickButton(page, digit);
}

async function fillETransferForm({ page, t }, textByField) {
  for (const [field, text] of Object.entries(textByField)) {
    await page.getByLabel(t(`transfers.form.${field}Label`), { exact: true }).fill(text);
  }
}

/** Opens Send for a member who has $482.60 and recent recipients on both tabs. */
async function openSendWithHistory({ page, t, language }) {
  const member = await createTestMember(sharedServer, { language, balanceCents: 77_260 });
  for (const displayName of ['Sophie Gagnon', 'Daniel Okafor']) {
    const options = { displayName, employer: member.employer, contact: generatePhoneNumber() };
    const recipient = await createTestMember(sharedServer, options);
    await sendToMember(sharedServer, member, recipient, { recipientContact: recipient.contact });
  }
  await submitETransfer(sharedServer, member);
  await signIn(page, member);
  await clickButton(page, t('home.actions.send'));
  await page.getByRole('heading', { name: t('transfers.recent.title'), exact: true }).waitFor();
}

function selectRecentMember(page) {
  return page.getByRole('button', { name: 'Daniel O., (514)' }).click();
}

export const scenes: Scenes = {
  async member(context) {
    const { page, t, capture } = context;
    const confirmButton = page.getByRole('dialog').getByRole('button', { name: /20[.,]00/ });
    await openSendWithHistory(context);
    await capture('send-recent');

    await page.getByLabel(t('transfers.form.contactLabel')).fill('nobody@example.com');
    await clickButton(page, t('transfers.lookup.submit'));
    await waitForText(page, t('transfers.lookup.notMemberTitle'));
    await capture('send-not-found');

    await selectRecentMember(page);
    await capture('send-amount-empty');
    await clickKeys(page, '2000');
    await capture('send-amount-too-high');
    await clickKeys(page, Array(2).fill(t('transfers.keypad.backspace')));
    await capture('send-amount');

    await clickButton(page, t('transfers.note.add'));
    await page.getByLabel(t('transfers.note.label'), { exact: true }).fill('Taxi');
    await capture('send-note');
    await clickButton(page, t('common.done'));
    await clickButton(page, t('transfers.review.open'));
    await capture('send-review');

    const releaseCall = await delayCallable(page, 'memberTransfer');
    await confirmButton.click();
    await capture('send-pending');
    await releaseCall();
    await waitForText(page, t('transfers.receipt.reference'));
    await capture('send-receipt');
  },

  async eTransfer(context) {
    const { page, t, capture } = context;
    const confirmButton = page.getByRole('dialog').getByRole('button', { name: /250[.,]00/ });
    await openSendWithHistory(context);
    await page.getByRole('tab', { name: t('transfers.tabs.etransfer') }).click();
    await capture('etransfer-form-empty');

    await fillETransferForm(context, { contact: 'priya@', answer: 'two words' });
    await clickButton(page, t('transfers.review.open'));
    await capture('etransfer-form-invalid');

    await clickButton(page, t('transfers.recent.sendTo', { name: 'Priya Nair' }));
    await fillETransferForm(context, {
      amount: '250',
      question: 'Name of our street?',
      answer: 'Marquette',
    });
    await capture('etransfer-form');
    await clickButton(page, t('transfers.review.open'));
    await capture('etransfer-review');

    const stopFailing = await failCallable(page, 'eTransfer', {
      errorCode: 'daily_limit_exceeded',
      availableCents: 10_000,
    });
    await confirmButton.click();
    await page.getByRole('dialog').getByRole('alert').waitFor();
    await capture('etransfer-refused');
    await stopFailing();

    await clickButton(page, t('common.edit'));
    await clickButton(page, t('transfers.review.open'));
    await confirmButton.click();
    await waitForText(page, t('transfers.timeline.steps.sent'));
    await capture('etransfer-waiting');
    await clickButton(page, t('transfers.cancel.open'));
    await capture('etransfer-cancel');
    await clickButton(page, t('transfers.cancel.confirm'));
    await waitForText(page, t('transfers.timeline.steps.refunded'));
    await capture('etransfer-cancelled');
  },

  async largeAmount({ page, t, language, capture }) {
    const member = await createTestMember(sharedServer, { language, balanceCents: 12_345_678 });
    const recipient = await createTestMember(sharedServer, { displayName: LONG_NAME });
    await signIn(page, member);
    await expirePasswordEntry(page);
    await page.goto('/send');
    await waitForText(page, t('transfers.recent.emptyTitle'));
    await capture('send-empty');

    await page.getByLabel(t('transfers.form.contactLabel')).fill(recipient.contact);
    await clickButton(page, t('transfers.lookup.submit'));
    await clickKeys(page, [...'123456', t('transfers.keypad.decimal'), ...'78']);
    await capture('send-amount-large');
    await clickButton(page, t('transfers.review.open'));
    await capture('send-review-large');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /456[.,]78/ })
      .click();
    await capture('send-password');
  },

  async badConnection(context) {
    const { page, t, capture } = context;
    await openSendWithHistory(context);
    await selectRecentMember(page);
    await clickKeys(page, '20');
    await clickButton(page, t('common.back'));
    await capture('send-discard');
    await clickButton(page, t('requests.discard.keepEditing'));

    const reconnect = await disconnectNetwork(page);
    await waitForText(page, t('connection.offline'));
    await capture('send-offline');
    await reconnect();

    await dropCallableResponse(page, 'memberTransfer');
    const releaseCall = await delayCallable(page, 'cancelUncommittedRequest');
    await clickButton(page, t('transfers.review.open'));
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /20[.,]00/ })
      .click();
    await waitForText(page, t('requests.unknownMessage'));
    await capture('send-confirming');
    await clickButton(page, t('transfers.review.leave'));
    await capture('send-confirming-home');
    await releaseCall();
    await waitForText(page, t('requests.completedTitle'));
    await capture('send-outcome');
  },
};
