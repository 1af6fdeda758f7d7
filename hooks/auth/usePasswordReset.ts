import { useTranslation } from 'react-i18next';
import type { InputOf } from '@/domain/api';
import { authContracts } from '@/domain/auth/api';
import { useToast } from '@/hooks/common/useToast';
import { useActionForm, type ActionForm } from '@/hooks/requests/useActionForm';
import { useServerAction, type ServerAction } from '@/hooks/requests/useServerAction';
import { requestOneTimeCode } from '@/services/firebase/codeRequests';
import { completePasswordReset } from '@/services/firebase/passwords';
import type { CodeDelivery } from '@/stores/signUpStore';

type ContactValues = InputOf<'requestPasswordReset'>;
type ResetValues = InputOf<'resetPassword'>;

export function useResetCodeRequest(
  onSent: (delivery: CodeDelivery) => void,
): ServerAction<ContactValues> {
  return useServerAction(
    (firebase, values: ContactValues) =>
      requestOneTimeCode(firebase, 'requestPasswordReset', values),
    { onSuccess: onSent },
  );
}

export function useResetContactForm(
  initialContact: string,
  onSent: (delivery: CodeDelivery) => void,
): ActionForm<ContactValues> {
  const schema = authContracts.requestPasswordReset.request;
  return useActionForm(schema, { contact: initialContact }, useResetCodeRequest(onSent));
}

export function useResetPasswordForm(
  contact: string,
  onReset?: () => void,
): ActionForm<ResetValues> {
  const { t } = useTranslation();
  const toast = useToast();
  const action = useServerAction(
    async (firebase, values: ResetValues) => {
      await completePasswordReset(firebase, values);
      // Signing in unmounts a signed-out screen, after which `onSuccess` does not run.
      toast.success(t('auth.newPassword.saved'));
    },
    { onSuccess: onReset },
  );
  const defaultValues = { contact, verificationCode: '', password: '' };
  return useActionForm(authContracts.resetPassword.request, defaultValues, action);
}
