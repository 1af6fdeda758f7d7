import { z } from 'zod/v3';
import { RefusalError } from '@/domain/errors';
import { processBatch } from './processBatch';

function runBatch(rows, processRow = async (row) => row) {
  const rowSchema = z.object({ name: z.string() });
  return processBatch({ rows, rowSchema, getKey: (row) => row.name, processRow });
}

test('reports an invalid row in its position and processes the others', async () => {
  const { results } = await runBatch([{ name: 'a' }, {}, { name: 'b' }]);

  expect(results).toEqual([
    { ok: true, name: 'a' },
    { ok: false, errorCode: 'invalid_request', message: 'name: Required' },
    { ok: true, name: 'b' },
  ]);
});

test('continues with the next row of a key after a refusal', async () => {
  const processRow = jest
    .fn()
    .mockRejectedValueOnce(new RefusalError('member_not_found', 'Refused'))
    .mockResolvedValue({});

  const { results } = await runBatch([{ name: 'a' }, { name: 'a' }], processRow);

  expect(results).toEqual([
    { ok: false, errorCode: 'member_not_found', message: 'Refused' },
    { ok: true },
  ]);
});

test('fails the batch on an unexpected error', async () => {
  const processRow = () => Promise.reject(new TypeError('Unexpected'));

  await expect(runBatch([{ name: 'a' }], processRow)).rejects.toThrow('Unexpected');
});
