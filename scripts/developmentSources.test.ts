import { listDevelopmentSources } from './developmentSources';

test.each(['/dev/testLogins.ts', '../../dev/server/settings.ts', '/tests/fixtures/members.ts'])(
  'reports %s',
  (source) => {
    expect(listDevelopmentSources([source])).toEqual([source]);
  },
);

test.each([
  '/services/device/haptics.ts',
  '../../domain/money.ts',
  '/node_modules/expo/src/dev/index.ts',
])('accepts %s', (source) => {
  expect(listDevelopmentSources([source])).toEqual([]);
});
