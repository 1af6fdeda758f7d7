import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardOverview } from '@/components/card/CardOverview';
import { CardSkeleton } from '@/components/card/CardSkeleton';
import { Screen, ScreenHeader } from '@/components/common';
import { OfflineBanner } from '@/components/connection/OfflineBanner';
import { QueryView } from '@/components/queries/QueryView';
import { UnresolvedRequestBanner } from '@/components/requests/UnresolvedRequestBanner';
import { useMember } from '@/hooks/account/useAccount';
import { useMemberCards } from '@/hooks/card/useMemberCards';
import { combineResults } from '@/hooks/queries/queryResult';

export default function CardRoute(): ReactElement {
  const { t } = useTranslation();
  const result = combineResults({ member: useMember(), cards: useMemberCards() });
  const isActive = result.data?.cards.currentCard?.status === 'active';

  return (
    <Screen hasGlow={isActive} header={<ScreenHeader title={t('card.title')} />}>
      {result.status === 'ready' && <OfflineBanner updatedAt={result.updatedAt} />}
      <UnresolvedRequestBanner name="lockCard" />
      <UnresolvedRequestBanner name="reportLost" />
      <QueryView result={result} skeleton={<CardSkeleton />}>
        {({ member, cards }) => <CardOverview {...cards} cardholderName={member.displayName} />}
      </QueryView>
    </Screen>
  );
}
