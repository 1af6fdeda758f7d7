import { callableContracts, type CallableName } from '@/domain/api';
import type { CallableContract } from '@/domain/contract';
import { callableHandlers } from '../areas';
import type { Dependencies } from '../dependencies';
import { assertStaffSessionValid } from '../employers/staffSessions';
import { recordStaffAction } from './auditLog';
import { authorizeCaller, type RequestOrigin } from './caller';
import { toHttpsError, toRefusal } from './errorMapping';
import { parseRequest } from './parseRequest';

// `callableHandlers` is checked against the contracts name by name. TypeScript cannot carry that
// pairing through a `name` of the union type.
type UntypedHandler = (
  dependencies: Dependencies,
  caller: unknown,
  request: unknown,
) => Promise<unknown>;

/** Checks the role, parses the request, calls the handler and maps a refusal to an HttpsError. */
export async function executeCallable(
  dependencies: Dependencies,
  name: CallableName,
  origin: RequestOrigin,
  data: unknown,
): Promise<unknown> {
  const contract: CallableContract = callableContracts[name];
  const handler = callableHandlers[name] as UntypedHandler;
  try {
    const caller = authorizeCaller(contract.access, origin);
    // The client SDK sends null for a call without arguments.
    const request = parseRequest<unknown>(contract.request, data ?? {});
    if (origin.token && 'userId' in caller) {
      await assertStaffSessionValid(dependencies, origin.token);
      await recordStaffAction(dependencies, caller, name, request);
    }
    return await handler(dependencies, caller, request);
  } catch (error) {
    throw toHttpsError(toRefusal(error));
  }
}
