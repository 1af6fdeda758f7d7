import { screen } from '@testing-library/react-native';
import { pressControl, typeInField } from '@/tests/app/support/interactions';
import { waitForVerificationCode } from '@/tests/fixtures/messages';
import { sharedServer } from '@/tests/fixtures/sharedServer';

export async function enterInvitationCode(invitationCode) {
  await typeInField('Invitation code from your employer', invitationCode);
  await pressControl('Continue');
}

/** Goes from Welcome to the code step, and returns the code that was sent. */
export async function openCodeStep({ invitationCode, contact }) {
  await enterInvitationCode(invitationCode);
  await typeInField(contact.includes('@') ? 'Email' : 'Mobile number', contact);
  await pressControl('Send code');
  await screen.findByText('Enter your code');
  return waitForVerificationCode(sharedServer, contact);
}

export async function openPasswordStep(invitation) {
  await typeInField('6-digit code', await openCodeStep(invitation));
  await screen.findByText('Create a password');
}

export async function submitFirstPassword(password = 'correct horse battery') {
  await typeInField('New password', password);
  await pressControl('Create password');
}
