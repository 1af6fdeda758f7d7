import type { z } from 'zod/v3';
import type { BatchResponse, RowResult } from '@/domain/contract';
import { mapByKey } from '../database/mapByKey';
import { toRefusal } from './errorMapping';
import { toInvalidRequest } from './parseRequest';

interface Batch<Row, Success> {
  rows: readonly unknown[];
  rowSchema: z.ZodType<Row, z.ZodTypeDef, unknown>;
  /** Rows with the same key write the same documents, so they run in input order. */
  getKey: (row: Row) => string;
  processRow: (row: Row) => Promise<Success>;
}

/** Parses and processes each row separately. A refusal becomes the result of that row. */
export async function processBatch<Row, Success extends object>({
  rows,
  rowSchema,
  getKey,
  processRow,
}: Batch<Row, Success>): Promise<BatchResponse<Success>> {
  const results = await mapByKey(
    rows.map((row) => rowSchema.safeParse(row)),
    (parsed) => (parsed.success ? getKey(parsed.data) : null),
    async (parsed): Promise<RowResult<Success>> => {
      try {
        if (!parsed.success) throw toInvalidRequest(parsed.error);
        return { ok: true, ...(await processRow(parsed.data)) };
      } catch (error) {
        const { errorCode, message } = toRefusal(error);
        return { ok: false, errorCode, message };
      }
    },
  );
  return { results };
}
