import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, SectionHeader } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { RewardsSummary } from '@/domain/rewards/summary';
import { useOfferColumnCount } from '@/hooks/rewards/useOfferColumnCount';
import { CashbackPanel } from './CashbackPanel';
import { EndedOffers } from './EndedOffers';
import { OfferSheet } from './OfferSheet';
import { OfferTile } from './OfferTile';

/** Half of the gap between two tiles. */
const CELL_PADDING = 5;

export function RewardsOverview({ summary }: { summary: RewardsSummary }): ReactElement {
  const { t } = useTranslation();
  const columnCount = useOfferColumnCount();
  const [selectedOfferId, setSelectedOfferId] = useState<string | null>(null);
  const { offers, endedOfferTotals, earnedCents, pendingCents } = summary;

  return (
    <>
      <FlashList
        data={offers}
        keyExtractor={({ id }) => id}
        numColumns={columnCount}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        renderItem={({ item: offer }) => (
          <View style={styles.cell}>
            <OfferTile offer={offer} onPress={() => setSelectedOfferId(offer.id)} />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.section}>
            <CashbackPanel earnedCents={earnedCents} pendingCents={pendingCents} />
            {offers.length > 0 && (
              <SectionHeader
                title={t('rewards.brandsTitle')}
                subtitle={t('rewards.brandsSubtitle')}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState title={t('rewards.emptyTitle')} message={t('rewards.emptyMessage')} />
        }
        ListFooterComponent={
          <View style={styles.section}>
            <EndedOffers totals={endedOfferTotals} />
          </View>
        }
      />
      <OfferSheet
        offer={offers.find(({ id }) => id === selectedOfferId)}
        onClose={() => setSelectedOfferId(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter - CELL_PADDING, paddingVertical: spacing.xs },
  cell: { flexGrow: 1, padding: CELL_PADDING },
  section: { gap: spacing.xl, paddingBottom: spacing.sm, paddingHorizontal: CELL_PADDING },
});
