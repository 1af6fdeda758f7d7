import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardLockRow } from '@/components/card/CardLockRow';
import { ReportLostRow } from '@/components/card/ReportLostRow';
import { ReportLostSheet } from '@/components/card/ReportLostSheet';
import { AppText, MenuRow, RowGroup } from '@/components/common';
import { UnresolvedRequestBanner } from '@/components/requests/UnresolvedRequestBanner';
import { spacing } from '@/constants/layout';
import { useMemberCards } from '@/hooks/card/useMemberCards';

/** Offers to lock or replace the current card, if that is the card ending in `cardLast4`. */
export function CardProtection({ cardLast4 }: { cardLast4?: string }): ReactElement | null {
  const { t } = useTranslation();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const card = useMemberCards().data?.currentCard;
  if (!card || card.last4 !== cardLast4) return null;

  return (
    <>
      <UnresolvedRequestBanner name="lockCard" />
      <UnresolvedRequestBanner name="reportLost" />
      {card.status === 'lost' ? (
        <RowGroup>
          <MenuRow
            icon={CreditCard}
            title={t('card.pending.replacement.title')}
            subtitle={t('disputes.cardBlocked', { last4: card.last4 })}
            onPress={() => router.replace('/card')}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <AppText variant="label" tone="muted" style={styles.message}>
            {t(card.status === 'locked' ? 'disputes.cardLocked' : 'disputes.lockOffer')}
          </AppText>
          <CardLockRow card={card} />
          <ReportLostRow onPress={() => setIsReportOpen(true)} />
        </RowGroup>
      )}
      <ReportLostSheet
        card={card}
        isFraudSuspected
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ message: { paddingVertical: spacing.lg } });
