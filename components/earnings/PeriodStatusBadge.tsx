import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common';
import { getLocalDate, type CalendarDate } from '@/domain/calendar';
import type { PayPeriod } from '@/domain/pay/payPeriod';
import { getPeriodStatus } from '@/domain/pay/paySummary';
import { useFormatters } from '@/hooks/common/useFormatters';

const badgePropsByStatus = {
  current: { tone: 'accent' },
  ended: { tone: 'accent' },
  overdue: { tone: 'warning' },
  paid: { tone: 'positive', icon: Check },
} as const;

interface PeriodStatusBadgeProps {
  period: PayPeriod;
  today: CalendarDate;
}

/** Draws nothing for a period that ended without wages, since it has no payday. */
export function PeriodStatusBadge({ period, today }: PeriodStatusBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const status = getPeriodStatus(period, today);
  if (status === 'empty') return null;

  const date = formatDate(period.settledAt ? getLocalDate(period.settledAt) : period.payday);
  return <Badge {...badgePropsByStatus[status]} label={t(`earnings.status.${status}`, { date })} />;
}
