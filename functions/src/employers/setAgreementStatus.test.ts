import { randomUUID } from 'node:crypto';
import { createTestEmployer } from '@/tests/fixtures/employers';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getEmployer } from './getEmployer';
import { setAgreementStatus } from './setAgreementStatus';

const operator = { userId: 'operator' };

test('resumes an agreement that has ended', async () => {
  const server = createTestServer();
  const employer = await createTestEmployer(server, { agreementActive: false });

  await setAgreementStatus(server, operator, { employerId: employer.id, agreementActive: true });

  expect((await getEmployer(server, employer.admin)).agreementActive).toBe(true);
});

test('refuses an unknown employer', async () => {
  const request = { employerId: randomUUID(), agreementActive: false };

  await expect(setAgreementStatus(createTestServer(), operator, request)).rejects.toMatchObject({
    errorCode: 'employer_not_found',
  });
});
