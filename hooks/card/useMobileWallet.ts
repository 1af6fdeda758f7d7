import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGateways } from '@/hooks/common/useGateways';
import { useToast } from '@/hooks/common/useToast';
import { useServerAction } from '@/hooks/requests/useServerAction';
import type { ProvisioningResult } from '@/services/device/walletProvisioning';

interface MobileWallet {
  addCard: () => void;
  isPending: boolean;
  disabledReason: string | null;
  /** True once the phone has answered that the app cannot add the card itself. */
  areManualStepsOpen: boolean;
  closeManualSteps: () => void;
}

/** Adds a card to the phone's mobile wallet and tells the member the result. */
export function useMobileWallet(cardId: string, onAdded?: () => void): MobileWallet {
  const { t } = useTranslation();
  const toast = useToast();
  const { walletProvisioning } = useGateways();
  const [areManualStepsOpen, setAreManualStepsOpen] = useState(false);

  function showResult(result: ProvisioningResult): void {
    switch (result) {
      case 'added':
        toast.success(t('card.mobileWallet.added'));
        return onAdded?.();
      case 'cancelled':
        return toast.info(t('card.mobileWallet.cancelled'));
      case 'failed':
        return toast.error(t('card.mobileWallet.failed'));
      case 'unavailable':
        return setAreManualStepsOpen(true);
    }
  }

  const { submit, isPending, disabledReason } = useServerAction<void, ProvisioningResult>(
    () => walletProvisioning.addCard(cardId),
    { onSuccess: showResult, onError: () => showResult('failed') },
  );

  return {
    addCard: submit,
    isPending,
    disabledReason,
    areManualStepsOpen,
    closeManualSteps: () => setAreManualStepsOpen(false),
  };
}
