import { sendRows } from './sendRows';

const accepted = { ok: true };
const unavailable = { ok: false, errorCode: 'unavailable', message: 'Firestore is busy' };

async function collectResults(values, sendBatch) {
  const rows = values.map((value, index) => ({ lineNumber: index + 2, value }));
  const sentRows = [];
  for await (const row of sendRows(rows, sendBatch)) sentRows.push(row);
  return sentRows;
}

test('sends again only the rows that were unavailable', async () => {
  const sendBatch = jest
    .fn()
    .mockResolvedValueOnce({ results: [unavailable, accepted] })
    .mockResolvedValueOnce({ results: [accepted] });

  const sentRows = await collectResults(['first', 'second'], sendBatch);

  expect(sendBatch.mock.calls).toEqual([[['first', 'second']], [['first']]]);
  expect(sentRows).toContainEqual({ lineNumber: 2, value: 'first', result: accepted });
});

test('reports a row that is still unavailable after the last retry', async () => {
  const sentRows = await collectResults(['first'], async () => ({ results: [unavailable] }));

  expect(sentRows).toEqual([{ lineNumber: 2, value: 'first', result: unavailable }]);
});
