import type { ReactElement } from 'react';
import { Amount, Screen, SkeletonRows } from '@/components/common';
import { OfflineBanner } from '@/components/connection/OfflineBanner';
import { QueryView } from '@/components/queries/QueryView';
import { UnresolvedRequestBanner } from '@/components/requests/UnresolvedRequestBanner';
import { useWallet } from '@/hooks/account/useAccount';

export default function HomeRoute(): ReactElement {
  const wallet = useWallet();

  return (
    <Screen hasGlow isTabScreen>
      <OfflineBanner updatedAt={wallet.updatedAt} />
      <UnresolvedRequestBanner />
      <QueryView result={wallet} skeleton={<SkeletonRows />}>
        {({ balanceCents }) => <Amount cents={balanceCents} />}
      </QueryView>
    </Screen>
  );
}
