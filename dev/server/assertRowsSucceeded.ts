import type { BatchResponse } from '@/domain/contract';
import { RefusalError } from '@/domain/errors';

/** Throws the refusal of the first failed row of a batch. */
export function assertRowsSucceeded({ results }: BatchResponse<object>): void {
  for (const result of results) {
    if (!result.ok) throw new RefusalError(result.errorCode, result.message);
  }
}
