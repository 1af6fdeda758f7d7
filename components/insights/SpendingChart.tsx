import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Amount, AppText } from '@/components/common';
import { maxFontScales } from '@/constants/fonts';
import { sizes, spacing } from '@/constants/layout';
import type { SpendingCategory } from '@/domain/categories';
import { calculateSlices, findSliceAt } from '@/domain/insights/chartSlices';
import type { CategorySpending } from '@/domain/insights/spending';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useInsightLabels } from '@/hooks/insights/useInsightLabels';
import { MIN_SLICE_TURN, RING_CENTER, STROKE_WIDTH } from './ringGeometry';
import { SpendingRing } from './SpendingRing';

interface SpendingChartProps {
  categories: CategorySpending[];
  totalLabel: string;
  totalCents: number;
  onSelect: (category: SpendingCategory) => void;
}

/** A ring of spending by category around its total. A tap on a slice selects its category. */
export function SpendingChart({
  categories,
  totalLabel,
  totalCents,
  onSelect,
}: SpendingChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { getShareLabel } = useInsightLabels();
  const slices = calculateSlices(categories, MIN_SLICE_TURN);

  const sliceDescriptions = categories
    .filter(({ share }) => share > 0)
    .map(({ category, spentCents, share }) => {
      const name = t(`transactions.categories.${category}`);
      return `${name} ${formatMoney(spentCents)} (${getShareLabel(share)})`;
    });
  const description =
    slices.length > 0
      ? t('insights.chartLabel', { slices: sliceDescriptions.join(', ') })
      : t('insights.emptyTitle');

  // The stroke is narrower than a touch target, so the chart's whole outer band accepts the tap.
  const tap = Gesture.Tap()
    .withTestId('chart-tap')
    .maxDistance(spacing.md)
    .runOnJS(true)
    .onEnd(({ x, y }) => {
      const [offsetX, offsetY] = [x - RING_CENTER, y - RING_CENTER];
      const isOnBand = Math.hypot(offsetX, offsetY) >= RING_CENTER - sizes.touchTarget;
      const slice = findSliceAt(slices, offsetX, offsetY);
      if (isOnBand && slice) onSelect(slice.category);
    });

  return (
    <View style={styles.chart}>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View accessible role="img" aria-label={description}>
          <SpendingRing slices={slices} />
        </View>
      </GestureDetector>
      <View style={[StyleSheet.absoluteFill, styles.total]}>
        <AppText
          variant="caption"
          tone="muted"
          align="center"
          maxFontSizeMultiplier={maxFontScales.heading}
          style={styles.totalLabel}
        >
          {totalLabel}
        </AppText>
        <Amount cents={totalCents} size="small" align="center" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center' },
  totalLabel: { paddingHorizontal: spacing.md },
  total: {
    justifyContent: 'center',
    paddingHorizontal: STROKE_WIDTH + spacing.md,
    pointerEvents: 'none',
  },
});
