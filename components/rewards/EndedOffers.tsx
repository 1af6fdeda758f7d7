import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconCircle, ListRow, SectionHeader } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { CashbackTotal } from '@/domain/rewards/cashback';
import { useFormatters } from '@/hooks/common/useFormatters';

/** The member's cash back from brands whose offer has ended. */
export function EndedOffers({ totals }: { totals: CashbackTotal[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (totals.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeader title={t('rewards.endedTitle')} />
      {totals.map(({ id, brand, earnedCents, pendingCents }) => (
        <ListRow
          key={id}
          leading={<IconCircle icon={Store} tone="muted" />}
          title={brand}
          subtitle={t('rewards.earnedAmount', { amount: formatMoney(earnedCents) })}
          caption={
            pendingCents > 0
              ? t('rewards.pendingAmount', { amount: formatMoney(pendingCents) })
              : null
          }
          captionTone="accent"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs, paddingTop: spacing.lg } });
