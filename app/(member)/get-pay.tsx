import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '@/components/common';
import { OfflineBanner } from '@/components/connection/OfflineBanner';
import { AdvanceAmountPicker } from '@/components/pay/AdvanceAmountPicker';
import { AdvanceBlockerNotice } from '@/components/pay/AdvanceBlockerNotice';
import { AdvanceConfirmationSheet } from '@/components/pay/AdvanceConfirmationSheet';
import { AvailabilityBreakdown } from '@/components/pay/AvailabilityBreakdown';
import { EarlyPayInfoButton } from '@/components/pay/EarlyPayInfoButton';
import { GetPayFooter } from '@/components/pay/GetPayFooter';
import { GetPaySkeleton } from '@/components/pay/GetPaySkeleton';
import { QueryView } from '@/components/queries/QueryView';
import { UnresolvedRequestBanner } from '@/components/requests/UnresolvedRequestBanner';
import { useAdvanceAmount } from '@/hooks/pay/useAdvanceAmount';
import { useAdvanceConfirmation } from '@/hooks/pay/useAdvanceConfirmation';
import { usePaySummary } from '@/hooks/pay/usePaySummary';
import { mapResult } from '@/hooks/queries/queryResult';

export default function GetPayRoute(): ReactElement {
  const { t } = useTranslation();
  const confirmation = useAdvanceConfirmation();
  // The listener can report an advance before its response, which would show a false limit error.
  const result = mapResult(usePaySummary(), (summary) => confirmation.quote?.summary ?? summary);
  const amount = useAdvanceAmount(result.data?.availableCents ?? 0);

  return (
    <Screen
      hasGlow
      header={
        <ScreenHeader
          title={t('pay.title')}
          right={result.data?.hasEarlyAccess && <EarlyPayInfoButton summary={result.data} />}
        />
      }
      footer={
        result.data && (
          <GetPayFooter summary={result.data} amount={amount} confirmation={confirmation} />
        )
      }
    >
      {result.status === 'ready' && <OfflineBanner updatedAt={result.updatedAt} />}
      {!confirmation.quote && <UnresolvedRequestBanner name="createAdvance" />}
      <QueryView result={result} skeleton={<GetPaySkeleton />}>
        {(summary) => (
          <>
            {summary.blocker ? (
              <AdvanceBlockerNotice blocker={summary.blocker} summary={summary} />
            ) : (
              <AdvanceAmountPicker amount={amount} availableCents={summary.availableCents} />
            )}
            {summary.hasEarlyAccess && <AvailabilityBreakdown summary={summary} />}
          </>
        )}
      </QueryView>
      <AdvanceConfirmationSheet confirmation={confirmation} />
    </Screen>
  );
}
