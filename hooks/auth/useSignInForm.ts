import { z } from 'zod/v3';
import { contactSchema } from '@/domain/contact';
import { useActionForm, type ActionForm } from '@/hooks/requests/useActionForm';
import { useServerAction } from '@/hooks/requests/useServerAction';
import { signInWithPassword } from '@/services/firebase/session';

/** Only the server validates an existing password, so the length rules of a new one do not apply. */
export const existingPasswordSchema = z.string().min(1);

const credentialsSchema = z.object({ contact: contactSchema, password: existingPasswordSchema });
type Credentials = z.infer<typeof credentialsSchema>;

export function useSignInForm(): ActionForm<Credentials> {
  const signIn = useServerAction((firebase, { contact, password }: Credentials) =>
    signInWithPassword(firebase, contact, password),
  );
  return useActionForm(credentialsSchema, { contact: '', password: '' }, signIn);
}
