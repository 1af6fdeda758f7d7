import type { RequestOf, ResponseOf } from '@/domain/api';
import { employers } from '@/domain/employers/employer';
import type { EmployerAdminCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { getEmployer } from './getEmployer';

/** Changes the settings that `request` names and returns all of them. */
export async function updateEmployerSettings(
  dependencies: Dependencies,
  caller: EmployerAdminCaller,
  request: RequestOf<'updateEmployerSettings'>,
): Promise<ResponseOf<'updateEmployerSettings'>> {
  await dependencies.database.getRef(employers, caller.employerId).set(request, { merge: true });
  return getEmployer(dependencies, caller);
}
