import { getUnixTime } from 'date-fns/getUnixTime';
import { z } from 'zod/v3';
import { defineCollection, timestampSchema } from '@/domain/collection';
import { RefusalError } from '@/domain/errors';
import type { Dependencies } from '../dependencies';

/** The latest revocation by Auth uid. `email` identifies a former staff user in `auditEvents`. */
const staffRevocations = defineCollection(
  'staffRevocations',
  z.object({ id: z.string(), email: z.string(), revokedAt: timestampSchema }),
);

/** Ends every session of a staff user, so that no ID token with the previous role is accepted. */
export async function revokeStaffSessions(
  { auth, database, clock }: Dependencies,
  userId: string,
  email: string,
): Promise<void> {
  await auth.revokeRefreshTokens(userId);
  await database
    .getRef(staffRevocations, userId)
    .set({ id: userId, email, revokedAt: clock.getCurrentTime() });
}

/** Refuses a revoked staff session, whose ID token would otherwise stay valid for up to an hour. */
export async function assertStaffSessionValid(
  { database }: Dependencies,
  token: { uid: string; auth_time: number },
): Promise<void> {
  const revocation = await database.findDocument(staffRevocations, token.uid);
  if (revocation && token.auth_time < getUnixTime(revocation.revokedAt)) {
    throw new RefusalError('unauthenticated', `The session of user ${token.uid} was revoked`);
  }
}
