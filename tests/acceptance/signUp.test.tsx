import { waitFor } from '@testing-library/react-native';
import { wallets } from '@/domain/ledger/wallet';
import { members } from '@/domain/members/member';
import { openPasswordStep, submitFirstPassword } from '@/tests/app/auth/signUpSteps';
import { renderApp } from '@/tests/app/support/renderApp';
import { createTestInvitation } from '@/tests/fixtures/invitations';
import { generatePhoneNumber } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';

test('check 1, Invitation: signing up with the invited number creates a member and an empty wallet', async () => {
  const invitation = await createTestInvitation(sharedServer, { contact: generatePhoneNumber() });
  const app = await renderApp();

  await openPasswordStep(invitation);
  await submitFirstPassword();

  await waitFor(() => expect(app.view.getPathname()).toBe('/card/activate'));
  const member = await sharedServer.database.getDocument(members, invitation.memberId);
  const wallet = await sharedServer.database.getDocument(wallets, invitation.memberId);
  expect(member).toMatchObject({ phone: invitation.contact, hasPassword: true });
  expect(wallet).toMatchObject({ balanceCents: 0, currency: 'CAD' });
});
