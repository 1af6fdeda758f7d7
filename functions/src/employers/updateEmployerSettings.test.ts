import { createTestEmployer } from '@/tests/fixtures/employers';
import { createTestServer } from '@/tests/fixtures/testServer';
import { updateEmployerSettings } from './updateEmployerSettings';

test.each([
  [{ earlyAccessPct: 0 }, { earlyAccessPct: 0, autoPayEnabled: true }],
  [{ autoPayEnabled: false }, { earlyAccessPct: 50, autoPayEnabled: false }],
  [{}, { earlyAccessPct: 50, autoPayEnabled: true }],
])('changes only the settings in %j', async (request, expected) => {
  const server = createTestServer();
  const employer = await createTestEmployer(server, { earlyAccessPct: 50, autoPayEnabled: true });

  expect(await updateEmployerSettings(server, employer.admin, request)).toMatchObject(expected);
});
