import fc from 'fast-check';
import { buildAtm } from '@/tests/fixtures/atmDocuments';
import { findNearestAtms, selectNearestAtms } from './nearestAtms';

const TORONTO = { lat: 43.6532, lng: -79.3832 };
const BANCROFT = { lat: 45.0575, lng: -77.857 };

/** 10,000 ATMs over 40 km around downtown Toronto, densest at the centre. */
const torontoAtms = Array.from({ length: 10_000 }, (_, index) => {
  const offsetDegrees = (0.18 * (index + 1)) / 10_000;
  const angle = index * 2.39996;
  return buildAtm({
    name: `ATM ${index}`,
    lat: TORONTO.lat + offsetDegrees * Math.sin(angle),
    lng: TORONTO.lng + offsetDegrees * Math.cos(angle) * 1.38,
  });
});

async function searchAtms(origin, storedAtms) {
  let readCount = 0;
  const atms = await findNearestAtms(origin, async ([start, end], maxCount) => {
    const page = storedAtms
      .filter(({ geohash }) => geohash >= start && geohash < end)
      .sort((first, second) => (first.geohash < second.geohash ? -1 : 1))
      .slice(0, maxCount);
    // Firestore bills a query without results as one read.
    readCount += Math.max(1, page.length);
    return page;
  });
  return { atms, names: atms.map(({ name }) => name), readCount };
}

test('lists ATMs nearest first', async () => {
  const storedAtms = [
    buildAtm({ name: '3 km south', lat: 43.626, lng: -79.3832 }),
    buildAtm({ name: '9 km north', lat: 43.734, lng: -79.3832 }),
    buildAtm({ name: '1 km east', lat: 43.6532, lng: -79.371 }),
  ];

  const { names } = await searchAtms(TORONTO, storedAtms);

  expect(names).toEqual(['1 km east', '3 km south', '9 km north']);
});

test('agrees with a scan of all 10,000 ATMs, from downtown to 400 km away', async () => {
  const offsetDegrees = fc.integer({ min: -1_400, max: 1_400 }).map((step) => (step / 1_000) ** 3);

  await fc.assert(
    fc.asyncProperty(offsetDegrees, offsetDegrees, async (latOffset, lngOffset) => {
      const origin = { lat: TORONTO.lat + latOffset, lng: TORONTO.lng + lngOffset };

      const { atms } = await searchAtms(origin, torontoAtms);

      expect(atms).toEqual(selectNearestAtms(origin, torontoAtms));
    }),
    { seed: 1, numRuns: 12 },
  );
});

test.each([
  [250, 'downtown', TORONTO],
  [400, 'a village 200 km away', BANCROFT],
])('reads under %i of 10,000 ATMs from %s', async (maxReadCount, _description, origin) => {
  const { readCount } = await searchAtms(origin, torontoAtms);

  expect(readCount).toBeLessThan(maxReadCount);
});

test('leaves out an ATM that is over 25 km farther than the nearest', async () => {
  const storedAtms = [
    buildAtm({ name: 'Toronto', ...TORONTO }),
    buildAtm({ name: 'Bancroft', ...BANCROFT }),
  ];

  const { names } = await searchAtms(TORONTO, storedAtms);

  expect(names).toEqual(['Toronto']);
});

test('finds nothing beyond 1,000 km', async () => {
  const { atms } = await searchAtms({ lat: 49.28, lng: -123.12 }, torontoAtms);

  expect(atms).toEqual([]);
});

test('terminates when more ATMs share one position than a query returns', async () => {
  const storedAtms = Array.from({ length: 50 }, (_, index) =>
    buildAtm({ name: `ATM ${index}`, ...TORONTO }),
  );

  const { atms } = await searchAtms(TORONTO, storedAtms);

  expect(atms).toHaveLength(10);
});
