import { partnerOffers } from '@/domain/rewards/offer';
import { buildOfferRow, saveOfferRows } from '@/tests/fixtures/offers';
import { createTestServer } from '@/tests/fixtures/testServer';
import { listDocuments } from '../database/paging';

test('replaces the offer with the same externalId', async () => {
  const server = createTestServer();
  const row = buildOfferRow({ ratePct: 5 });
  await saveOfferRows(server, [row]);

  await saveOfferRows(server, [{ ...row, ratePct: 2.3 }]);

  expect(await listDocuments(server.database.getCollection(partnerOffers))).toMatchObject([
    { brand: 'Café Boréal', ratePct: 2.3, active: true },
  ]);
});

test('refuses a merchant that belongs to another offer', async () => {
  const rows = [buildOfferRow({ merchantIds: ['a'] }), buildOfferRow({ merchantIds: ['b', 'a'] })];

  expect(await saveOfferRows(createTestServer(), rows)).toMatchObject([
    { ok: true },
    { ok: false, errorCode: 'external_id_conflict' },
  ]);
});

test('frees a merchant that its offer no longer lists', async () => {
  const row = buildOfferRow({ merchantIds: ['a', 'b'] });
  const rows = [row, { ...row, merchantIds: ['b'] }, buildOfferRow({ merchantIds: ['a'] })];

  expect(await saveOfferRows(createTestServer(), rows)).toMatchObject([
    { ok: true },
    { ok: true },
    { ok: true },
  ]);
});

test.each([
  { ratePct: 0 },
  { ratePct: 51 },
  { ratePct: 1.005 },
  { merchantIds: [] },
  { settlementWindowDays: -1 },
])('refuses a row with %j and saves the next one', async (overrides) => {
  const rows = [buildOfferRow(overrides), buildOfferRow()];

  expect(await saveOfferRows(createTestServer(), rows)).toMatchObject([
    { ok: false, errorCode: 'invalid_request' },
    { ok: true },
  ]);
});
