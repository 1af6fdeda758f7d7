import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common';
import { radii, spacing } from '@/constants/layout';
import type { CalendarDate } from '@/domain/calendar';
import type { PeriodDates } from '@/domain/pay/paySchedule';
import { calculatePaydayCountdown } from '@/domain/pay/paySummary';
import { useFormatters } from '@/hooks/common/useFormatters';
import { createThemedStyles } from '@/hooks/common/useTheme';

interface PaydayCountdownProps {
  /** Its payday is `today` or later. */
  period: PeriodDates;
  today: CalendarDate;
}

/** One segment for each day between two paydays, for use on the brand gradient. */
export function PaydayCountdown({ period, today }: PaydayCountdownProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const { remainingDayCount, elapsedDayCount, totalDayCount } = calculatePaydayCountdown(
    period,
    today,
  );

  function formatRemainingTime(): string {
    if (remainingDayCount === 0) return t('home.payday.today');
    if (remainingDayCount === 1) return t('home.payday.tomorrow');
    return t('home.payday.inDays', { dayCount: remainingDayCount });
  }

  return (
    <View accessible style={styles.countdown}>
      <View style={styles.segments}>
        {Array.from({ length: totalDayCount }, (_, dayIndex) => (
          <View
            key={dayIndex}
            style={[styles.segment, dayIndex < elapsedDayCount && styles.elapsed]}
          />
        ))}
      </View>
      <View style={styles.captions}>
        <AppText variant="label" weight="semibold" tone="onAccent">
          {t('home.payday.date', { date: formatDate(period.payday, 'weekdayMonthDay') })}
        </AppText>
        <AppText variant="label" weight="medium" tone="onAccent">
          {formatRemainingTime()}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  countdown: { gap: 10 },
  segments: { flexDirection: 'row', gap: 3 },
  segment: { backgroundColor: colors.onAccentTrack, borderRadius: radii.pill, flex: 1, height: 5 },
  elapsed: { backgroundColor: colors.onAccent },
  captions: {
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
}));
