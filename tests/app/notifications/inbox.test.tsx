import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { notificationKindSchema, notifications } from '@/domain/notifications/notification';
import { pressControl } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { listMemberDocuments } from '@/tests/fixtures/documents';
import { createTestMember } from '@/tests/fixtures/members';
import { addTestNotifications } from '@/tests/fixtures/notifications';
import { sendDeposit } from '@/tests/fixtures/pay';
import { sharedServer } from '@/tests/fixtures/sharedServer';

function expectNoUnreadNotifications(member) {
  return waitFor(async () =>
    expect(
      await listMemberDocuments(sharedServer, notifications, member, { readAt: null }),
    ).toHaveLength(0),
  );
}

test('a notification under the bell opens its transaction', async () => {
  const member = await createTestMember(sharedServer);
  const { depositId } = await sendDeposit(sharedServer, member);
  const app = await renderApp({ member });

  await pressControl('Notifications, some unread');
  await pressControl(/^Unread, You got \$35\.00 in tips, From Harbour & Pine/);

  await waitFor(() => expect(app.view.getPathname()).toBe(`/transactions/${depositId}`));
});

test('a payday notification returns to the Earnings tab', async () => {
  const member = await createTestMember(sharedServer);
  const payPeriodStart = member.employer.openPeriodStart;
  await addTestNotifications(sharedServer, member, [
    { kind: 'payday', amountCents: 16_000, payPeriodStart },
  ]);
  const app = await renderApp({ member });

  await pressControl('Notifications, some unread');
  await pressControl(/It’s payday, \$160\.00 is in your wallet/);

  await waitFor(() => expect(app.view.getPathname()).toBe('/earnings'));
  expect(router.canDismiss()).toBe(false);
});

test('opening a notification marks it read', async () => {
  const member = await createTestMember(sharedServer);
  await sendDeposit(sharedServer, member);
  await renderApp({ member, url: '/notifications' });

  await pressControl(/^Unread, You got/);

  await expectNoUnreadNotifications(member);
});

test('"Mark all read" includes the notifications beyond the first page', async () => {
  const member = await createTestMember(sharedServer);
  await addTestNotifications(sharedServer, member, Array(35).fill({ kind: 'support_reply' }));
  await renderApp({ member, url: '/notifications' });

  await pressControl('Mark all read');

  await expectNoUnreadNotifications(member);
});

test('the settings have a switch for every kind', async () => {
  await renderApp({ member: await createTestMember(sharedServer), url: '/settings/notifications' });

  expect(await screen.findAllByRole('switch', { checked: true })).toHaveLength(
    notificationKindSchema.options.length,
  );
});

test('a refused permission leads to the settings of the phone', async () => {
  await renderApp({
    member: await createTestMember(sharedServer),
    url: '/notifications',
    device: { notificationPresenter: { permissionAnswer: 'blocked' } },
  });

  await pressControl('Turn on');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('the settings say that an earlier refusal turned alerts off', async () => {
  await renderApp({
    member: await createTestMember(sharedServer),
    url: '/settings/notifications',
    device: { notificationPresenter: { permission: 'blocked' } },
  });

  expect(await screen.findByText('Alerts are off on this phone')).toBeOnTheScreen();
});
