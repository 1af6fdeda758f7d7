import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Sheet } from '@/components/common';
import { useRequestText } from '@/hooks/requests/useRequestText';
import {
  isUnresolved,
  removePendingRequest,
  usePendingRequestStore,
} from '@/stores/pendingRequestStore';

/** Tells the member the outcome of a request whose screen closed before the server answered. */
export function RequestOutcomeSheet(): ReactElement {
  const { t } = useTranslation();
  const getRequestText = useRequestText();
  const request = usePendingRequestStore(({ requests }) =>
    requests.find((candidate) => !isUnresolved(candidate)),
  );

  function dismissOutcome(): void {
    if (request) void removePendingRequest(request.idempotencyKey);
  }

  return (
    <Sheet
      isOpen={request !== undefined}
      onClose={dismissOutcome}
      title={t(
        request?.status === 'completed' ? 'requests.completedTitle' : 'requests.cancelledTitle',
      )}
    >
      <AppText tone="muted" align="center">
        {request && getRequestText(request)}
      </AppText>
      <Button label={t('common.done')} onPress={dismissOutcome} />
    </Sheet>
  );
}
