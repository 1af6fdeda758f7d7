import { buildAtm } from '@/tests/fixtures/atmDocuments';
import { addSavedSearch, searchSavedAtms } from './savedSearches';

function buildOrigin(lat) {
  return { lat, lng: -79, cityLabel: null };
}

function buildSearch(lat, atms = []) {
  return { origin: buildOrigin(lat), atms, searchedAt: new Date('2027-01-08T12:00:00Z') };
}

test('keeps only the five latest searches', () => {
  const savedSearches = [49, 48, 47, 46, 45].map((lat) => buildSearch(lat));

  const searches = addSavedSearch(savedSearches, buildSearch(50));

  expect(searches.map(({ origin }) => origin.lat)).toEqual([50, 49, 48, 47, 46]);
});

test('replaces a saved search from 100 m away', () => {
  const searches = addSavedSearch([buildSearch(46), buildSearch(45)], buildSearch(45.001));

  expect(searches.map(({ origin }) => origin.lat)).toEqual([45.001, 46]);
});

test('orders saved ATMs by their distance from the new origin', () => {
  const savedSearch = buildSearch(45, [
    buildAtm({ name: 'South', lat: 45, lng: -79 }),
    buildAtm({ name: 'North', lat: 45.05, lng: -79 }),
  ]);

  const { atms } = searchSavedAtms([savedSearch], buildOrigin(45.04));

  expect(atms.map(({ name }) => name)).toEqual(['North', 'South']);
});

test('does not answer from a search that was saved in another city', () => {
  const savedSearch = buildSearch(45, [buildAtm({ name: 'South', lat: 45, lng: -79 })]);

  expect(searchSavedAtms([savedSearch], buildOrigin(46))).toBeNull();
});
