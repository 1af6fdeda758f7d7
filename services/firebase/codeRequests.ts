import type { InputOf } from '@/domain/api';
import { hasErrorCode } from '@/domain/errors';
import type { CodeDelivery } from '@/stores/signUpStore';
import { callFunction } from './callables';
import type { FirebaseClient } from './client';

/** Requests a one-time code. A code that was sent seconds ago is still valid, so it counts as sent. */
export async function requestOneTimeCode<Name extends 'requestSignUpCode' | 'requestPasswordReset'>(
  firebase: FirebaseClient,
  name: Name,
  input: InputOf<Name>,
): Promise<CodeDelivery> {
  try {
    await callFunction(firebase, name, input);
  } catch (error) {
    const isAlreadySent =
      hasErrorCode(error, 'rate_limited') && error.details.reason === 'resend_interval';
    if (!isAlreadySent) throw error;
  }
  return { contact: input.contact, sentAtMs: Date.now() };
}
