import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { createTestServer } from '@/tests/fixtures/testServer';
import {
  createSenderAndRecipient,
  sendToMember,
  submitETransfer,
} from '@/tests/fixtures/transfers';

const PERMISSION_DENIED = { code: 'permission-denied' };

let server;
let environment;
let sender;
let recipient;

beforeEach(async () => {
  server = createTestServer();
  environment = await initializeTestEnvironment({
    projectId: server.projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  ({ sender, recipient } = await createSenderAndRecipient(server));
});

afterEach(() => environment.cleanup());

function getClientRef({ id, employerId }, path) {
  return environment.authenticatedContext(id, { role: 'member', employerId }).firestore().doc(path);
}

test('the sender reads their transfer', async () => {
  const { transferId } = await sendToMember(server, sender, recipient);

  const snapshot = await getClientRef(sender, `transfers/${transferId}`).get();

  expect(snapshot.get('balanceAfterCents')).toBe(3_000);
});

test('the recipient cannot read the transfer, which has the balance of the sender', async () => {
  const { transferId } = await sendToMember(server, sender, recipient);

  await expect(getClientRef(recipient, `transfers/${transferId}`).get()).rejects.toMatchObject(
    PERMISSION_DENIED,
  );
});

test('the sender reads their e-Transfer usage', async () => {
  await submitETransfer(server, sender, { amountCents: 2_000 });

  const snapshot = await getClientRef(sender, `eTransferUsage/${sender.id}`).get();

  expect(snapshot.get('dayCents')).toBe(2_000);
});

test('the sender cannot read the outbox message that holds the answer', async () => {
  await submitETransfer(server, sender, { amountCents: 2_000 });
  const [{ path }] = await server.database.firestore.collection('outbox').listDocuments();

  await expect(getClientRef(sender, path).get()).rejects.toMatchObject(PERMISSION_DENIED);
});
