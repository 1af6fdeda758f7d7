import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, getSurfaceStyle, ListRow } from '@/components/common';
import { sizes } from '@/constants/layout';
import { toLocalMidnight } from '@/domain/calendar';
import { calculateLimitCents } from '@/domain/pay/availability';
import { isLateShift, isVoidedShift } from '@/domain/pay/earnings';
import { getApprovedCents, type Shift } from '@/domain/pay/shift';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { useHoursFormatter } from '@/hooks/earnings/useHoursFormatter';

interface ShiftRowProps {
  shift: Shift;
  /** 0 if the wages of the shift can no longer be taken early. */
  earlyAccessPct: number;
}

export function ShiftRow({ shift, earlyAccessPct }: ShiftRowProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { formatMoney, formatDate } = useFormatters();
  const formatHours = useHoursFormatter();
  const styles = useStyles();
  const { date, grossCents, previousGrossCents } = shift;
  const isVoided = isVoidedShift(shift);
  const isUnapproved = shift.status === 'recorded' && !isVoided;
  const unlockedCents = calculateLimitCents(getApprovedCents(shift), earlyAccessPct);

  function describeStatus(): string {
    if (isVoided) return t('earnings.shift.voided');
    if (isUnapproved) return t('earnings.shift.unapproved');
    if (previousGrossCents === null) return t('earnings.shift.approved');
    return t('earnings.shift.corrected', { amount: formatMoney(previousGrossCents) });
  }

  const title = t('earnings.shift.title', { hours: formatHours(shift.hours) });
  const status = isLateShift(shift)
    ? `${t('earnings.shift.late')} · ${describeStatus()}`
    : describeStatus();
  // The date tile does not grow with the text size.
  const subtitle = hasLargeText ? `${formatDate(date)} · ${status}` : status;
  const amount = formatMoney(isVoided ? (previousGrossCents ?? 0) : grossCents);
  const caption =
    unlockedCents > 0 ? t('earnings.shift.unlocked', { amount: formatMoney(unlockedCents) }) : null;

  return (
    <ListRow
      aria-label={[formatDate(date, 'weekdayMonthDay'), title, status, amount, caption]
        .filter(Boolean)
        .join(', ')}
      leading={
        <View style={styles.dateTile}>
          <AppText variant="micro" tone="muted" allowFontScaling={false} style={styles.weekday}>
            {formatDate(date, 'weekday')}
          </AppText>
          <AppText weight="semibold" allowFontScaling={false} style={styles.dayOfMonth}>
            {toLocalMidnight(date).getDate()}
          </AppText>
        </View>
      }
      title={title}
      subtitle={subtitle}
      subtitleTone={isUnapproved ? 'warning' : 'muted'}
      amount={amount}
      amountTone={isUnapproved ? 'muted' : undefined}
      isAmountStruck={isVoided}
      caption={caption}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dateTile: {
    ...getSurfaceStyle(colors),
    alignItems: 'center',
    borderRadius: 14,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  weekday: { fontSize: 10, textTransform: 'uppercase' },
  dayOfMonth: { lineHeight: 17 },
}));
