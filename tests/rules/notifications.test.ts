import { deleteField, doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { clients, isAllowed, seedDocument } from './rulesEnvironment';
import { notification } from './validDocuments';

async function isUpdateAllowed(changes) {
  await seedDocument(`notifications/${notification.id}`, notification);
  return isAllowed(updateDoc(doc(clients.owner, 'notifications', notification.id), changes));
}

test('allows readAt to be the time of the request', async () => {
  expect(await isUpdateAllowed({ readAt: serverTimestamp() })).toBe(true);
});

test.each([new Date('2026-01-01'), true, deleteField()])('denies readAt %j', async (readAt) => {
  expect(await isUpdateAllowed({ readAt })).toBe(false);
});

test.each([{ event: { kind: 'deposit' } }, { memberId: 'colleague' }])(
  'denies %j beside a valid readAt',
  async (changes) => {
    expect(await isUpdateAllowed({ readAt: serverTimestamp(), ...changes })).toBe(false);
  },
);
