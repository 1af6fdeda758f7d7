import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notifications } from '@/domain/notifications/notification';
import { supportMessages } from '@/domain/support/supportMessage';
import { pressControl, typeInField } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { listMemberDocuments } from '@/tests/fixtures/documents';
import { createTestMember } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { sendSupportReply } from '@/tests/fixtures/support';

async function openChat() {
  const member = await createTestMember(sharedServer);
  const app = await renderApp({ member, url: '/help?tab=chat' });
  await screen.findByText('How can we help?');
  return { app, member };
}

/** Returns once a reply shows that the app has reconnected. */
async function sendDuringOutage(app, member, body) {
  await typeInField('Write a message', body);
  const sendButton = await screen.findByRole('button', { name: 'Send message', disabled: false });
  app.network.cutConnections();
  fireEvent.press(sendButton);
  await screen.findByText('Not sent');
  app.network.restoreConnections();
  await sendSupportReply(sharedServer, member, 'Hello again.');
  await screen.findByText('Hello again.');
}

async function listSentBodies(member) {
  const messages = await listMemberDocuments(sharedServer, supportMessages, member, {
    fromAgent: false,
  });
  return messages.map(({ body }) => body);
}

test('a sent message is stored without its surrounding spaces', async () => {
  const { member } = await openChat();

  await typeInField('Write a message', ' Where is my tip? ');
  await pressControl('Send message');

  await screen.findByText('Sent');
  expect(await listSentBodies(member)).toEqual(['Where is my tip?']);
});

test('a reply arrives live', async () => {
  const { member } = await openChat();

  await sendSupportReply(sharedServer, member, 'It arrived at noon.');

  expect(await screen.findByText('It arrived at noon.')).toBeOnTheScreen();
});

test('a failed message is not sent when the connection returns', async () => {
  const { app, member } = await openChat();
  await sendDuringOutage(app, member, 'Where is my tip?');

  await typeInField('Write a message', 'Never mind');
  await pressControl('Send message');

  await waitFor(async () => expect(await listSentBodies(member)).toEqual(['Never mind']));
});

test('a retried message is stored once', async () => {
  const { app, member } = await openChat();
  await sendDuringOutage(app, member, 'Where is my tip?');

  await pressControl('Try again');

  await screen.findByText('Sent');
  expect(await listSentBodies(member)).toEqual(['Where is my tip?']);
});

test('a message over the limit cannot be sent', async () => {
  await openChat();

  await typeInField('Write a message', 'a'.repeat(2_001));

  await screen.findByText('Too long to send: 2001 of 2000 characters.');
  expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
});

test('a reply is unread until the chat is opened', async () => {
  const member = await createTestMember(sharedServer);
  await sendSupportReply(sharedServer, member, 'It arrived at noon.');
  await renderApp({ member, url: '/help?tab=email' });

  await pressControl('Chat (1)', 'tab');

  await waitFor(async () =>
    expect(
      await listMemberDocuments(sharedServer, notifications, member, { readAt: null }),
    ).toEqual([]),
  );
});
