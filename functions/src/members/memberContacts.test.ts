import { createTestEmployer } from '@/tests/fixtures/employers';
import { createTestMember } from '@/tests/fixtures/members';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getWorkerId } from './memberContacts';

test("returns the ID of the employer's own worker", async () => {
  const server = createTestServer();
  const { id, employerId, contact } = await createTestMember(server);

  expect(await getWorkerId(server.database, employerId, contact)).toBe(id);
});

test("refuses another employer's worker like an unknown contact", async () => {
  const server = createTestServer();
  const { contact } = await createTestMember(server);
  const otherEmployer = await createTestEmployer(server);

  await expect(getWorkerId(server.database, otherEmployer.id, contact)).rejects.toMatchObject({
    errorCode: 'member_not_found',
  });
});
