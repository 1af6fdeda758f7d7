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

// At 3 bytes per UTF-16 code unit, this stays below Firestore's limit of 1 MiB per document.
const MAX_REQUEST_JSON_LENGTH = 300_000;

/** Records who made a staff request and when. It runs before the handler, so a crash leaves a record. */
export async function recordStaffAction(
  { database, clock }: Dependencies,
  caller: StaffCaller | EmployerAdminCaller,
  callableName: CallableName,
  request: unknown,
): Promise<void> {
  const id = randomUUID();
  await database.getRef(auditEvents, id).create({
    id,
    ...caller,
    callableName,
    requestJson: JSON.stringify(request).slice(0, MAX_REQUEST_JSON_LENGTH),
    createdAt: clock.getCurrentTime(),
  });
}
