import { mapByKey } from './mapByKey';

const getFirstLetter = (item) => item[0];

test('returns the results in input order', async () => {
  const results = await mapByKey(['a1', 'a2', 'b1'], getFirstLetter, async (item) =>
    item.toUpperCase(),
  );

  expect(results).toEqual(['A1', 'A2', 'B1']);
});

test('starts an item only after the previous item with its key has ended', async () => {
  const events = [];

  await mapByKey(['a1', 'a2'], getFirstLetter, async (item) => {
    events.push(`start ${item}`);
    await new Promise(setImmediate);
    events.push(`end ${item}`);
  });

  expect(events).toEqual(['start a1', 'end a1', 'start a2', 'end a2']);
});
