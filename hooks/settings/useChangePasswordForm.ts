import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { passwordSchema } from '@/domain/auth/password';
import { useSession } from '@/hooks/auth/useSession';
import { existingPasswordSchema } from '@/hooks/auth/useSignInForm';
import { useToast } from '@/hooks/common/useToast';
import { useActionForm, type ActionForm } from '@/hooks/requests/useActionForm';
import { useServerAction } from '@/hooks/requests/useServerAction';
import { savePassword } from '@/services/firebase/passwords';
import { signInWithPassword } from '@/services/firebase/session';

const passwordsSchema = z.object({
  currentPassword: existingPasswordSchema,
  password: passwordSchema,
});
type Passwords = z.infer<typeof passwordsSchema>;

export function useChangePasswordForm(onChanged: () => void): ActionForm<Passwords> {
  const { t } = useTranslation();
  const toast = useToast();
  const { contact } = useSession();
  const action = useServerAction(
    async (firebase, { currentPassword, password }: Passwords) => {
      await signInWithPassword(firebase, contact, currentPassword);
      await savePassword(firebase, { contact, password });
      // Also shown to a member who has left the screen, for whom `onSuccess` does not run.
      toast.success(t('auth.newPassword.saved'));
    },
    { onSuccess: onChanged },
  );
  return useActionForm(passwordsSchema, { currentPassword: '', password: '' }, action);
}
