import { atms } from '@/domain/atms/atm';
import { importTestAtms } from '@/tests/fixtures/atms';
import { createTestServer } from '@/tests/fixtures/testServer';
import { listDocuments } from '../database/paging';

async function importAndListAtms(overridesList) {
  const server = createTestServer();
  await importTestAtms(server, overridesList);
  return listDocuments(server.database.getCollection(atms));
}

test('stores an ATM with its address and geohash', async () => {
  expect(await importAndListAtms([{ lat: 45.5, lng: -73.5665 }])).toMatchObject([
    {
      address: '895 rue De La Gauchetière O.',
      province: 'QC',
      geohash: expect.stringMatching(/^f25dv/),
    },
  ]);
});

test('replaces the ATM with the same externalId', async () => {
  const rows = [{ externalId: 'QC/1' }, { externalId: 'QC/1', name: 'Gare Centrale' }];

  expect(await importAndListAtms(rows)).toMatchObject([{ name: 'Gare Centrale' }]);
});

test('removes an ATM that is no longer active', async () => {
  const rows = [{ externalId: 'QC/1' }, { externalId: 'QC/1', active: false }];

  expect(await importAndListAtms(rows)).toEqual([]);
});

test.each([{ lat: -73.5, lng: 45.5 }, { lng: 73.5 }, { province: 'Quebec' }, { address: ' ' }])(
  'refuses a row with %j and imports the next one',
  async (overrides) => {
    expect(await importTestAtms(createTestServer(), [overrides, {}])).toMatchObject([
      { ok: false, errorCode: 'invalid_request' },
      { ok: true },
    ]);
  },
);
