import { FunctionsError, httpsCallable } from 'firebase/functions';
import type { CallableName, InputOf, ResponseOf } from '@/domain/api';
import { parseRefusal } from '@/domain/errors';
import type { FirebaseClient } from './client';
import { reconnectFirestore } from './reachability';
import { endSession } from './session';

/** Calls a Cloud Function once. Every failure is a `RefusalError`; a revoked session also signs out. */
export async function callFunction<Name extends CallableName>(
  firebase: FirebaseClient,
  name: Name,
  input: InputOf<Name>,
): Promise<ResponseOf<Name>> {
  const call = httpsCallable<InputOf<Name>, ResponseOf<Name>>(firebase.functions, name, {
    timeout: firebase.callTimeoutMs,
  });
  try {
    // When a token refresh fails, the SDK sends the call without a token. Refreshing here reports a
    // bad connection as `unavailable` rather than `unauthenticated`.
    await firebase.auth.authStateReady();
    await firebase.auth.currentUser?.getIdToken();
    const { data } = await call(input);
    return data;
  } catch (error) {
    // Firestore is slow to detect a connection that has stalled. Reconnecting tests it now.
    if (error instanceof FunctionsError && error.code === 'functions/deadline-exceeded')
      void reconnectFirestore(firebase.firestore);

    const refusal = parseRefusal(error);
    if (refusal.errorCode === 'unauthenticated') await endSession(firebase, 'revoked');
    throw refusal;
  }
}
