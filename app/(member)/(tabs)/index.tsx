import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common';
import { OfflineBanner } from '@/components/connection/OfflineBanner';
import { AvailablePayCard } from '@/components/home/AvailablePayCard';
import { BalanceToggle } from '@/components/home/BalanceToggle';
import { CardActivationReminder } from '@/components/home/CardActivationReminder';
import { HomeActions } from '@/components/home/HomeActions';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeSkeleton } from '@/components/home/HomeSkeleton';
import { IncomingPayRow } from '@/components/home/IncomingPayRow';
import { LatestTransactions } from '@/components/home/LatestTransactions';
import { OverduePaydayBanner } from '@/components/pay/OverduePaydayBanner';
import { QueryView } from '@/components/queries/QueryView';
import { UnresolvedRequestBanner } from '@/components/requests/UnresolvedRequestBanner';
import { useWallet } from '@/hooks/account/useAccount';
import { useLatestTransactions } from '@/hooks/home/useLatestTransactions';
import { usePaySummary } from '@/hooks/pay/usePaySummary';
import { combineResults } from '@/hooks/queries/queryResult';

export default function HomeRoute(): ReactElement {
  const { t } = useTranslation();
  const home = combineResults({
    wallet: useWallet(),
    summary: usePaySummary(),
    latestRows: useLatestTransactions(),
  });

  return (
    <Screen hasGlow isTabScreen header={<HomeHeader />}>
      {home.status === 'ready' && (
        <OfflineBanner updatedAt={home.updatedAt} message={t('home.offlineMessage')} />
      )}
      <UnresolvedRequestBanner />
      <QueryView result={home} skeleton={<HomeSkeleton />}>
        {({ wallet, summary, latestRows }) => (
          <>
            <BalanceToggle balanceCents={wallet.balanceCents} />
            <AvailablePayCard summary={summary} />
            <OverduePaydayBanner summary={summary} />
            {summary.endedPeriods.map((period) => (
              <IncomingPayRow key={period.id} period={period} summary={summary} />
            ))}
            <CardActivationReminder member={summary.member} />
            <HomeActions />
            <LatestTransactions rows={latestRows} />
          </>
        )}
      </QueryView>
      {/* Home is the only way to the card lock, so a failed query must not hide it. */}
      {home.status === 'error' && <HomeActions />}
    </Screen>
  );
}
