import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SubmitButton } from '@/components/requests/SubmitButton';
import {
  AppText,
  Button,
  Chip,
  DetailRow,
  FormAmountField,
  navigateBack,
  RowGroup,
  Screen,
  ScreenHeader,
} from '@/components/common';
import { DiscardChangesSheet } from '@/components/navigation/DiscardChangesSheet';
import { spacing } from '@/constants/layout';
import { MAX_AMOUNT_CENTS } from '@/domain/money';
import { calculateAvailableCents, calculateTakenCents } from '@/domain/pay/availability';
import type { PaySummary } from '@/domain/pay/paySummary';
import { useFormatters } from '@/hooks/common/useFormatters';
import { usePersonalLimitForm } from '@/hooks/pay/usePersonalLimitForm';

const LIMIT_PRESETS_CENTS = [10_000, 20_000, 30_000, 50_000];

export function PersonalLimitEditor({ summary }: { summary: PaySummary }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatShortMoney } = useFormatters();
  const { member, employer, currentPeriod, hasEarlyAccess } = summary;
  // The listener reports a write before the server accepts it, which would change the buttons.
  const [initialLimitCents] = useState(member.preferences.personalLimitCents);
  const { form, typedLimitCents, updatePreferences, selectPreset, saveLimit, removeLimit } =
    usePersonalLimitForm(initialLimitCents, navigateBack);
  const { isPending, isSuccess, errorMessage, disabledReason } = updatePreferences;

  return (
    <Screen
      header={<ScreenHeader title={t('paySettings.personalLimit.title')} />}
      footer={
        <>
          <SubmitButton
            label={t('paySettings.personalLimit.save')}
            action={updatePreferences}
            onPress={saveLimit}
          />
          {initialLimitCents !== null && (
            <Button
              label={t('paySettings.personalLimit.remove')}
              variant="destructiveText"
              isDisabled={isPending || disabledReason !== null}
              onPress={removeLimit}
            />
          )}
        </>
      }
    >
      <View style={styles.introduction}>
        <AppText role="heading" variant="heading">
          {t('paySettings.personalLimit.headline')}
        </AppText>
        <AppText variant="detail" tone="muted">
          {t('paySettings.personalLimit.description')}
        </AppText>
      </View>
      <FormAmountField
        control={form.control}
        name="limit"
        label={t('paySettings.personalLimit.fieldLabel')}
        hint={t('paySettings.personalLimit.hint')}
        invalidMessage={t('paySettings.personalLimit.invalid', {
          maximum: formatShortMoney(MAX_AMOUNT_CENTS),
        })}
        error={errorMessage}
        enterKeyHint="done"
        selectTextOnFocus
        onSubmitEditing={saveLimit}
      />
      <View style={styles.presets}>
        {LIMIT_PRESETS_CENTS.map((presetCents) => (
          <Chip
            key={presetCents}
            variant="preset"
            label={formatShortMoney(presetCents)}
            isSelected={presetCents === typedLimitCents}
            onPress={() => selectPreset(presetCents)}
          />
        ))}
      </View>
      {hasEarlyAccess && (
        <RowGroup>
          <DetailRow
            label={t('pay.breakdown.taken')}
            value={formatMoney(calculateTakenCents(currentPeriod))}
          />
          <DetailRow
            label={t(
              typedLimitCents === null
                ? 'pay.breakdown.available'
                : 'paySettings.personalLimit.availableWithLimit',
            )}
            value={formatMoney(
              calculateAvailableCents(
                currentPeriod,
                employer.earlyAccessPct,
                typedLimitCents ?? initialLimitCents,
              ),
            )}
            isEmphasized
          />
        </RowGroup>
      )}
      <DiscardChangesSheet hasChanges={form.formState.isDirty && !isPending && !isSuccess} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingVertical: spacing.md },
  presets: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.sm },
});
