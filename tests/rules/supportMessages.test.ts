import { doc, setDoc } from 'firebase/firestore';
import { clients, isAllowed } from './rulesEnvironment';
import { supportMessage } from './validDocuments';

function isMessageAllowed(fields, id = supportMessage.id) {
  const messageRef = doc(clients.owner, 'supportMessages', id);
  return isAllowed(setDoc(messageRef, { ...supportMessage, id, ...fields }));
}

test.each([
  ['2,000 characters', 'a'.repeat(2_000)],
  ['2,000 accented characters', 'é'.repeat(2_000)],
  ['several lines and an emoji', 'Bonjour\nMerci 🙂'],
])('allows a body of %s', async (_description, body) => {
  expect(await isMessageAllowed({ body })).toBe(true);
});

test.each([
  ['a blank body', { body: ' \n' }],
  ['a body of 2,001 characters', { body: 'a'.repeat(2_001) }],
  ['a body that is not a string', { body: 42 }],
  ['fromAgent set', { fromAgent: true }],
  ["another member's ID", { memberId: 'colleague' }],
  ['a sentAt that the client chose', { sentAt: new Date('2026-01-01') }],
  ['an id that is not the document ID', { id: 'message-2' }],
  ['an extra field', { agentName: 'Sunup' }],
])('denies a message with %s', async (_description, fields) => {
  expect(await isMessageAllowed(fields)).toBe(false);
});

test.each(['a'.repeat(37), 'line\nbreak'])('denies the document ID %j', async (id) => {
  expect(await isMessageAllowed({}, id)).toBe(false);
});
