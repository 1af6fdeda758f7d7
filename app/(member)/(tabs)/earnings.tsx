import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Skeleton, SkeletonRows, TabHeader } from '@/components/common';
import { OfflineBanner } from '@/components/connection/OfflineBanner';
import { PeriodBrowser } from '@/components/earnings/PeriodBrowser';
import { QueryView } from '@/components/queries/QueryView';
import { usePaySummary } from '@/hooks/pay/usePaySummary';

export default function EarningsRoute(): ReactElement {
  const { t } = useTranslation();
  const result = usePaySummary();

  return (
    <Screen isTabScreen header={<TabHeader title={t('navigation.earnings')} />}>
      {result.status === 'ready' && <OfflineBanner updatedAt={result.updatedAt} />}
      <QueryView
        result={result}
        skeleton={
          <>
            <Skeleton height={296} />
            <SkeletonRows />
          </>
        }
      >
        {(summary) => <PeriodBrowser summary={summary} />}
      </QueryView>
    </Screen>
  );
}
