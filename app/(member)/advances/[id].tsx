import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, navigateBack, Screen, ScreenHeader } from '@/components/common';
import { AdvanceReceipt, AdvanceReceiptSkeleton } from '@/components/pay/AdvanceReceipt';
import { ShareReceiptButton } from '@/components/pay/ShareReceiptButton';
import { QueryView } from '@/components/queries/QueryView';
import { useAdvance } from '@/hooks/pay/useAdvance';

export default function AdvanceReceiptRoute(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; isNew?: string }>();
  const result = useAdvance(params.id);
  const isNew = params.isNew === 'true';

  return (
    <Screen
      header={!isNew && <ScreenHeader title={t('pay.receipt.title')} />}
      footer={
        <>
          {isNew && <Button label={t('common.done')} onPress={navigateBack} />}
          {result.data && <ShareReceiptButton advance={result.data} />}
        </>
      }
    >
      <QueryView result={result} skeleton={<AdvanceReceiptSkeleton />}>
        {(advance) =>
          advance ? (
            <AdvanceReceipt advance={advance} isNew={isNew} />
          ) : (
            <EmptyState
              title={t('pay.receipt.notFoundTitle')}
              message={t('pay.receipt.notFoundMessage')}
              action={{ label: t('pay.seeEarnings'), onPress: () => router.dismissTo('/earnings') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
