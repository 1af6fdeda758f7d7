import type { RequestOf, ResponseOf } from '@/domain/api';
import type { StaffCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { findStaffCandidate } from './findStaffCandidate';
import { revokeStaffSessions } from './staffSessions';

/** Removes the staff role of `email` and ends its sessions. */
export async function revokeRole(
  dependencies: Dependencies,
  caller: StaffCaller,
  { email }: RequestOf<'revokeRole'>,
): Promise<ResponseOf<'revokeRole'>> {
  const user = await findStaffCandidate(dependencies, caller, email);
  if (!user?.customClaims?.role) return { hadRole: false };

  // The role goes last, so that a repeated call completes an interrupted one.
  await revokeStaffSessions(dependencies, user.uid, email);
  await dependencies.auth.setCustomUserClaims(user.uid, null);
  return { hadRole: true };
}
