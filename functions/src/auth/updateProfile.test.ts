import { members } from '@/domain/members/member';
import { createTestMember } from '@/tests/fixtures/members';
import { createTestServer } from '@/tests/fixtures/testServer';
import { closeAccount } from './closeAccount';
import { updateProfile } from './updateProfile';

test('changes the name and not the contact', async () => {
  const server = createTestServer();
  const member = await createTestMember(server, { contact: 'maya@example.com' });

  await updateProfile(server, member.caller, {
    displayName: 'Maya Côté',
    contact: 'other@example.com',
  });

  expect(await server.database.getDocument(members, member.id)).toMatchObject({
    displayName: 'Maya Côté',
    contact: 'maya@example.com',
  });
});

test('refuses the session of a closed account', async () => {
  const server = createTestServer();
  const { caller } = await createTestMember(server);
  await closeAccount(server, caller);

  await expect(updateProfile(server, caller, { displayName: 'Maya Côté' })).rejects.toMatchObject({
    errorCode: 'unauthenticated',
  });
});
