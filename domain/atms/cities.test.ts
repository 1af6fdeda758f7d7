import { searchCities } from './cities';

function searchLabels(query) {
  return searchCities(query).map(({ name, province }) => `${name}, ${province}`);
}

test.each([
  ['montreal', 'Montréal, QC'],
  ['  MONTRÉAL ', 'Montréal, QC'],
  ['st johns', "St. John's, NL"],
  ['Saint John’s', "St. John's, NL"],
  ['st john nb', 'Saint John, NB'],
  ['trois riv', 'Trois-Rivières, QC'],
  ['Windsor, NS', 'Windsor, NS'],
  ['sudbury', 'Greater Sudbury, ON'],
])('the first result for "%s" is %s', (query, expected) => {
  expect(searchLabels(query)[0]).toBe(expected);
});

test('lists each Windsor with its province, before a name that only contains the word', () => {
  expect(searchLabels('windsor')).toEqual([
    'Windsor, ON',
    'Windsor, QC',
    'Windsor, NS',
    'Grand Falls-Windsor, NL',
  ]);
});

test('returns the coordinates of the city centre', () => {
  expect(searchCities('montreal')[0]).toMatchObject({ lat: 45.509, lng: -73.588 });
});

test('returns at most eight cities', () => {
  expect(searchCities('s')).toHaveLength(8);
});

test.each(['', ' - ', 'xyzzy'])('returns no city for "%s"', (query) => {
  expect(searchCities(query)).toEqual([]);
});
