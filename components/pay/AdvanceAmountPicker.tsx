import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Chip, Slider } from '@/components/common';
import { spacing } from '@/constants/layout';
import { ADVANCE_PRESETS_CENTS } from '@/domain/pay/advanceRequest';
import { MIN_ADVANCE_CENTS } from '@/domain/pay/availability';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { AdvanceAmount } from '@/hooks/pay/useAdvanceAmount';
import { AdvanceAmountField } from './AdvanceAmountField';

const SLIDER_STEP_CENTS = 500;

interface AdvanceAmountPickerProps {
  amount: AdvanceAmount;
  availableCents: number;
}

export function AdvanceAmountPicker({
  amount,
  availableCents,
}: AdvanceAmountPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatShortMoney } = useFormatters();
  const { amountCents, error, isIncomplete, selectAmount } = amount;
  const limits = {
    minimum: formatMoney(MIN_ADVANCE_CENTS),
    available: formatMoney(availableCents),
  };

  return (
    <View style={styles.picker}>
      <View style={styles.amount}>
        <AdvanceAmountField amount={amount} />
        {error ? (
          <Badge
            icon={CircleAlert}
            tone={isIncomplete ? 'muted' : 'negative'}
            label={t(`pay.amount.errors.${error}`, limits)}
            isAlert={!isIncomplete}
          />
        ) : (
          <Badge icon={Zap} tone="positive" label={t('pay.amount.instant')} />
        )}
      </View>
      <Slider
        label={t('pay.amount.sliderLabel')}
        value={amountCents ?? 0}
        onChange={selectAmount}
        min={MIN_ADVANCE_CENTS}
        max={availableCents}
        step={SLIDER_STEP_CENTS}
        formatValue={formatShortMoney}
      />
      <View style={styles.presets}>
        {ADVANCE_PRESETS_CENTS.map((presetCents) => (
          <Chip
            key={presetCents}
            variant="preset"
            label={formatShortMoney(presetCents)}
            isDisabled={presetCents > availableCents}
            onPress={() => selectAmount(presetCents)}
          />
        ))}
        <Chip
          variant="preset"
          label={t('pay.amount.max')}
          aria-label={t('pay.amount.maxLabel', { amount: limits.available })}
          onPress={() => selectAmount(availableCents)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md, paddingBottom: spacing.sm, paddingTop: spacing.lg },
  amount: { gap: spacing.xs },
  presets: { flexDirection: 'row', gap: spacing.sm },
});
