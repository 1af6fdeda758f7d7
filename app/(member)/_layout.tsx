import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { RequestOutcomeSheet } from '@/components/requests/RequestOutcomeSheet';
import { useStackOptions } from '@/hooks/common/useStackOptions';
import { useInterruptedRequestRecovery } from '@/hooks/requests/useInterruptedRequestRecovery';

/** Puts the tabs under a screen that a link opens, so that back leads to Home. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout(): ReactElement {
  useInterruptedRequestRecovery();

  return (
    <>
      <Stack screenOptions={useStackOptions()} />
      <RequestOutcomeSheet />
    </>
  );
}
