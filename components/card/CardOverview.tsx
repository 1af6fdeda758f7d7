import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { MemberCards } from '@/hooks/card/useMemberCards';
import { CardControls } from './CardControls';
import { CardFace } from './CardFace';
import { CardHelpRows } from './CardHelpRows';
import { CardStatusBadge } from './CardStatusBadge';
import { NoCardState } from './NoCardState';
import { PendingCardPanel } from './PendingCardPanel';
import { ReportLostSheet } from './ReportLostSheet';

interface CardOverviewProps extends MemberCards {
  cardholderName: string;
}

export function CardOverview({
  currentCard,
  pendingCard,
  cardholderName,
}: CardOverviewProps): ReactElement {
  const { t } = useTranslation();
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
      <View style={styles.note}>
        <Icon icon={ShieldCheck} tone="accent" />
        <AppText variant="caption" tone="muted" style={styles.noteText}>
          {t('card.zeroLiability')}
        </AppText>
      </View>
      <ReportLostSheet card={card} isOpen={isReportOpen} onClose={() => setIsReportOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.panel,
    paddingTop: spacing.xs,
  },
  noteText: { flex: 1 },
});
