import type { ReactElement } from 'react';
import { ActivationScreen } from '@/components/activation/ActivationScreen';
import { ActivationSkeleton } from '@/components/activation/ActivationSkeleton';
import { ActivationSteps } from '@/components/activation/ActivationSteps';
import { LockoutStep } from '@/components/activation/LockoutStep';
import { NothingToActivate } from '@/components/activation/NothingToActivate';
import { SuccessStep } from '@/components/activation/SuccessStep';
import { QueryView } from '@/components/queries/QueryView';
import { useCardActivation } from '@/hooks/activation/useCardActivation';
import { useMemberCards } from '@/hooks/card/useMemberCards';
import { useCountdown } from '@/hooks/common/useCountdown';

export default function ActivateCardRoute(): ReactElement {
  const cards = useMemberCards();
  const activation = useCardActivation();
  const pendingCard = cards.data?.pendingCard;
  const lockedUntil = pendingCard?.activationLockedUntil ?? null;
  const remainingTime = useCountdown(lockedUntil);
  // The response and the snapshot of the activated card arrive in either order.
  const latestCard = pendingCard ?? cards.data?.currentCard;

  if (activation.isSuccess && latestCard) return <SuccessStep card={latestCard} />;
  if (lockedUntil && remainingTime)
    return <LockoutStep lockedUntil={lockedUntil} remainingTime={remainingTime} />;
  if (pendingCard || activation.isPending) return <ActivationSteps activation={activation} />;

  return (
    <ActivationScreen>
      <QueryView result={cards} skeleton={<ActivationSkeleton />}>
        {({ currentCard }) => <NothingToActivate hasCard={currentCard !== null} />}
      </QueryView>
    </ActivationScreen>
  );
}
