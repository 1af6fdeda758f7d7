import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { SignUpCodeStep } from '@/components/auth/SignUpCodeStep';
import { useSignUpStore } from '@/stores/signUpStore';

export default function SignUpCodeRoute(): ReactElement {
  const { invitation, codeDelivery } = useSignUpStore();
  if (!invitation || !codeDelivery) return <Redirect href="/welcome" />;

  return <SignUpCodeStep invitation={invitation} delivery={codeDelivery} />;
}
