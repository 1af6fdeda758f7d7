import { createTestEmployer } from '@/tests/fixtures/employers';
import { createTestServer } from '@/tests/fixtures/testServer';
import { listDocuments } from '../database/paging';
import { grantRole } from '../employers/grantRole';
import { revokeRole } from '../employers/revokeRole';
import { auditEvents } from './auditLog';
import { executeCallable } from './executeCallable';

const SIGN_IN_SECONDS = Date.parse('2027-01-08T16:59:00Z') / 1000;

let server;

beforeEach(() => {
  server = createTestServer();
});

function callAs(claims, name, data = null) {
  const token = { uid: 'user', auth_time: SIGN_IN_SECONDS, ...claims };
  return executeCallable(server, name, { ipAddress: '192.0.2.1', token }, data);
}

test('refuses an employer admin without an employerId claim', async () => {
  await expect(callAs({ role: 'employerAdmin' }, 'getEmployer')).rejects.toMatchObject({
    details: { errorCode: 'permission_denied' },
  });
});

test('accepts null as a request without arguments', async () => {
  expect(await callAs({ role: 'operator' }, 'reconcileLedger', null)).toMatchObject({
    walletCount: 0,
  });
});

test('names the invalid field of a request', async () => {
  const data = { employerId: 'a/b', agreementActive: true };

  await expect(callAs({ role: 'operator' }, 'setAgreementStatus', data)).rejects.toMatchObject({
    code: 'invalid-argument',
    message: 'employerId: Invalid uuid',
    details: { errorCode: 'invalid_request' },
  });
});

test('drops fields that the contract does not name', async () => {
  const employer = await createTestEmployer(server, { agreementActive: false });
  const claims = { role: 'employerAdmin', employerId: employer.id };

  const response = await callAs(claims, 'updateEmployerSettings', { agreementActive: true });

  expect(response.agreementActive).toBe(false);
});

test('records who made a staff request and when', async () => {
  const { id: employerId } = await createTestEmployer(server);

  await callAs({ role: 'employerAdmin', employerId }, 'updateEmployerSettings', {
    earlyAccessPct: 25,
  });

  expect(await listDocuments(server.database.getCollection(auditEvents))).toMatchObject([
    {
      userId: 'user',
      employerId,
      callableName: 'updateEmployerSettings',
      requestJson: '{"earlyAccessPct":25}',
      createdAt: new Date('2027-01-08T17:00:00Z'),
    },
  ]);
});

test.each(['', 'x'])(
  'records an oversized request of emoji after the prefix "%s"',
  async (prefix) => {
    const atms = [prefix + '🙂'.repeat(300_000)];

    expect(await callAs({ role: 'operator' }, 'importAtms', { atms })).toMatchObject({
      results: [{ errorCode: 'invalid_request' }],
    });
  },
);

test('refuses an unexpired ID token whose staff role has been revoked', async () => {
  const operator = { userId: 'operator' };
  const request = { email: 'lee@example.com', role: 'operator' };
  const { userId } = await grantRole(server, operator, request);
  await revokeRole(server, operator, request);

  await expect(callAs({ uid: userId, role: 'operator' }, 'reconcileLedger')).rejects.toMatchObject({
    details: { errorCode: 'unauthenticated' },
  });
});
