import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useStackOptions } from '@/hooks/common/useStackOptions';
import { useSessionStore, type SignOutReason } from '@/stores/sessionStore';
import { useSignUpStore } from '@/stores/signUpStore';

const routeNameBySignOutReason: Record<SignOutReason, string> = {
  requested: 'sign-in',
  revoked: 'sign-in',
  passwordChanged: 'sign-in',
  accountClosed: 'welcome',
  signUpCancelled: 'welcome',
};

function getInitialRouteName(): string {
  const { step } = useSignUpStore.getState();
  if (step) return `sign-up/${step}`;

  const { signOutReason } = useSessionStore.getState();
  return signOutReason ? routeNameBySignOutReason[signOutReason] : 'welcome';
}

export default function SignedOutLayout(): ReactElement {
  const [initialRouteName] = useState(getInitialRouteName);

  return <Stack initialRouteName={initialRouteName} screenOptions={useStackOptions()} />;
}
