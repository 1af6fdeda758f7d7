import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Screen, ScreenHeader, SunIllustration } from '@/components/common';
import { AutoPayExplanation } from '@/components/pay/AutoPayExplanation';
import { AutoPaySwitch } from '@/components/pay/AutoPaySwitch';
import { PaySettingSkeleton } from '@/components/pay/PaySettingSkeleton';
import { QueryView } from '@/components/queries/QueryView';
import { usePaySummary } from '@/hooks/pay/usePaySummary';

export default function AutoPayRoute(): ReactElement {
  const { t } = useTranslation();
  const result = usePaySummary();

  return (
    <Screen header={<ScreenHeader title={t('paySettings.autoPay.title')} />}>
      <QueryView result={result} skeleton={<PaySettingSkeleton />}>
        {(summary) => (
          <>
            <SunIllustration size="small" />
            <AppText role="heading" variant="heading" align="center">
              {t('paySettings.autoPay.headline')}
            </AppText>
            <AutoPaySwitch summary={summary} />
            {summary.hasEarlyAccess && <AutoPayExplanation summary={summary} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
