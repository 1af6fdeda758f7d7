import { Platform } from 'react-native';
import { buildMapsLink } from './mapsLink';

test('on Android, links to the default maps app with an escaped label', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  const link = buildMapsLink({ lat: 45.5, lng: -73.57, name: 'Loom & Lake (Gare)' });

  expect(link).toBe('geo:45.5,-73.57?q=45.5,-73.57(Loom%20%26%20Lake%20Gare)');
});
