import pMap from 'p-map';

const CONCURRENCY = 16;

/**
 * Maps `items` concurrently and returns the results in input order. Items with the same key run in
 * sequence, because transactions on one member's documents would abort each other.
 */
export async function mapByKey<Item, Result>(
  items: readonly Item[],
  getKey: (item: Item) => unknown,
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const groups = new Map<unknown, { item: Item; index: number }[]>();
  items.forEach((item, index) => {
    const key = getKey(item);
    groups.set(key, [...(groups.get(key) ?? []), { item, index }]);
  });

  const results: Result[] = [];
  await pMap(
    groups.values(),
    async (group) => {
      for (const { item, index } of group) results[index] = await mapItem(item);
    },
    { concurrency: CONCURRENCY },
  );
  return results;
}
