import { getMemberByContact } from '@/dev/simulator/options';
import { shifts } from '@/domain/pay/shift';
import { listMemberDocuments } from '@/tests/fixtures/documents';
import { findPayPeriod } from '@/tests/fixtures/pay';
import { createTestServer } from '@/tests/fixtures/testServer';
import { runSeed } from './runSeed';

test('leaves Maya with available pay and an unapproved shift, even just after midnight', async () => {
  const server = createTestServer({ time: '2027-03-15T04:01:00Z' });

  await runSeed(server, server.clock);

  const maya = await getMemberByContact(server, 'maya@example.com');
  expect(await findPayPeriod(server, maya, '2027-03-04')).toMatchObject({
    approvedGrossCents: 112_000,
    advancedCents: 20_000,
  });
  expect(await listMemberDocuments(server, shifts, maya, { status: 'recorded' })).toMatchObject([
    { date: '2027-03-15', grossCents: 14_000 },
  ]);
});
