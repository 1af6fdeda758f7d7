import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ConfirmationSheet } from '@/components/common';
import type { Card } from '@/domain/card/card';
import { useToast } from '@/hooks/common/useToast';
import { useIdempotentCall } from '@/hooks/requests/useIdempotentCall';

interface ReportLostSheetProps {
  card: Card;
  isOpen: boolean;
  onClose: () => void;
  /** Omits the advice to lock the card and look for it. */
  isFraudSuspected?: boolean;
}

/** Keep it mounted when `card` becomes `lost`: that snapshot can arrive before the response. */
export function ReportLostSheet({
  card,
  isOpen,
  onClose,
  isFraudSuspected = false,
}: ReportLostSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const report = useIdempotentCall('reportLost', {
    onSuccess() {
      closeSheet();
      toast.success(t('card.reportLost.success'));
    },
  });

  function closeSheet(): void {
    report.reset();
    onClose();
  }

  // A pending sheet cannot be dismissed, so it closes while a response is overdue. A failure reopens it.
  useEffect(() => {
    if (isOpen && report.isConfirming) onClose();
  }, [isOpen, report.isConfirming, onClose]);

  return (
    <ConfirmationSheet
      isOpen={isOpen || report.errorMessage !== null}
      onClose={closeSheet}
      onConfirm={() => report.submit({ request: {} })}
      isDestructive
      icon={TriangleAlert}
      title={t('card.reportLost.question')}
      message={t('card.reportLost.consequence', { last4: card.last4 })}
      confirmLabel={t('card.reportLost.confirm')}
      cancelLabel={t('card.reportLost.cancel')}
      isPending={report.isPending}
      disabledReason={report.disabledReason}
      error={report.errorMessage}
    >
      {!isFraudSuspected && <Banner icon={Lock} message={t('card.reportLost.lockHint')} />}
    </ConfirmationSheet>
  );
}
