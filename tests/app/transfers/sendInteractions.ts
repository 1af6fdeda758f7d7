import { pressControl, typeInField } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { createSenderAndRecipient } from '@/tests/fixtures/transfers';

export async function lookUpMember(contact) {
  await typeInField('Their mobile number or email', contact);
  await pressControl('Find member');
}

export async function pressDigits(digits) {
  for (const digit of digits) await pressControl(digit);
}

/** Launches the app for a member with $50, and stops at the review of $20 to Daniel Okafor. */
export async function renderMemberTransferReview() {
  const { sender, recipient } = await createSenderAndRecipient(sharedServer);
  const app = await renderApp({ member: sender, url: '/send' });
  await lookUpMember(recipient.contact);
  await pressDigits('20');
  await pressControl('Review');
  return { app, sender, recipient };
}

/** Opens the e-Transfer tab and types $250 to Priya Nair, with `textByLabel` in place of the defaults. */
export async function fillETransferForm(textByLabel = {}) {
  const fields = {
    'Recipient’s name': 'Priya Nair',
    'Their mobile number or email': 'priya@example.com',
    Amount: '250',
    'Security question': 'Name of our street?',
    Answer: 'Marquette',
    ...textByLabel,
  };
  await pressControl('e-Transfer', 'tab');
  for (const [label, text] of Object.entries(fields)) await typeInField(label, text);
}
