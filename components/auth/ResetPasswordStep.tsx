import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '@/components/common';
import { SubmitButton } from '@/components/requests/SubmitButton';
import { formatContact } from '@/domain/contact';
import { useCodeErrorMessage } from '@/hooks/auth/useCodeErrorMessage';
import { useResetCodeRequest, useResetPasswordForm } from '@/hooks/auth/usePasswordReset';
import { useToast } from '@/hooks/common/useToast';
import type { CodeDelivery } from '@/stores/signUpStore';
import { NewPasswordField } from './NewPasswordField';
import { ResendCodeLink } from './ResendCodeLink';
import { StepHeading } from './StepHeading';
import { VerificationCodeField } from './VerificationCodeField';

interface ResetPasswordStepProps {
  delivery: CodeDelivery;
  onBack: () => void;
  onResent: (delivery: CodeDelivery) => void;
  onReset?: () => void;
}

export function ResetPasswordStep({
  delivery,
  onBack,
  onResent,
  onReset,
}: ResetPasswordStepProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { form, action, submitForm } = useResetPasswordForm(delivery.contact, onReset);
  const resend = useResetCodeRequest((newDelivery) => {
    onResent(newDelivery);
    form.resetField('verificationCode');
    action.reset();
    toast.success(t('auth.code.resent'));
  });
  const codeError = useCodeErrorMessage(action);

  return (
    <Screen
      hasGlow
      header={<ScreenHeader onBack={onBack} />}
      footer={
        <SubmitButton label={t('auth.newPassword.save')} action={action} onPress={submitForm} />
      }
    >
      <StepHeading
        title={t('auth.passwordReset.codeTitle')}
        description={t('auth.passwordReset.codeDescription', {
          contact: formatContact(delivery.contact),
        })}
      />
      <VerificationCodeField
        control={form.control}
        name="verificationCode"
        error={codeError}
        resendControl={<ResendCodeLink delivery={delivery} action={resend} />}
        onChange={action.reset}
        onComplete={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        error={codeError ? null : action.errorMessage}
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
