import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '@/components/common';
import { useSession } from '@/hooks/auth/useSession';
import { useBiometricKind } from '@/hooks/security/useBiometricKind';
import { useBiometricUnlockSetting } from '@/hooks/security/useBiometricUnlockSetting';
import { biometricIcons } from './biometricIcons';
import { PasswordConfirmationSheet } from './PasswordConfirmationSheet';

/** Offers biometric unlock once per session. It waits for Home, so that it interrupts no task. */
export function BiometricOfferSheet(): ReactElement {
  const { t } = useTranslation();
  const { biometricUnlock, isCardActivationDue } = useSession();
  const isOnHome = usePathname() === '/' && !isCardActivationDue;
  const enrolledKind = useBiometricKind();
  const kind = enrolledKind ?? 'generic';
  const method = t(`security.biometrics.method.${kind}`);
  const { enableUnlock, disableUnlock, passwordSheetProps } = useBiometricUnlockSetting(kind);

  function acceptOffer(): void {
    // The setting stays off, and the offer does not return, if the prompt is cancelled.
    disableUnlock();
    enableUnlock();
  }

  return (
    <>
      <ConfirmationSheet
        isOpen={biometricUnlock === 'notOffered' && isOnHome && Boolean(enrolledKind)}
        onClose={disableUnlock}
        onConfirm={acceptOffer}
        icon={biometricIcons[kind]}
        title={t('security.biometrics.offerTitle', { method })}
        message={t('security.biometrics.offerMessage', { method })}
        confirmLabel={t('security.biometrics.turnOn')}
        cancelLabel={t('common.notNow')}
      />
      <PasswordConfirmationSheet {...passwordSheetProps} />
    </>
  );
}
