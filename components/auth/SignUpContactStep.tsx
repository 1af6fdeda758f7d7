import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField, Screen, ScreenHeader } from '@/components/common';
import { SubmitButton } from '@/components/requests/SubmitButton';
import { leaveSignUp, useSavedSignUpStep, useSignUpContactForm } from '@/hooks/auth/useSignUp';
import type { ValidInvitation } from '@/stores/signUpStore';
import { InviterPanel } from './InviterPanel';
import { SignUpProgress } from './SignUpProgress';
import { StepHeading } from './StepHeading';

export function SignUpContactStep({ invitation }: { invitation: ValidInvitation }): ReactElement {
  const { t } = useTranslation();
  const { invitationCode, contactKind, maskedContact, employerName } = invitation;
  const { form, action, submitForm } = useSignUpContactForm(invitationCode);
  useSavedSignUpStep('contact');

  const inputType = contactKind === 'phone' ? 'tel' : 'email';
  // Sora's bullet is square, so the mask is left out.
  const hint =
    contactKind === 'phone' ? maskedContact.replace(/\D/g, '') : maskedContact.replace(/•+/, '…');

  return (
    <Screen
      hasGlow
      header={
        <ScreenHeader
          center={<SignUpProgress step="contact" />}
          onBack={() => leaveSignUp(invitationCode)}
        />
      }
      footer={
        <SubmitButton label={t('signUp.contact.submit')} action={action} onPress={submitForm} />
      }
    >
      <StepHeading
        title={t(`signUp.contact.${contactKind}.title`)}
        description={t(`signUp.contact.${contactKind}.description`, { hint })}
      />
      <FormTextField
        control={form.control}
        name="contact"
        label={t(`signUp.contact.${contactKind}.label`)}
        invalidMessage={t(`signUp.contact.${contactKind}.invalid`)}
        hint={t('signUp.contact.hint')}
        error={action.errorMessage}
        autoCapitalize="none"
        autoComplete={inputType}
        autoCorrect={false}
        autoFocus
        inputMode={inputType}
        onChange={action.reset}
        onSubmitEditing={submitForm}
      />
      <InviterPanel employerName={employerName} />
    </Screen>
  );
}
