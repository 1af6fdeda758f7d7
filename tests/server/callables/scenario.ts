import { randomUUID } from 'node:crypto';
import { getUnixTime } from 'date-fns/getUnixTime';
import { executeCallable } from '@/functions/src/callables/executeCallable';
import { createTestEmployer } from '@/tests/fixtures/employers';
import { createTestMember } from '@/tests/fixtures/members';
import { createTestServer } from '@/tests/fixtures/testServer';

/** Creates `owner`, whose data the requests name, and the token claims of every kind of caller. */
export async function createScenario() {
  const server = createTestServer();
  const [employer, otherEmployer] = await Promise.all([
    createTestEmployer(server),
    createTestEmployer(server),
  ]);
  const [owner, colleague] = await Promise.all([
    createTestMember(server, { employer }),
    createTestMember(server, { employer }),
  ]);
  const employerId = employer.id;

  const claimsByCaller = {
    noUser: undefined,
    noRole: { uid: owner.id, employerId },
    otherEmployerAdmin: { uid: 'other-admin', role: 'employerAdmin', employerId: otherEmployer.id },
    employerAdmin: { uid: 'admin', role: 'employerAdmin', employerId },
    support: { uid: 'agent', role: 'support' },
    operator: { uid: 'operator', role: 'operator' },
    colleague: { uid: colleague.id, role: 'member', employerId },
    owner: { uid: owner.id, role: 'member', employerId },
  };
  return { server, employer, owner, colleague, claimsByCaller };
}

/** Returns `ok`, the error code of the call or of its first row, or a description of an uncoded error. */
export async function getCallOutcome(
  { server, claimsByCaller },
  callerName,
  callableName,
  request,
) {
  const claims = claimsByCaller[callerName];
  const origin = {
    // A new address for each call keeps a rate limit from hiding the outcome.
    ipAddress: randomUUID(),
    token: claims && { ...claims, auth_time: getUnixTime(server.clock.getCurrentTime()) },
  };
  try {
    const response = await executeCallable(server, callableName, origin, request);
    return response.results?.[0]?.errorCode ?? 'ok';
  } catch (error) {
    return error.details?.errorCode ?? `internal: ${error.message}`;
  }
}
