import { useState, type ReactElement } from 'react';
import { formatContact } from '@/domain/contact';
import type { CodeDelivery } from '@/stores/signUpStore';
import { ResetContactStep } from './ResetContactStep';
import { ResetPasswordStep } from './ResetPasswordStep';

interface PasswordResetStepsProps {
  initialContact: string;
  onBack: () => void;
  onReset?: () => void;
}

export function PasswordResetSteps({
  initialContact,
  onBack,
  onReset,
}: PasswordResetStepsProps): ReactElement {
  const [contact, setContact] = useState(initialContact);
  const [delivery, setDelivery] = useState<CodeDelivery | null>(null);

  if (!delivery) {
    return <ResetContactStep initialContact={contact} onBack={onBack} onSent={setDelivery} />;
  }

  return (
    <ResetPasswordStep
      delivery={delivery}
      onBack={() => {
        setContact(formatContact(delivery.contact));
        setDelivery(null);
      }}
      onResent={setDelivery}
      onReset={onReset}
    />
  );
}
