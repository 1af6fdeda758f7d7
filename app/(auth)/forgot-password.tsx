import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PasswordResetSteps } from '@/components/auth/PasswordResetSteps';

export default function ForgotPasswordRoute(): ReactElement {
  const contact = String(useLocalSearchParams().contact ?? '');

  return (
    <PasswordResetSteps initialContact={contact} onBack={() => router.dismissTo('/sign-in')} />
  );
}
