import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  DetailRow,
  MaskedCardNumber,
  Panel,
  RowGroup,
  SectionHeader,
} from '@/components/common';
import { spacing } from '@/constants/layout';
import { getLocalDate } from '@/domain/calendar';
import type { Card } from '@/domain/card/card';
import { useFormatters } from '@/hooks/common/useFormatters';

interface PendingCardPanelProps {
  card: Card;
  kind: 'first' | 'replacement';
}

/** Says where an inactive card is, and leads to its activation. */
export function PendingCardPanel({ card, kind }: PendingCardPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();

  return (
    <Panel style={styles.panel}>
      <SectionHeader
        title={t(`card.pending.${kind}.title`)}
        subtitle={t(`card.pending.${kind}.message`)}
      />
      {kind === 'replacement' && (
        <RowGroup variant="plain" style={styles.details}>
          <DetailRow
            label={t('card.pending.ordered')}
            value={formatRelativeDate(getLocalDate(card.createdAt))}
          />
          {card.last4 !== null && (
            <DetailRow
              label={t('card.pending.newCard')}
              value={<MaskedCardNumber last4={card.last4} />}
            />
          )}
        </RowGroup>
      )}
      <Button
        label={t(`card.pending.${kind}.action`)}
        onPress={() => router.push('/card/activate')}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
  details: { marginVertical: -spacing.sm },
});
