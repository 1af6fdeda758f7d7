import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, getSurfaceStyle, PressableScale } from '@/components/common';
import { radii, spacing } from '@/constants/layout';
import type { MemberOffer } from '@/domain/rewards/summary';
import { useFormatters } from '@/hooks/common/useFormatters';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { OfferIcon } from './OfferIcon';

interface OfferTileProps {
  offer: MemberOffer;
  onPress: () => void;
}

export function OfferTile({ offer, onPress }: OfferTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const { brand, category, ratePct, earnedCents, pendingCents } = offer;

  const subtitle =
    earnedCents > 0
      ? t('rewards.earnedAmount', { amount: formatMoney(earnedCents) })
      : t(`transactions.categories.${category}`);
  const pendingText =
    pendingCents > 0 ? t('rewards.pendingAmount', { amount: formatMoney(pendingCents) }) : null;
  const labelParts = [brand, t('rewards.rateDescription', { ratePct }), subtitle, pendingText];

  return (
    <PressableScale
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.header}>
        <OfferIcon offer={offer} />
        <AppText variant="section" tone="accent">
          {t('rewards.rate', { ratePct })}
        </AppText>
      </View>
      <AppText variant="detail" weight="medium" numberOfLines={2}>
        {brand}
      </AppText>
      <AppText variant="caption" tone="muted">
        {subtitle}
      </AppText>
      {pendingText !== null && (
        <AppText variant="caption" tone="accent">
          {pendingText}
        </AppText>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { ...getSurfaceStyle(colors), borderRadius: radii.panel, flexGrow: 1, gap: 1, padding: 13 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingBottom: spacing.sm,
  },
}));
