import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardLockRow } from '@/components/card/CardLockRow';
import { AppText, RowGroup } from '@/components/common';
import { spacing } from '@/constants/layout';
import { getNextCardStatus } from '@/domain/card/cardState';
import { useMemberCards } from '@/hooks/card/useMemberCards';

/** The lock switch of the current card, if that is the card ending in `cardLast4` and it can lock. */
export function CardLockOffer({ cardLast4 }: { cardLast4?: string }): ReactElement | null {
  const { t } = useTranslation();
  const card = useMemberCards().data?.currentCard;
  if (!card || card.last4 !== cardLast4 || !getNextCardStatus(card.status, 'lock')) return null;

  return (
    <RowGroup>
      <AppText variant="label" tone="muted" style={styles.message}>
        {t(card.status === 'locked' ? 'disputes.cardLocked' : 'disputes.lockOffer')}
      </AppText>
      <CardLockRow card={card} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ message: { paddingVertical: spacing.lg } });
