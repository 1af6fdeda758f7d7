import { router, useFocusEffect } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import { useCallback, useEffect } from 'react';
import { z } from 'zod/v3';
import type { InputOf } from '@/domain/api';
import { authContracts } from '@/domain/auth/api';
import { normalizeEnteredCode } from '@/domain/auth/enteredCode';
import { formatInvitationCode, invitationCodeSchema } from '@/domain/auth/invitationCode';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useActionForm, type ActionForm } from '@/hooks/requests/useActionForm';
import { useCall } from '@/hooks/requests/useCall';
import { useServerAction, type ServerAction } from '@/hooks/requests/useServerAction';
import { callFunction } from '@/services/firebase/callables';
import { requestOneTimeCode } from '@/services/firebase/codeRequests';
import { savePassword } from '@/services/firebase/passwords';
import { signInNewMember } from '@/services/firebase/session';
import { useSignUpStore, type SignUpStep } from '@/stores/signUpStore';
import { useSession } from './useSession';

const invitationFormSchema = z.object({ invitationCode: invitationCodeSchema });
const contactFormSchema = authContracts.requestSignUpCode.request.pick({ contact: true });
const codeFormSchema = authContracts.verifySignUpCode.request.pick({ verificationCode: true });

type ContactValues = z.infer<typeof contactFormSchema>;
type CodeValues = z.infer<typeof codeFormSchema>;

/** While the calling screen has focus, the next launch resumes sign-up at `step`, or not if null. */
export function useSavedSignUpStep(step: SignUpStep | null): void {
  useFocusEffect(useCallback(() => void useSignUpStore.setState({ step }), [step]));
}

/** Returns to the saved step when a link repeats the invitation of the sign-up in progress. */
export function useSignUpResumption(linkedCode: string): void {
  // Each link gives the route a new `params` object, even if `linkedCode` is unchanged.
  const { params } = useRoute();
  useEffect(() => {
    const { step, invitation } = useSignUpStore.getState();
    const isSameInvitation = invitation?.invitationCode === normalizeEnteredCode(linkedCode);
    if (step && isSameInvitation) router.dismissTo(`/sign-up/${step}`);
  }, [linkedCode, params]);
}

export function leaveSignUp(invitationCode: string): void {
  useSignUpStore.setState({ step: null });
  router.dismissTo(`/welcome?code=${invitationCode}`);
}

export function useInvitationForm(initialCode: string): ActionForm<InputOf<'validateInvitation'>> {
  const validation = useCall('validateInvitation', {
    onSuccess(response, { invitationCode }) {
      useSignUpStore.setState({ invitation: { ...response, invitationCode }, codeDelivery: null });
      router.push('/sign-up/contact');
    },
  });
  const defaultValues = { invitationCode: formatInvitationCode(initialCode) };
  return useActionForm(invitationFormSchema, defaultValues, validation);
}

export function useSignUpCodeRequest(
  invitationCode: string,
  onSent: () => void,
): ServerAction<ContactValues> {
  return useServerAction(
    (firebase, { contact }: ContactValues) =>
      requestOneTimeCode(firebase, 'requestSignUpCode', { invitationCode, contact }),
    {
      onSuccess(codeDelivery) {
        useSignUpStore.setState({ codeDelivery });
        onSent();
      },
    },
  );
}

export function useSignUpContactForm(invitationCode: string): ActionForm<ContactValues> {
  const codeRequest = useSignUpCodeRequest(invitationCode, () => router.push('/sign-up/code'));
  return useActionForm(contactFormSchema, { contact: '' }, codeRequest);
}

/** A correct code starts the session, and the root navigator then shows the password step. */
export function useSignUpCodeForm(request: InputOf<'requestSignUpCode'>): ActionForm<CodeValues> {
  const { language } = useFormatters();
  const verification = useServerAction(async (firebase, values: CodeValues) => {
    const response = await callFunction(firebase, 'verifySignUpCode', { ...request, ...values });
    await signInNewMember(firebase, { ...request, language }, response.customToken);
  });
  return useActionForm(codeFormSchema, { verificationCode: '' }, verification);
}

export function useFirstPasswordForm(): ActionForm<InputOf<'setPassword'>> {
  const { contact } = useSession();
  const action = useServerAction((firebase, { password }: InputOf<'setPassword'>) =>
    savePassword(firebase, { contact, password }),
  );
  return useActionForm(authContracts.setPassword.request, { password: '' }, action);
}
