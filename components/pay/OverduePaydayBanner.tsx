import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common';
import type { PaySummary } from '@/domain/pay/paySummary';
import { useFormatters } from '@/hooks/common/useFormatters';

/** Draws nothing unless the next payday has passed without a settlement. */
export function OverduePaydayBanner({ summary }: { summary: PaySummary }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { employer, nextPaydayPeriod, today } = summary;
  if (!nextPaydayPeriod || nextPaydayPeriod.payday >= today) return null;

  return (
    <Banner
      variant="warning"
      title={t('home.overduePayday.title', { payday: formatDate(nextPaydayPeriod.payday) })}
      message={t('home.overduePayday.message', { employerName: employer.name })}
      action={{
        label: t('home.overduePayday.action'),
        onPress: () => router.navigate('/help?tab=chat'),
      }}
    />
  );
}
