import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { SignUpContactStep } from '@/components/auth/SignUpContactStep';
import { useSignUpStore } from '@/stores/signUpStore';

export default function SignUpContactRoute(): ReactElement {
  const invitation = useSignUpStore((state) => state.invitation);
  if (!invitation) return <Redirect href="/welcome" />;

  return <SignUpContactStep invitation={invitation} />;
}
