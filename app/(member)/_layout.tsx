import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { RequestOutcomeSheet } from '@/components/requests/RequestOutcomeSheet';
import { BiometricOfferSheet } from '@/components/security/BiometricOfferSheet';
import { useCardActivationStep } from '@/hooks/auth/useCardActivationStep';
import { useStackOptions } from '@/hooks/common/useStackOptions';
import { useNotificationAlerts } from '@/hooks/notifications/useNotificationAlerts';
import { useInterruptedRequestRecovery } from '@/hooks/requests/useInterruptedRequestRecovery';
import { useLanguagePreference } from '@/hooks/settings/useLanguagePreference';
import { useLockStore } from '@/stores/lockStore';

/** Puts the tabs under a screen that a link opens, so that back leads to Home. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout(): ReactElement {
  useCardActivationStep();
  useInterruptedRequestRecovery();
  useLanguagePreference();
  useNotificationAlerts(useLockStore((state) => state.isLocked));

  return (
    <>
      <Stack screenOptions={useStackOptions()} />
      <RequestOutcomeSheet />
      <BiometricOfferSheet />
    </>
  );
}
