import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, setLogLevel, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '@/domain/contract';

const CALL_TIMEOUT_MS = 15_000;

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  callTimeoutMs: number;
}

export function createFirebaseClient(app: FirebaseApp, persistence: Persistence): FirebaseClient {
  // Firestore logs each lost connection as an error. Real errors reach the listeners.
  setLogLevel('silent');
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    callTimeoutMs: CALL_TIMEOUT_MS,
  };
}
