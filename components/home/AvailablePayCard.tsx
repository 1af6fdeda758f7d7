import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, AppText, BrandGradient, Button } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { PaySummary } from '@/domain/pay/paySummary';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { PaydayCountdown } from './PaydayCountdown';

export function AvailablePayCard({ summary }: { summary: PaySummary }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasLargeText = useHasLargeText();
  const isHidden = usePreferencesStore((state) => state.isBalanceHidden);
  const { availableCents, blocker, nextPaydayPeriod, today } = summary;
  // An overdue payday has its own banner and row.
  const hasCountdown = nextPaydayPeriod !== null && nextPaydayPeriod.payday >= today;

  return (
    <BrandGradient style={styles.card}>
      <View style={hasLargeText ? styles.column : styles.row}>
        <View accessible style={!hasLargeText && styles.amount}>
          <AppText variant="label" weight="medium" tone="onAccent">
            {t('home.available')}
          </AppText>
          <Amount cents={availableCents} size="small" tone="onAccent" isHidden={isHidden} />
        </View>
        <Button
          label={t('home.getPay')}
          variant="inverse"
          size="compact"
          isDisabled={isOffline}
          onPress={() => router.navigate('/get-pay')}
        />
      </View>
      {blocker && (
        <AppText variant="label" tone="onAccent" style={!hasLargeText && styles.blocker}>
          {t(`pay.blockers.${blocker}.title`)}
        </AppText>
      )}
      {hasCountdown && <PaydayCountdown period={nextPaydayPeriod} today={today} />}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  column: { gap: spacing.sm },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'space-between',
  },
  // The button wraps under the amount when it would leave less than `flexBasis`.
  amount: { flexBasis: 120, flexGrow: 1, minWidth: 0 },
  blocker: { marginTop: -spacing.md },
});
