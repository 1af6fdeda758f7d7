import { signInWithEmailAndPassword, type Auth, type AuthError } from 'firebase/auth';
import { httpsCallable, type Functions } from 'firebase/functions';
import pRetry from 'p-retry';
import {
  callableContracts,
  type AccessOf,
  type CallableName,
  type InputOf,
  type ResponseOf,
} from '@/domain/api';
import { STAFF_CALL_TIMEOUT_SECONDS, type Role } from '@/domain/contract';
import { hasErrorCode, parseRefusal } from '@/domain/errors';
import { CommandError } from './CommandError';
import { describeSignInError } from './errorMessages';
import { askForPassword, printDiagnostic, showProgress } from './terminal';

const RETRY_COUNT = 4;
const FIRST_RETRY_DELAY_MS = 500;

export type StaffRole = Exclude<Role, 'member'>;

type StaffCallableName = {
  [Name in CallableName]: AccessOf<Name> extends StaffRole ? Name : never;
}[CallableName];

/** After a lost response, a second call would create a second record or be refused. */
const nonIdempotentCallables: StaffCallableName[] = [
  'createEmployer',
  'reissueCard',
  'resolveDispute',
];

interface Connection {
  auth: Auth;
  functions: Functions;
  email: string;
  /** If empty or undefined, the program asks for it. */
  password: string | undefined;
}

/** Supplied by an entry point. `role` is the role that the command needs. */
export type Connect = (role: StaffRole) => Connection;

export interface StaffClient {
  /** Rejects with a `RefusalError`, after retrying `unavailable` if the callable is idempotent. */
  call<Name extends StaffCallableName>(name: Name, input: InputOf<Name>): Promise<ResponseOf<Name>>;
}

async function signIn({ auth, functions, email, password }: Connection): Promise<Functions> {
  await signInWithEmailAndPassword(auth, email, password || (await askForPassword(email))).catch(
    (error: AuthError) => {
      throw new CommandError(`Could not sign in as ${email}. ${describeSignInError(error)}`);
    },
  );
  return functions;
}

/** Returns a client that signs in at its first call, so that `--help` and `--dry-run` need no account. */
export function createStaffClient(connect: Connect): StaffClient {
  let session: Promise<Functions> | undefined;

  return {
    async call<Name extends StaffCallableName>(name: Name, input: InputOf<Name>) {
      session ??= signIn(connect(callableContracts[name].access));
      const callable = httpsCallable<InputOf<Name>, ResponseOf<Name>>(await session, name, {
        timeout: STAFF_CALL_TIMEOUT_SECONDS * 1000,
      });
      // The SDK would send an undefined field as null.
      const request: InputOf<Name> = JSON.parse(JSON.stringify(input));

      async function sendRequest(attemptNumber: number): Promise<ResponseOf<Name>> {
        if (attemptNumber > 1) {
          printDiagnostic('Sunup did not confirm the last attempt. Trying again…');
        }
        try {
          return (await callable(request)).data;
        } catch (error) {
          throw parseRefusal(error);
        }
      }

      return showProgress(
        pRetry(sendRequest, {
          retries: nonIdempotentCallables.includes(name) ? 0 : RETRY_COUNT,
          minTimeout: FIRST_RETRY_DELAY_MS,
          shouldRetry: (error) => hasErrorCode(error, 'unavailable'),
        }),
      );
    },
  };
}
