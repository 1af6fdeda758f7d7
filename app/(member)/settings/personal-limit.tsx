import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '@/components/common';
import { PaySettingSkeleton } from '@/components/pay/PaySettingSkeleton';
import { PersonalLimitEditor } from '@/components/pay/PersonalLimitEditor';
import { QueryView } from '@/components/queries/QueryView';
import { usePaySummary } from '@/hooks/pay/usePaySummary';

export default function PersonalLimitRoute(): ReactElement {
  const { t } = useTranslation();
  const result = usePaySummary();
  // The editor draws its own `Screen`, because its footer needs the state of the form.
  if (result.status === 'ready') return <PersonalLimitEditor summary={result.data} />;

  return (
    <Screen header={<ScreenHeader title={t('paySettings.personalLimit.title')} />}>
      <QueryView result={result} skeleton={<PaySettingSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
