import { useTranslation } from 'react-i18next';
import { getLocalDate } from '@/domain/calendar';
import { formatContact } from '@/domain/contact';
import type { ETransferReceipt } from '@/domain/transfers/receipt';
import type { TimelineStep } from '@/domain/transfers/timeline';
import { E_TRANSFER_EXPIRY_DAYS } from '@/domain/transfers/transfer';
import { useFormatters } from '@/hooks/common/useFormatters';

/** Returns the line under each step that the timeline of `transfer` can have. */
export function useTimelineCaptions(
  transfer: ETransferReceipt,
): Record<TimelineStep['name'], string | null> {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const { createdAt, expiresAt, finalizedAt, cancelRequestedAt, failureReason } = transfer;
  const contact = formatContact(transfer.recipient);
  const finalTime = finalizedAt && formatDateTime(finalizedAt);
  const reason = t(`transfers.timeline.failureReasons.${failureReason ?? 'provider_rejected'}`, {
    contact,
    dayCount: E_TRANSFER_EXPIRY_DAYS,
  });

  return {
    submitted: formatDateTime(createdAt),
    sending: contact,
    sent: contact,
    waiting: t('transfers.timeline.expiresOn', { date: formatDate(getLocalDate(expiresAt)) }),
    cancelling: t('transfers.timeline.refundPending'),
    expiring: t('transfers.timeline.refundPending'),
    deposited: cancelRequestedAt ? t('transfers.timeline.depositedBeforeCancellation') : finalTime,
    cancelled: t('transfers.timeline.notDeposited'),
    expired: reason,
    failed: reason,
    refunded: finalTime,
  };
}
