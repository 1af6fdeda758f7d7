import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, InlineMessage, Screen, ScreenHeader } from '@/components/common';
import { SubmitButton } from '@/components/requests/SubmitButton';
import { formatContact } from '@/domain/contact';
import { useCodeErrorMessage } from '@/hooks/auth/useCodeErrorMessage';
import {
  useSavedSignUpStep,
  useSignUpCodeForm,
  useSignUpCodeRequest,
} from '@/hooks/auth/useSignUp';
import { useToast } from '@/hooks/common/useToast';
import type { CodeDelivery, ValidInvitation } from '@/stores/signUpStore';
import { CallSupportLink } from './CallSupportLink';
import { InviterPanel } from './InviterPanel';
import { ResendCodeLink } from './ResendCodeLink';
import { SignUpProgress } from './SignUpProgress';
import { StepHeading } from './StepHeading';
import { VerificationCodeField } from './VerificationCodeField';

interface SignUpCodeStepProps {
  invitation: ValidInvitation;
  delivery: CodeDelivery;
}

export function SignUpCodeStep({ invitation, delivery }: SignUpCodeStepProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { invitationCode, contactKind, employerName } = invitation;
  const { contact } = delivery;
  const { form, action, submitForm } = useSignUpCodeForm({ invitationCode, contact });
  const resend = useSignUpCodeRequest(invitationCode, () => {
    form.resetField('verificationCode');
    action.reset();
    toast.success(t('auth.code.resent'));
  });
  const codeError = useCodeErrorMessage(action);
  useSavedSignUpStep('code');

  return (
    <Screen
      hasGlow
      header={
        <ScreenHeader
          center={<SignUpProgress step="code" />}
          onBack={() => router.dismissTo('/sign-up/contact')}
        />
      }
      footer={
        <>
          <InlineMessage message={codeError ? null : action.errorMessage} align="center" />
          {action.refusal?.errorCode === 'contact_in_use' ? (
            <Button label={t('auth.signIn.submit')} onPress={() => router.push('/sign-in')} />
          ) : (
            <SubmitButton label={t('signUp.code.submit')} action={action} onPress={submitForm} />
          )}
        </>
      }
    >
      <StepHeading
        title={t('signUp.code.title')}
        description={t(`signUp.code.sentTo.${contactKind}`, { contact: formatContact(contact) })}
      />
      <VerificationCodeField
        control={form.control}
        name="verificationCode"
        error={codeError}
        resendControl={<ResendCodeLink delivery={delivery} action={resend} />}
        onChange={action.reset}
        onComplete={submitForm}
      />
      <InviterPanel employerName={employerName} />
      <CallSupportLink question={t('signUp.code.noCodeQuestion')} />
    </Screen>
  );
}
