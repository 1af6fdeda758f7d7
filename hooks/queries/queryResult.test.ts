import { combineResults } from './queryResult';

function buildReadyResult(updatedAt) {
  return { status: 'ready', data: [], updatedAt: new Date(updatedAt), retry() {} };
}

test('a combined result is as old as its oldest part', () => {
  const result = combineResults({
    employer: buildReadyResult('2027-01-08T15:00:00Z'),
    shifts: buildReadyResult('2027-01-05T15:00:00Z'),
  });

  expect(result.updatedAt).toEqual(new Date('2027-01-05T15:00:00Z'));
});
