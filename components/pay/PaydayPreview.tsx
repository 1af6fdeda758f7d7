import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, DetailRow, Panel, RowGroup } from '@/components/common';
import { radii, spacing } from '@/constants/layout';
import { previewSettlement } from '@/domain/pay/advanceRequest';
import { calculateTakenCents } from '@/domain/pay/availability';
import type { PayPeriod } from '@/domain/pay/payPeriod';
import { getWagesCents } from '@/domain/pay/settlement';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { useTheme } from '@/hooks/common/useTheme';

interface PaydayPreviewProps {
  period: PayPeriod;
  /** The advance that the member is about to take. */
  amountCents: number;
}

/** Splits the wages of a period into earlier advances, the new advance and the payday credit. */
export function PaydayPreview({ period, amountCents }: PaydayPreviewProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { colors } = useTheme();
  const { formatMoney, formatDate } = useFormatters();
  const { creditedCents } = previewSettlement(period, amountCents);
  const isGross = period.netPayCents === null;
  const segments = [
    { name: 'takenEarlier', cents: calculateTakenCents(period), color: colors.earlierAdvance },
    { name: 'takingNow', cents: amountCents, color: colors.accentIndicator },
    { name: 'leftForPayday', cents: creditedCents, color: colors.strongTrack },
  ] as const;
  // Large text shows only the first rows without scrolling, so `leftForPayday` then comes first.
  const legendSegments = hasLargeText ? [...segments].reverse() : segments;

  return (
    <Panel>
      <View accessible style={styles.heading}>
        <AppText weight="semibold">
          {t('pay.confirmation.payday', { payday: formatDate(period.payday) })}
        </AppText>
        <AppText variant="caption" tone="muted">
          {t(isGross ? 'pay.confirmation.earned' : 'pay.confirmation.netPay', {
            amount: formatMoney(getWagesCents(period)),
          })}
        </AppText>
      </View>
      <View style={styles.bar}>
        {segments
          .filter(({ cents }) => cents > 0)
          .map(({ name, cents, color }) => (
            <View key={name} style={[styles.segment, { backgroundColor: color, flex: cents }]} />
          ))}
      </View>
      <RowGroup variant="plain">
        {legendSegments
          .filter(({ name, cents }) => name !== 'takenEarlier' || cents > 0)
          .map(({ name, cents, color }) => (
            <DetailRow
              key={name}
              dotColor={color}
              label={t(`pay.confirmation.${name}`)}
              value={formatMoney(cents)}
            />
          ))}
      </RowGroup>
      <AppText variant="caption" tone="muted">
        {t(isGross ? 'pay.confirmation.grossNote' : 'pay.confirmation.netNote')}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  bar: { flexDirection: 'row', gap: 3, paddingBottom: spacing.xs, paddingTop: 14 },
  segment: { borderRadius: radii.pill, height: 8, minWidth: 8 },
});
