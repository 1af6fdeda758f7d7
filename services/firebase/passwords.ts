import type { InputOf } from '@/domain/api';
import { hasErrorCode } from '@/domain/errors';
import { usePasswordChangeStore } from '@/stores/passwordChangeStore';
import { callFunction } from './callables';
import type { FirebaseClient } from './client';
import { signInWithPassword } from './session';

interface Credentials {
  contact: string;
  password: string;
}

/** Sends a request that sets `password` and revokes every session, then signs this phone in again. */
async function replacePassword(
  firebase: FirebaseClient,
  { contact, password }: Credentials,
  sendRequest: () => Promise<unknown>,
): Promise<void> {
  usePasswordChangeStore.setState({ isInProgress: true });
  try {
    await sendRequest();
    await signInWithPassword(firebase, contact, password);
  } catch (error) {
    if (!hasErrorCode(error, 'unavailable')) throw error;
    // The request may have committed without a response. It did if the new password works.
    await signInWithPassword(firebase, contact, password).catch(() => Promise.reject(error));
  } finally {
    usePasswordChangeStore.setState({ isInProgress: false });
  }
}

/** Sets the signed-in member's first password, or changes it after a recent sign-in. */
export function savePassword(firebase: FirebaseClient, credentials: Credentials): Promise<void> {
  return replacePassword(firebase, credentials, () =>
    callFunction(firebase, 'setPassword', { password: credentials.password }),
  );
}

/** Sets a password with a one-time code, and signs in with it. */
export function completePasswordReset(
  firebase: FirebaseClient,
  input: InputOf<'resetPassword'>,
): Promise<void> {
  return replacePassword(firebase, input, () => callFunction(firebase, 'resetPassword', input));
}
