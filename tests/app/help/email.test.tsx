import { screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { Linking } from 'react-native';
import { pressControl, typeInField } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { createTestMember, generatePhoneNumber } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';

async function writeEmail(member) {
  const app = await renderApp({ member, url: '/help?tab=email' });
  await typeInField('Subject', 'Missing tip');
  await typeInField('Message', 'Friday’s tip is missing.');
  return app;
}

function exhaustEmailRateLimit({ id }) {
  return sharedServer.database.firestore
    .doc(`supportEmailWindows/${id}`)
    .set({ id, emailCount: 5, expiresAt: addHours(new Date(), 1) });
}

test('a phone member must enter a reply address', async () => {
  await writeEmail(await createTestMember(sharedServer, { contact: generatePhoneNumber() }));

  await pressControl('Send email');

  expect(
    await screen.findByText('Enter the email address where you want our reply.'),
  ).toBeOnTheScreen();
});

test('a sent email leaves no draft', async () => {
  await writeEmail(await createTestMember(sharedServer));

  await pressControl('Send email');
  await screen.findByText('Your email is on its way');
  await pressControl('Chat', 'tab');
  await pressControl('Email', 'tab');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
});

test('an email that is confirmed after a restart leaves no draft', async () => {
  const app = await writeEmail(await createTestMember(sharedServer));
  app.network.interceptCalls('sendSupportEmail', 'holdRequest');
  await pressControl('Send email');
  await waitFor(() => expect(app.network.calls).toEqual(['sendSupportEmail']));
  await app.network.deliverHeldRequest();

  await app.restart('/help?tab=email');
  await screen.findByText('Your email to support was sent.');
  await pressControl('Done');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
});

test('a refused email keeps its draft after the member leaves the form', async () => {
  const member = await createTestMember(sharedServer);
  await exhaustEmailRateLimit(member);
  await writeEmail(member);

  await pressControl('Send email');
  await screen.findByText(/^That’s too many tries for now/);
  await pressControl('Chat', 'tab');
  await pressControl('Email', 'tab');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Friday’s tip is missing.');
});

test('the phone button dials the configured number', async () => {
  Linking.openURL.mockResolvedValue(undefined);
  await renderApp({ member: await createTestMember(sharedServer), url: '/help' });

  await pressControl('Call support at (800) 555-0199');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+18005550199');
});

test('a common question expands to its answer', async () => {
  await renderApp({ member: await createTestMember(sharedServer), url: '/help/questions' });

  await pressControl('How much can I send?');

  expect(await screen.findByText(/up to \$3,000 a day and \$10,000 a month/)).toBeOnTheScreen();
});
