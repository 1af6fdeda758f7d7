import { subHours } from 'date-fns/subHours';
import { delayFirestore, disconnectNetwork } from '@/dev/browser/network';
import { configureFakeDevice } from '@/dev/browser/previewPage';
import { signIn } from '@/dev/browser/signIn';
import { createTestMember } from '@/tests/fixtures/members';
import { addTestNotifications } from '@/tests/fixtures/notifications';
import { sendDeposit } from '@/tests/fixtures/pay';
import { getSharedServerAt, sharedServer } from '@/tests/fixtures/sharedServer';
import { LONG_NAME } from '../longName';
import type { Scenes } from '../scene';

const transactionId = 'sample';
const eventsNewestFirst = [
  { kind: 'pay_available', amountCents: 9_600 },
  { kind: 'support_reply' },
  {
    kind: 'decline',
    transactionId,
    amountCents: 4_210,
    merchant: 'Trailhead Fuel',
    declineReason: 'card_locked',
  },
  { kind: 'purchase', transactionId, amountCents: 540, merchant: 'Café Boréal' },
  { kind: 'transfer_received', transactionId, amountCents: 2_000, senderName: 'Daniel O.' },
  { kind: 'payday', amountCents: 12_345_678, payPeriodStart: '2027-01-04' },
  { kind: 'cashback', transactionId, amountCents: 162, brand: 'Northfield Market' },
  {
    kind: 'etransfer_outcome',
    transferId: transactionId,
    amountCents: 7_500,
    outcome: 'expired',
    recipientName: LONG_NAME,
  },
  {
    kind: 'dispute_outcome',
    transactionId,
    amountCents: 8_999,
    merchant: 'Loom & Lake',
    outcome: 'approved',
  },
];

export const scenes: Scenes = {
  async inbox({ page, t, language, capture }) {
    const member = await createTestMember(sharedServer, { language });
    await signIn(page, member);
    await page.getByText(t('home.getPay')).first().waitFor();

    const releaseFirestore = await delayFirestore(page);
    await page.getByRole('button', { name: t('notifications.title') }).click();
    await capture('notifications-loading');
    await releaseFirestore();
    await page.getByText(t('notifications.inbox.emptyTitle')).waitFor();
    await capture('notifications-empty');

    for (const [index, event] of [...eventsNewestFirst.entries()].reverse()) {
      await addTestNotifications(getSharedServerAt(subHours(new Date(), 1 + index * 5)), member, [
        event,
      ]);
    }
    await page.getByText(t('notifications.events.payAvailable.body')).waitFor();
    await capture('notifications-unread');

    await page.getByRole('button', { name: t('notifications.permission.ask') }).click();
    const markAllButton = page.getByRole('button', { name: t('notifications.inbox.markAllRead') });
    await markAllButton.click();
    await markAllButton.waitFor({ state: 'hidden' });
    await sendDeposit(sharedServer, member);
    await page.getByRole('status').waitFor();
    await capture('notifications-alert');
    await page.getByRole('status').waitFor({ state: 'hidden' });
    await capture('notifications-inbox');

    const reconnect = await disconnectNetwork(page);
    await page.getByText(t('notifications.events.payAvailable.body')).hover();
    await page.mouse.wheel(0, 2_000);
    await capture('notifications-offline');
    await reconnect();

    await addTestNotifications(sharedServer, member, [{ kind: 'unreadable' }]);
    await page.getByText(t('common.loadFailedTitle')).waitFor();
    await capture('notifications-error');
  },

  async settings({ page, t, language, capture }) {
    await configureFakeDevice(page, { notificationPresenter: { permissionAnswer: 'blocked' } });
    await signIn(page, await createTestMember(sharedServer, { language }));
    await page.getByRole('button', { name: t('notifications.title') }).click();
    await page.getByRole('button', { name: t('notifications.settings.title') }).click();
    await page
      .getByRole('switch', { name: t('notifications.settings.kinds.purchase.title'), exact: true })
      .click();
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    await capture('notifications-settings');

    await page.getByRole('button', { name: t('notifications.permission.ask') }).click();
    await capture('notifications-settings-denied');

    await disconnectNetwork(page);
    await capture('notifications-settings-offline');
    await page.getByText(t('notifications.settings.footnote')).scrollIntoViewIfNeeded();
    await capture('notifications-settings-end');
  },
};
