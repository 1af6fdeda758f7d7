import { useTranslation } from 'react-i18next';
import { useGateways } from '@/hooks/common/useGateways';
import { useToast } from '@/hooks/common/useToast';
import type { BiometricKind } from '@/services/device/biometrics';
import { updateSession } from '@/stores/sessionStore';
import { usePasswordConfirmation, type PasswordPrompt } from './usePasswordConfirmation';

interface BiometricUnlockSetting {
  enableUnlock: () => void;
  disableUnlock: () => void;
  passwordSheetProps: PasswordPrompt;
}

/** Biometric unlock replaces the password when sending money, so enabling it needs the password. */
export function useBiometricUnlockSetting(kind: BiometricKind): BiometricUnlockSetting {
  const { t } = useTranslation();
  const { biometrics } = useGateways();
  const toast = useToast();
  const { runAfterConfirmation, sheetProps } = usePasswordConfirmation();

  async function authenticateAndEnable(): Promise<void> {
    if (!(await biometrics.authenticateOwner(t('security.biometrics.turnOnPrompt')))) {
      toast.info(t('security.biometrics.notTurnedOn'));
      return;
    }
    updateSession({ biometricUnlock: 'on' });
    const method = t(`security.biometrics.method.${kind}`);
    toast.success(t('security.biometrics.turnedOn', { method }));
  }

  return {
    enableUnlock: () => runAfterConfirmation(authenticateAndEnable),
    disableUnlock: () => updateSession({ biometricUnlock: 'off' }),
    passwordSheetProps: sheetProps,
  };
}
