import { getPublicName } from './names';

test.each([
  ['Daniel Okafor', 'Daniel O.'],
  ['Marie-Ève de la Fontaine', 'Marie-Ève F.'],
  ['Sukarno', 'Sukarno'],
])('getPublicName shortens %j to %j', (displayName, expected) => {
  expect(getPublicName(displayName)).toBe(expected);
});
