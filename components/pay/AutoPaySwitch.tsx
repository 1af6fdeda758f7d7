import { router } from 'expo-router';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  ConfirmationSheet,
  InlineMessage,
  MenuRow,
  RowGroup,
  SwitchRow,
} from '@/components/common';
import { spacing } from '@/constants/layout';
import type { PaySummary } from '@/domain/pay/paySummary';
import { useUpdatePreferences } from '@/hooks/account/useUpdatePreferences';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useToast } from '@/hooks/common/useToast';

/** Turning it on records consent to payday deductions, so it asks first. It can always be turned off. */
export function AutoPaySwitch({ summary }: { summary: PaySummary }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const toast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { submit, isPending, errorMessage, disabledReason } = useUpdatePreferences({
    onSuccess(_, { isAutoPayOn }) {
      setIsSheetOpen(false);
      toast.success(
        t(isAutoPayOn ? 'paySettings.autoPay.turnedOn' : 'paySettings.autoPay.turnedOff'),
      );
    },
  });
  const { member, employer, hasEarlyAccess, availableCents } = summary;
  const { autoPayConsentedAt, personalLimitCents } = member.preferences;
  const isOn = autoPayConsentedAt !== null;
  const isOffered = employer.autoPayEnabled && hasEarlyAccess;

  return (
    <View style={styles.section}>
      {member.status !== 'active' && <Banner title={t('errors.byCode.member_inactive')} />}
      {member.status === 'active' && !isOffered && (
        <Banner
          title={t('paySettings.autoPay.notOfferedTitle', { employerName: employer.name })}
          message={t(
            isOn ? 'paySettings.autoPay.suspendedMessage' : 'paySettings.autoPay.notOfferedMessage',
          )}
        />
      )}
      <RowGroup>
        <SwitchRow
          title={t('paySettings.autoPay.switchLabel')}
          subtitle={disabledReason ?? undefined}
          isOn={isOn}
          isPending={isPending}
          isDisabled={disabledReason !== null || (!isOffered && !isOn)}
          onChange={() => (isOn ? submit({ isAutoPayOn: false }) : setIsSheetOpen(true))}
        />
        {isOffered && (
          <MenuRow
            title={t('paySettings.personalLimit.title')}
            value={
              personalLimitCents === null
                ? t('settings.pay.noLimit')
                : formatMoney(personalLimitCents)
            }
            onPress={() => router.navigate('/settings/personal-limit')}
          />
        )}
      </RowGroup>
      {!isSheetOpen && <InlineMessage message={errorMessage} />}
      <ConfirmationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onConfirm={() => submit({ isAutoPayOn: true })}
        icon={Sunrise}
        title={t('paySettings.autoPay.confirmTitle')}
        message={t('paySettings.autoPay.confirmMessage')}
        confirmLabel={t('paySettings.autoPay.confirm')}
        cancelLabel={t('common.notNow')}
        isPending={isPending}
        disabledReason={disabledReason}
        error={errorMessage}
      >
        {availableCents > 0 && (
          <Banner
            title={t('paySettings.autoPay.confirmAvailable', {
              amount: formatMoney(availableCents),
            })}
          />
        )}
      </ConfirmationSheet>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md, paddingVertical: spacing.sm } });
