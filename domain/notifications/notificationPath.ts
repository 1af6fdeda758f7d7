import type { NotificationEvent } from './notification';

/** Returns the path of the screen that explains `event`. */
export function getNotificationPath(event: NotificationEvent): string {
  switch (event.kind) {
    case 'pay_available':
      return '/get-pay';
    case 'payday':
      return `/earnings?periodStart=${event.payPeriodStart}`;
    case 'etransfer_outcome':
      return `/transfers/${event.transferId}`;
    case 'support_reply':
      return '/help?tab=chat';
    default:
      return `/transactions/${event.transactionId}`;
  }
}
