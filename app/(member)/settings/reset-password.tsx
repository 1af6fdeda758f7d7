import type { ReactElement } from 'react';
import { PasswordResetSteps } from '@/components/auth/PasswordResetSteps';
import { navigateBack } from '@/components/common';
import { formatContact } from '@/domain/contact';
import { useSession } from '@/hooks/auth/useSession';

export default function ResetPasswordRoute(): ReactElement {
  const { contact } = useSession();

  return (
    <PasswordResetSteps
      initialContact={formatContact(contact)}
      onBack={navigateBack}
      onReset={navigateBack}
    />
  );
}
