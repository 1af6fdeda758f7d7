import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '@/components/common';
import { SubmitButton } from '@/components/requests/SubmitButton';
import { useResetContactForm } from '@/hooks/auth/usePasswordReset';
import { useSessionStore } from '@/stores/sessionStore';
import type { CodeDelivery } from '@/stores/signUpStore';
import { CallSupportLink } from './CallSupportLink';
import { ContactField } from './ContactField';
import { StepHeading } from './StepHeading';

interface ResetContactStepProps {
  initialContact: string;
  onBack: () => void;
  onSent: (delivery: CodeDelivery) => void;
}

export function ResetContactStep({
  initialContact,
  onBack,
  onSent,
}: ResetContactStepProps): ReactElement {
  const { t } = useTranslation();
  const isSignedOut = useSessionStore((state) => state.session === null);
  const { form, action, submitForm } = useResetContactForm(initialContact, onSent);

  return (
    <Screen
      hasGlow
      header={<ScreenHeader onBack={onBack} />}
      footer={
        <SubmitButton label={t('signUp.contact.submit')} action={action} onPress={submitForm} />
      }
    >
      <StepHeading
        title={t('auth.passwordReset.title')}
        description={t('auth.passwordReset.description')}
      />
      <ContactField
        control={form.control}
        name="contact"
        error={action.errorMessage}
        editable={isSignedOut}
        autoFocus={initialContact === ''}
        enterKeyHint="send"
        onChange={action.reset}
        onSubmitEditing={submitForm}
      />
      <CallSupportLink question={t('auth.passwordReset.noAccessQuestion')} />
    </Screen>
  );
}
