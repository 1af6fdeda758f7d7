import { act, screen, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';
import { pressControl } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { endSession } from '@/services/firebase/session';
import { useLockStore, unlockApp } from '@/stores/lockStore';
import { createTestMember } from '@/tests/fixtures/members';
import { addTestNotifications } from '@/tests/fixtures/notifications';
import { recordShift, sendDeposit } from '@/tests/fixtures/pay';
import { getSharedServerAt, sharedServer } from '@/tests/fixtures/sharedServer';

/** The bell shows the unread notification once the push gateway has its start time. */
async function launchWithUnreadNotification(server = sharedServer) {
  const member = await createTestMember(sharedServer);
  await addTestNotifications(server, member, [{ kind: 'support_reply' }]);
  const app = await renderApp({
    member,
    device: { notificationPresenter: { permission: 'granted' } },
  });
  await screen.findByRole('button', { name: 'Notifications, some unread' });
  return { app, member, presenter: app.device.notificationPresenter };
}

function expectAlertTitles(presenter, expectedTitles) {
  return waitFor(() =>
    expect(presenter.shownAlerts.map(({ title }) => title)).toEqual(expectedTitles),
  );
}

test('alerts only for a notification that arrives after the launch', async () => {
  const { member, presenter } = await launchWithUnreadNotification();

  await sendDeposit(sharedServer, member);

  await expectAlertTitles(presenter, ['You got $35.00 in tips']);
});

test('alerts for each notification of one commit', async () => {
  const { member, presenter } = await launchWithUnreadNotification();

  await addTestNotifications(sharedServer, member, [
    { kind: 'support_reply' },
    { kind: 'support_reply' },
  ]);

  await expectAlertTitles(presenter, ['Sunup support replied', 'Sunup support replied']);
});

test('does not repeat an alert when the next one arrives', async () => {
  const { member, presenter } = await launchWithUnreadNotification();
  await sendDeposit(sharedServer, member);
  await expectAlertTitles(presenter, ['You got $35.00 in tips']);

  await sendDeposit(sharedServer, member, { amountCents: 1_200 });

  await expectAlertTitles(presenter, ['You got $35.00 in tips', 'You got $12.00 in tips']);
});

test('does not alert for a notification that arrives an hour late', async () => {
  const { member, presenter } = await launchWithUnreadNotification(
    getSharedServerAt(subHours(new Date(), 2)),
  );

  await addTestNotifications(getSharedServerAt(subHours(new Date(), 1)), member, [
    { kind: 'support_reply' },
  ]);
  await sendDeposit(sharedServer, member);

  await expectAlertTitles(presenter, ['You got $35.00 in tips']);
});

test('does not alert for a muted kind', async () => {
  const { member, presenter } = await launchWithUnreadNotification();
  await pressControl('Notifications, some unread');
  await pressControl('Notification settings');
  await pressControl('Deposits', 'switch');
  await screen.findByRole('switch', { name: 'Deposits', checked: false, busy: false });

  await sendDeposit(sharedServer, member);
  await recordShift(sharedServer, member);

  await expectAlertTitles(presenter, ['$100.00 of your pay is available']);
});

test('a pressed alert opens its transaction', async () => {
  const { app, member } = await launchWithUnreadNotification();
  const { depositId } = await sendDeposit(sharedServer, member);

  await pressControl(/You got \$35\.00 in tips/);

  await waitFor(() => expect(app.view.getPathname()).toBe(`/transactions/${depositId}`));
});

test('an alert pressed while the app is locked opens after the unlock', async () => {
  const { app, presenter } = await launchWithUnreadNotification();
  app.device.push.emitMessage({ kind: 'support_reply' });
  app.device.biometrics.isOwnerRecognized = false;
  act(() => useLockStore.setState({ isLocked: true }));

  await act(async () => presenter.pressAlert(presenter.shownAlerts[0]));
  const lockedPathname = app.view.getPathname();
  unlockApp();

  await screen.findByText('How can we help?');
  expect([lockedPathname, app.view.getPathname()]).toEqual(['/', '/help']);
});

test('signing out dismisses the alerts', async () => {
  const { app, presenter } = await launchWithUnreadNotification();
  app.device.push.emitMessage({ kind: 'support_reply' });
  await expectAlertTitles(presenter, ['Sunup support replied']);

  await endSession(app.firebase, 'requested');

  expect(presenter.shownAlerts).toEqual([]);
});
