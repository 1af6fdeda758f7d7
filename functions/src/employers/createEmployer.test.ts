import { createTestServer } from '@/tests/fixtures/testServer';
import { createEmployer } from './createEmployer';
import { getEmployer } from './getEmployer';

const operator = { userId: 'operator' };
const request = {
  name: 'Harbour & Pine',
  timeZone: 'America/Halifax',
  payFrequency: 'semimonthly',
  openPeriodStart: '2027-02-16',
  paydayOffsetDays: 5,
  earlyAccessPct: 40,
};

test('starts with an active agreement and the payday of the first period', async () => {
  const server = createTestServer();

  const { employerId } = await createEmployer(server, operator, request);

  expect(await getEmployer(server, { userId: 'admin', employerId })).toMatchObject({
    agreementActive: true,
    earlyAccessPct: 40,
    autoPayEnabled: false,
    requiresNetPay: false,
    openPeriodEnd: '2027-02-28',
    nextPayday: '2027-03-05',
  });
});

test('refuses a first period that starts in more than a year', async () => {
  const distantRequest = { ...request, openPeriodStart: '2099-12-16' };

  await expect(createEmployer(createTestServer(), operator, distantRequest)).rejects.toMatchObject({
    errorCode: 'invalid_request',
  });
});
