import { z } from 'zod/v3';
import type { ErrorCode } from './errors';
import { uuidSchema } from './text';

export const FUNCTIONS_REGION = 'northamerica-northeast1';

/** Settlement and reconciliation return only when they are done. */
export const STAFF_CALL_TIMEOUT_SECONDS = 1800;

export const roleSchema = z.enum(['member', 'employerAdmin', 'support', 'operator']);
export type Role = z.infer<typeof roleSchema>;

/** The role that a callable requires, or `public` if it needs no sign-in. */
export type Access = Role | 'public';

/** What the server checks before it calls a handler. */
export interface CallableContract {
  access: Access;
  request: z.ZodTypeAny;
}

export type CallableContracts = Record<string, CallableContract>;

export type EmptyResponse = Record<string, never>;

/** The base of every request that commits at most once. */
export const idempotentRequestSchema = z.object({ idempotencyKey: uuidSchema });
export type IdempotentRequest = z.infer<typeof idempotentRequestSchema>;

export const MAX_BATCH_ROW_COUNT = 500;

/** The rows of a batch. The handler parses each one, so that a bad row does not stop the others. */
export const batchRowsSchema = z.array(z.unknown()).max(MAX_BATCH_ROW_COUNT);

export type RowResult<Success> =
  ({ ok: true } & Success) | { ok: false; errorCode: ErrorCode; message: string };

/** One result per row, in input order. */
export interface BatchResponse<Success> {
  results: RowResult<Success>[];
}
