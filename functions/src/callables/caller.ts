import type { Access } from '@/domain/contract';
import { RefusalError } from '@/domain/errors';

export interface PublicCaller {
  ipAddress: string;
}

export interface MemberCaller {
  memberId: string;
  employerId: string;
  /** When the member last presented a credential: the `auth_time` claim, in whole seconds. */
  authenticatedAt: Date;
}

export interface StaffCaller {
  userId: string;
}

export interface EmployerAdminCaller extends StaffCaller {
  employerId: string;
}

export interface CallerByAccess {
  public: PublicCaller;
  member: MemberCaller;
  employerAdmin: EmployerAdminCaller;
  support: StaffCaller;
  operator: StaffCaller;
}

/** What the platform has verified about the sender of a request. */
export interface RequestOrigin {
  ipAddress: string;
  token?: { uid: string; auth_time: number; role?: unknown; employerId?: unknown };
}

/** Returns the caller that a handler receives, or refuses an `origin` without the role `access`. */
export function authorizeCaller(
  access: Access,
  { ipAddress, token }: RequestOrigin,
): CallerByAccess[Access] {
  if (access === 'public') return { ipAddress };
  if (!token) throw new RefusalError('unauthenticated', 'The request has no ID token');
  if (token.role !== access) {
    throw new RefusalError('permission_denied', `The callable requires the role ${access}`);
  }
  if (access === 'support' || access === 'operator') return { userId: token.uid };

  const { uid, employerId } = token;
  if (typeof employerId !== 'string') {
    throw new RefusalError('permission_denied', `The role ${access} requires an employerId claim`);
  }
  return access === 'member'
    ? { memberId: uid, employerId, authenticatedAt: new Date(token.auth_time * 1000) }
    : { userId: uid, employerId };
}
