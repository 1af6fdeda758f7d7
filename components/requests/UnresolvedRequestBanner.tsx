import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common';
import type { IdempotentCallableName } from '@/domain/api';
import { useRequestText } from '@/hooks/requests/useRequestText';
import { usePendingRequestStore } from '@/stores/pendingRequestStore';

/** Shown while the outcome of a request is unknown: any request, or only one to the callable `name`. */
export function UnresolvedRequestBanner({
  name,
}: {
  name?: IdempotentCallableName;
}): ReactElement | null {
  const { t } = useTranslation();
  const getRequestText = useRequestText();
  const request = usePendingRequestStore(({ requests }) =>
    requests
      .filter(({ status }) => status === 'confirming' || status === 'interrupted')
      .find((candidate) => !name || candidate.name === name),
  );
  if (!request) return null;

  return (
    <Banner
      variant="warning"
      icon={Hourglass}
      title={getRequestText(request)}
      message={t('requests.unknownMessage')}
    />
  );
}
