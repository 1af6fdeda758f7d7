import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { AppText, Button } from '@/components/common';
import { previewSettlement } from '@/domain/pay/advanceRequest';
import type { PaySummary } from '@/domain/pay/paySummary';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { AdvanceAmount } from '@/hooks/pay/useAdvanceAmount';
import type { AdvanceConfirmation } from '@/hooks/pay/useAdvanceConfirmation';

interface GetPayFooterProps {
  summary: PaySummary;
  amount: AdvanceAmount;
  confirmation: AdvanceConfirmation;
}

/** The next step of Get pay: the confirmation, or another screen while nothing can be taken. */
export function GetPayFooter({ summary, amount, confirmation }: GetPayFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  const { blocker, currentPeriod } = summary;
  const { disabledReason } = confirmation.createAdvance;
  const amountCents = amount.amountCents ?? 0;
  const isDisabled = amount.error !== null || disabledReason !== null;

  if (blocker === 'paused' || blocker === 'personal_limit_reached') {
    return (
      <Button
        label={t('pay.changePersonalLimit')}
        variant="secondary"
        onPress={() => router.navigate('/settings/personal-limit')}
      />
    );
  }
  if (blocker) {
    return (
      <Button
        label={t('pay.seeEarnings')}
        variant="secondary"
        onPress={() => router.dismissTo('/earnings')}
      />
    );
  }
  return (
    <>
      {!isDisabled && (
        <AppText variant="label" tone="muted" align="center">
          <Trans
            i18nKey={
              currentPeriod.netPayCents === null ? 'pay.amount.leavesGross' : 'pay.amount.leavesNet'
            }
            values={{
              amount: formatMoney(previewSettlement(currentPeriod, amountCents).creditedCents),
              payday: formatDate(currentPeriod.payday),
            }}
            components={{ strong: <AppText variant="label" weight="semibold" /> }}
          />
        </AppText>
      )}
      <Button
        label={t('common.continue')}
        isDisabled={isDisabled}
        disabledReason={disabledReason}
        onPress={() => confirmation.openQuote(amountCents, summary)}
      />
    </>
  );
}
