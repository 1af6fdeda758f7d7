import { MAX_BATCH_ROW_COUNT, type BatchResponse, type RowResult } from '@/domain/contract';
import type { NumberedRow } from './csv/table';
import { formatCount } from './format';
import { printDiagnostic } from './terminal';

const ROW_RETRY_COUNT = 2;

export type SendBatch<Row, Success> = (rows: Row[]) => Promise<BatchResponse<Success>>;

interface SentRow<Row, Success> extends NumberedRow<Row> {
  result: RowResult<Success>;
}

function isUnavailable({ result }: SentRow<unknown, unknown>): boolean {
  return !result.ok && result.errorCode === 'unavailable';
}

/** Sends `rows`, then sends again those that lost a conflict with another transaction. */
async function sendBatchWithRetries<Row, Success>(
  rows: NumberedRow<Row>[],
  sendBatch: SendBatch<Row, Success>,
  retryCount: number,
): Promise<SentRow<Row, Success>[]> {
  const { results } = await sendBatch(rows.map(({ value }) => value));
  const sentRows = rows.map((row, index) => {
    const result = results[index];
    if (!result) throw new Error(`Expected ${rows.length} results, received ${results.length}`);
    return { ...row, result };
  });

  const unavailableRows = sentRows.filter(isUnavailable);
  if (unavailableRows.length === 0 || retryCount === 0) return sentRows;
  return [
    ...sentRows.filter((row) => !isUnavailable(row)),
    ...(await sendBatchWithRetries(unavailableRows, sendBatch, retryCount - 1)),
  ];
}

/** Sends `rows` one batch at a time, and yields each row with its result. */
export async function* sendRows<Row, Success>(
  rows: NumberedRow<Row>[],
  sendBatch: SendBatch<Row, Success>,
): AsyncGenerator<SentRow<Row, Success>> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += MAX_BATCH_ROW_COUNT) {
    const batch = rows.slice(startIndex, startIndex + MAX_BATCH_ROW_COUNT);
    yield* await sendBatchWithRetries(batch, sendBatch, ROW_RETRY_COUNT);

    if (rows.length > MAX_BATCH_ROW_COUNT) {
      const sentCount = startIndex + batch.length;
      const percentage = Math.floor((sentCount / rows.length) * 100);
      printDiagnostic(`Sent ${formatCount(sentCount, 'row')} (${percentage}%).`);
    }
  }
}
