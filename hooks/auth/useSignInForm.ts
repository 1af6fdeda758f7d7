import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';
import { contactSchema } from '@/domain/contact';
import { useServerAction, type ServerAction } from '@/hooks/requests/useServerAction';
import { signInWithPassword } from '@/services/firebase/session';

const credentialsSchema = z.object({ contact: contactSchema, password: z.string().min(1) });
type Credentials = z.infer<typeof credentialsSchema>;

interface SignInForm {
  form: UseFormReturn<Credentials>;
  signIn: ServerAction<Credentials>;
  submitForm: () => void;
}

export function useSignInForm(): SignInForm {
  const form = useForm({
    resolver: standardSchemaResolver(credentialsSchema),
    defaultValues: { contact: '', password: '' },
  });
  const signIn = useServerAction((firebase, { contact, password }: Credentials) =>
    signInWithPassword(firebase, contact, password),
  );

  return { form, signIn, submitForm: form.handleSubmit(signIn.submit) };
}
