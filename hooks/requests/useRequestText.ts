import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { PendingRequest } from '@/stores/pendingRequestStore';

/** Returns a function that says what is known about a pending request. */
export function useRequestText(): (request: PendingRequest) => string {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return ({ name, status, amountCents = 0, recipientName = '' }) => {
    const outcome = status === 'completed' || status === 'cancelled' ? status : 'unknown';
    return t(`requests.byName.${name}.${outcome}`, {
      amount: formatMoney(amountCents),
      recipientName,
    });
  };
}
