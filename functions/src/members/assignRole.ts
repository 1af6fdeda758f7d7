import type { Auth } from 'firebase-admin/auth';

export type RoleClaims =
  { role: 'member' | 'employerAdmin'; employerId: string } | { role: 'support' | 'operator' };

/** Stores the role on the user. Claims inside a custom token would be lost at a password change. */
export function assignRole(auth: Auth, userId: string, claims: RoleClaims): Promise<void> {
  return auth.setCustomUserClaims(userId, claims);
}
