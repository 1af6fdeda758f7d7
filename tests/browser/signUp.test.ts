import pWaitFor from 'p-wait-for';
import { listConsoleProblems } from '@/dev/browser/previewPage';
import { createTestEmployer } from '@/tests/fixtures/employers';
import { inviteTestWorker } from '@/tests/fixtures/invitations';
import { generateEmail, generatePhoneNumber } from '@/tests/fixtures/members';
import { waitForMessage, waitForVerificationCode } from '@/tests/fixtures/messages';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { openPreview } from './support/openPreview';

const INVITATION_CODE_PATTERN = /(?<=invitation code is )[\w-]+/;

/** Returns the code in the invitation that the fake email or SMS provider printed. */
async function waitForInvitationCode(contact) {
  const { body } = await waitForMessage(sharedServer, contact, INVITATION_CODE_PATTERN);
  return INVITATION_CODE_PATTERN.exec(body)[0];
}

/** Returns the code that the fake card issuer printed for the card of `memberId`. */
function waitForActivationCode(memberId) {
  const { firestore } = sharedServer.database;
  return pWaitFor(async () => {
    const { docs } = await firestore.collection('devCards').where('memberId', '==', memberId).get();
    return docs.length > 0 && pWaitFor.resolveWith(docs[0].get('activationCode'));
  });
}

test.each([
  { channel: 'text message', contactLabel: 'Mobile number', generateContact: generatePhoneNumber },
  { channel: 'email', contactLabel: 'Email', generateContact: generateEmail },
])(
  'an invitation by $channel leads to an active card and Home',
  async ({ contactLabel, generateContact }) => {
    const contact = generateContact();
    const employer = await createTestEmployer(sharedServer);
    const { memberId } = await inviteTestWorker(sharedServer, employer, { contact });
    const page = await openPreview();
    const getButton = (name) => page.getByRole('button', { name, exact: true });
    const getField = (label) => page.getByLabel(label, { exact: true });

    await getField('Invitation code from your employer').fill(await waitForInvitationCode(contact));
    await getButton('Continue').click();
    await getField(contactLabel).fill(contact);
    await getButton('Send code').click();
    await getField('6-digit code').fill(await waitForVerificationCode(sharedServer, contact));
    await getField('New password').fill('correct horse battery');
    await getButton('Create password').click();

    await getButton('Type the code instead').click();
    await getField('Activation code').fill(await waitForActivationCode(memberId));
    await getButton('Activate').click();
    await page.getByText('Your card is ready').waitFor();
    await getButton('Not now').click();

    await getButton('Wallet balance, $0.00').waitFor();
    await getButton('Card').click();
    await page.getByText('Active', { exact: true }).waitFor();
    expect(await listConsoleProblems(page)).toEqual([]);
  },
);
