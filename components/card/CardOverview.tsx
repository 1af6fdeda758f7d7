import { useState, type ReactElement } from 'react';
import type { MemberCards } from '@/hooks/card/useMemberCards';
import { CardControls } from './CardControls';
import { CardFace } from './CardFace';
import { CardHelpRows } from './CardHelpRows';
import { CardStatusBadge } from './CardStatusBadge';
import { NoCardState } from './NoCardState';
import { PendingCardPanel } from './PendingCardPanel';
import { ReportLostSheet } from './ReportLostSheet';
import { ZeroLiabilityNote } from './ZeroLiabilityNote';

interface CardOverviewProps extends MemberCards {
  cardholderName: string;
}

export function CardOverview({
  currentCard,
  pendingCard,
  cardholderName,
}: CardOverviewProps): ReactElement {
  const [isReportOpen, setIsReportOpen] = useState(false);
  const card = currentCard ?? pendingCard;

  if (!card) return <NoCardState />;

  return (
    <>
      <CardFace status={card.status} last4={card.last4} cardholderName={cardholderName} />
      <CardStatusBadge status={card.status} />
      {pendingCard && (
        <PendingCardPanel card={pendingCard} kind={currentCard ? 'replacement' : 'first'} />
      )}
      {card.status === 'active' || card.status === 'locked' ? (
        <CardControls card={card} onReportLost={() => setIsReportOpen(true)} />
      ) : (
        <CardHelpRows isCardLost={card.status === 'lost'} />
      )}
      <ZeroLiabilityNote />
      <ReportLostSheet card={card} isOpen={isReportOpen} onClose={() => setIsReportOpen(false)} />
    </>
  );
}
