import { randomUUID } from 'node:crypto';
import { z } from 'zod/v3';
import type { CallableName } from '@/domain/api';
import { defineCollection, timestampSchema } from '@/domain/collection';
import type { Dependencies } from '../dependencies';
import type { EmployerAdminCaller, StaffCaller } from './caller';

export const auditEvents = defineCollection(
  'auditEvents',
  z.object({
    id: z.string(),
    userId: z.string(),
    employerId: z.string().optional(),
    callableName: z.string(),
    requestJson: z.string(),
    createdAt: timestampSchema,
  }),
);

// A Firestore document holds at most 1 MiB.
const MAX_REQUEST_JSON_BYTES = 900_000;

/** Records who made a staff request and when. It runs before the handler, so a crash leaves a record. */
export async function recordStaffAction(
  { database, clock }: Dependencies,
  caller: StaffCaller | EmployerAdminCaller,
  callableName: CallableName,
  request: unknown,
): Promise<void> {
  const id = randomUUID();
  await database.getRef(auditEvents, id).set({
    id,
    ...caller,
    callableName,
    // `String.slice` could split a surrogate pair, which Firestore cannot store.
    requestJson: Buffer.from(JSON.stringify(request)).toString('utf8', 0, MAX_REQUEST_JSON_BYTES),
    createdAt: clock.getCurrentTime(),
  });
}
