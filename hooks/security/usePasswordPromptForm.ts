import { Keyboard } from 'react-native';
import { z } from 'zod/v3';
import { useSession } from '@/hooks/auth/useSession';
import { existingPasswordSchema } from '@/hooks/auth/useSignInForm';
import { useActionForm, type ActionForm } from '@/hooks/requests/useActionForm';
import { useServerAction } from '@/hooks/requests/useServerAction';
import { signInWithPassword } from '@/services/firebase/session';

const promptSchema = z.object({ password: existingPasswordSchema });
type PromptValues = z.infer<typeof promptSchema>;

/** Checks the signed-in member's password with the server. */
export function usePasswordPromptForm(onConfirmed: () => void): ActionForm<PromptValues> {
  const { contact } = useSession();
  const signIn = useServerAction(
    (firebase, { password }: PromptValues) => signInWithPassword(firebase, contact, password),
    {
      onSuccess() {
        Keyboard.dismiss();
        onConfirmed();
      },
    },
  );
  return useActionForm(promptSchema, { password: '' }, signIn);
}
