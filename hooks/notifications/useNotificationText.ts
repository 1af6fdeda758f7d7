import { useTranslation } from 'react-i18next';
import type { NotificationEvent } from '@/domain/notifications/notification';
import { useFormatters } from '@/hooks/common/useFormatters';

interface NotificationText {
  title: string;
  body: string;
}

/** Returns a function that describes an event in the current language, for the inbox and for alerts. */
export function useNotificationText(): (event: NotificationEvent) => NotificationText {
  const { t } = useTranslation('translation', { keyPrefix: 'notifications.events' });
  const { formatMoney } = useFormatters();

  return (event) => {
    if (event.kind === 'support_reply') {
      return { title: t('supportReply.title'), body: t('supportReply.body') };
    }
    const amount = formatMoney(event.amountCents);

    switch (event.kind) {
      case 'pay_available':
        return { title: t('payAvailable.title', { amount }), body: t('payAvailable.body') };
      case 'payday':
        return {
          title: t('payday.title'),
          body: event.amountCents > 0 ? t('payday.body', { amount }) : t('payday.noDepositBody'),
        };
      case 'deposit':
        return {
          title: t(`deposit.titles.${event.depositKind}`, { amount }),
          body:
            event.depositKind === 'auto_pay'
              ? t('deposit.autoPayBody')
              : t('deposit.body', { name: event.senderName }),
        };
      case 'purchase':
        return {
          title: t('purchase.title', { amount, name: event.merchant }),
          body: t('purchase.body'),
        };
      case 'decline':
        return {
          title: t('decline.title', { amount, name: event.merchant }),
          body: t(`decline.bodies.${event.declineReason}`),
        };
      case 'transfer_received':
        return {
          title: t('transferReceived.title', { amount, name: event.senderName }),
          body: t('transferReceived.body'),
        };
      case 'etransfer_outcome':
        return {
          title: t(`eTransfer.titles.${event.outcome}`, { name: event.recipientName }),
          body:
            event.outcome === 'completed'
              ? t('eTransfer.completedBody', { amount })
              : t('eTransfer.returnedBody', { amount }),
        };
      case 'cashback':
        return {
          title: t('cashback.title', { amount }),
          body: t('cashback.body', { name: event.brand }),
        };
      case 'dispute_outcome':
        return {
          title: t(`dispute.${event.outcome}.title`),
          body: t(`dispute.${event.outcome}.body`, { amount, name: event.merchant }),
        };
    }
  };
}
