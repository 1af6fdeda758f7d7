import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { AppText } from '@/components/common';
import { brandColors } from '@/constants/colors';
import { maxFontScales } from '@/constants/fonts';
import { radii, spacing } from '@/constants/layout';
import { timings } from '@/constants/motion';
import type { CalendarDate } from '@/domain/calendar';
import type { DailyWages } from '@/domain/pay/earnings';
import { useFormatters } from '@/hooks/common/useFormatters';
import { createThemedStyles } from '@/hooks/common/useTheme';

const CHART_HEIGHT = 68;
const MIN_BAR_HEIGHT = 6;

interface DailyWagesChartProps {
  days: DailyWages[];
  today: CalendarDate;
}

/** A bar for each day: solid for approved wages, dashed for wages that wait for approval. */
export function DailyWagesChart({ days, today }: DailyWagesChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  const styles = useStyles();
  const barScale = useSharedValue(0);
  const barScaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: barScale.get() }] }));
  useEffect(() => barScale.set(withTiming(1, timings.slow)), [barScale]);

  const maxCents = Math.max(...days.map((day) => day.approvedCents + day.unapprovedCents));
  const getBarHeight = (cents: number): number =>
    Math.max(MIN_BAR_HEIGHT, (cents / maxCents) * CHART_HEIGHT);

  function describeBar(
    kind: 'approved' | 'unapproved',
    date: CalendarDate,
    cents: number,
  ): string[] {
    const values = { date: formatDate(date, 'weekdayMonthDay'), amount: formatMoney(cents) };
    return cents > 0 ? [t(`earnings.chart.${kind}`, values)] : [];
  }

  const descriptions = days.flatMap(({ date, approvedCents, unapprovedCents }) => [
    ...describeBar('approved', date, approvedCents),
    ...describeBar('unapproved', date, unapprovedCents),
  ]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('earnings.chart.label', {
        days: descriptions.join(' ') || t('earnings.chart.empty'),
      })}
      style={styles.chart}
    >
      <Animated.View style={[styles.row, styles.bars, barScaleStyle]}>
        {days.map(({ date, approvedCents, unapprovedCents }) => (
          <View key={date} style={styles.column}>
            {unapprovedCents > 0 && (
              <View
                style={[styles.bar, styles.unapproved, { height: getBarHeight(unapprovedCents) }]}
              />
            )}
            {approvedCents > 0 && (
              <LinearGradient
                colors={[brandColors.yellow, brandColors.orange]}
                style={[styles.bar, { height: getBarHeight(approvedCents) }]}
              />
            )}
            {approvedCents + unapprovedCents === 0 && <View style={styles.emptyBar} />}
          </View>
        ))}
      </Animated.View>
      <View style={styles.row}>
        {days.map(({ date }) => (
          <AppText
            key={date}
            variant="micro"
            tone={date === today ? 'default' : 'muted'}
            weight={date === today ? 'semibold' : 'regular'}
            align="center"
            maxFontSizeMultiplier={maxFontScales.heading}
            style={styles.column}
          >
            {formatDate(date, 'weekdayInitial')}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { gap: 6 },
  row: { columnGap: '2%', flexDirection: 'row' },
  bars: { alignItems: 'flex-end', transformOrigin: 'bottom' },
  column: { flex: 1, gap: spacing.xxs },
  bar: { borderRadius: 6 },
  unapproved: { borderColor: colors.accentIndicator, borderStyle: 'dashed', borderWidth: 1 },
  emptyBar: { backgroundColor: colors.track, borderRadius: radii.pill, height: 4 },
}));
