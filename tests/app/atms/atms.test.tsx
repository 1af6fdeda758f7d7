import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressControl, typeInField } from '@/tests/app/support/interactions';
import { readDeviceStorage, renderApp } from '@/tests/app/support/renderApp';
import { importTestAtms } from '@/tests/fixtures/atms';
import { createTestMember } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';

// Every member of the shared project sees every ATM, so these are far from those of the seed.
const RANKIN_INLET = { lat: 62.809, lng: -92.085 };
const site = { address: '1 Sivulliq Ave.', city: 'Rankin Inlet', province: 'NU', lng: -92.085 };
const atmRows = [
  { ...site, externalId: 'test-airport', name: 'Airport', lat: 62.799 },
  { ...site, externalId: 'test-arena', name: 'Arena', lat: 62.812 },
];
const ARENA_LABEL = 'Directions to Arena, 1 Sivulliq Ave., 330 m away';
const AIRPORT_LABEL = 'Directions to Airport, 1 Sivulliq Ave., 1.1 km away';

beforeAll(() => importTestAtms(sharedServer, atmRows));
afterAll(() =>
  importTestAtms(
    sharedServer,
    atmRows.map((row) => ({ ...row, active: false })),
  ),
);

async function openAtms(location) {
  const member = await createTestMember(sharedServer);
  return renderApp({
    member,
    url: '/atms',
    device: { location: { position: RANKIN_INLET, ...location } },
  });
}

async function findAtmLabels() {
  const rows = await screen.findAllByLabelText(/^Directions to/);
  return rows.map((row) => row.props.accessibilityLabel);
}

async function selectCity(query, cityLabel) {
  await typeInField('Search by city', query);
  await pressControl(cityLabel);
}

async function restartOffline(app) {
  await waitFor(async () => expect(await readDeviceStorage()).toContain('Arena'));
  app.goOffline();
  await app.restart('/atms');
}

test('explains before it asks for the location', async () => {
  const app = await openAtms({ permission: 'undetermined' });

  await screen.findByText('Find a free ATM near you');

  expect(app.device.location.permission).toBe('undetermined');
});

test('lists ATMs nearest first once the location is allowed', async () => {
  await openAtms({ permissionAnswer: 'granted' });

  await pressControl('Use my location');

  expect(await findAtmLabels()).toEqual([ARENA_LABEL, AIRPORT_LABEL]);
});

test('far from any ATM, lists the nearest ones with their town', async () => {
  await openAtms({ permission: 'granted', position: { lat: 62.17, lng: -92.58 } });

  expect(await findAtmLabels()).toEqual([
    'Directions to Airport, 1 Sivulliq Ave., Rankin Inlet, 74 km away',
    'Directions to Arena, 1 Sivulliq Ave., Rankin Inlet, 76 km away',
  ]);
});

test('searches by city when the location is denied', async () => {
  await openAtms({ permissionAnswer: 'denied' });
  await pressControl('Use my location');
  await screen.findByText('Location is off');

  await selectCity('rankin', 'Rankin Inlet, NU');

  expect(await findAtmLabels()).toEqual([ARENA_LABEL, AIRPORT_LABEL]);
});

test.each([
  ['montreal', ['Montréal, QC']],
  ['st johns', ["St. John's, NL"]],
  ['windsor', ['Windsor, ON', 'Windsor, QC', 'Windsor, NS']],
])('suggests cities for "%s"', async (query, expectedLabels) => {
  await openAtms({ permission: 'blocked' });

  await typeInField('Search by city', query);

  for (const name of expectedLabels) expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('reads the position again after none arrived', async () => {
  const app = await openAtms({ permission: 'granted', position: null });
  await screen.findByText('We couldn’t find your location');
  app.device.location.position = RANKIN_INLET;

  await pressControl('Try again');

  expect(await findAtmLabels()).toEqual([ARENA_LABEL, AIRPORT_LABEL]);
});

test('an offline launch lists the saved ATMs of the last city', async () => {
  const app = await openAtms({ permission: 'blocked' });
  await selectCity('rankin', 'Rankin Inlet, NU');

  await restartOffline(app);

  await screen.findByText(/You’re offline · Last updated/);
  expect(await findAtmLabels()).toEqual([ARENA_LABEL, AIRPORT_LABEL]);
});

test('an offline launch measures the saved ATMs from the new position', async () => {
  const app = await openAtms({ permission: 'granted' });
  await findAtmLabels();
  app.device.location.position = { lat: 62.8, lng: -92.085 };

  await restartOffline(app);

  expect(await screen.findByRole('link', { name: /Airport.* 110 m away/ })).toBeOnTheScreen();
});

test('pressing an ATM opens directions in the maps app', async () => {
  Linking.openURL.mockResolvedValueOnce(true);
  await openAtms({ permission: 'granted' });
  await findAtmLabels();

  await pressControl(ARENA_LABEL, 'link');

  expect(Linking.openURL).toHaveBeenCalledWith('https://maps.apple.com/?daddr=62.812,-92.085');
});
