import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common';
import { getLocalDate } from '@/domain/calendar';
import type { PayPeriod } from '@/domain/pay/payPeriod';
import type { PaySummary } from '@/domain/pay/paySummary';
import { useFormatters } from '@/hooks/common/useFormatters';

interface PeriodStatusBadgeProps {
  period: PayPeriod;
  summary: PaySummary;
}

export function PeriodStatusBadge({ period, summary }: PeriodStatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const date = formatDate(period.settledAt ? getLocalDate(period.settledAt) : period.payday);

  if (period.status === 'settled') {
    return <Badge tone="positive" icon={Check} label={t('earnings.status.paid', { date })} />;
  }
  if (summary.endedPeriods.some(({ id }) => id === period.id)) {
    return <Badge tone="accent" label={t('earnings.status.ended', { date })} />;
  }
  return (
    <Badge
      tone={period.id === summary.currentPeriod.id ? 'accent' : 'muted'}
      label={t('earnings.status.open', { date })}
    />
  );
}
