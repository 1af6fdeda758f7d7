import { addMemberMessage, createAnsweredThread } from './supportThread';

function buildMessage(body, time) {
  return { memberId: 'maya', body, sentAt: new Date(`2027-01-08T${time}:00Z`) };
}

const question = buildMessage('Where is my card?', '10:00');
const reply = buildMessage('It arrives on Monday.', '10:05');
const followUp = buildMessage('At what address?', '10:10');

test.each([
  ['in order', [question, followUp]],
  ['out of order', [followUp, question]],
  ['twice', [question, followUp, followUp, question]],
])('summarizes messages that arrive %s alike', (_description, messages) => {
  expect(messages.reduce(addMemberMessage, null)).toMatchObject({
    waitingSince: new Date('2027-01-08T10:00:00Z'),
    lastMessageAt: new Date('2027-01-08T10:10:00Z'),
    lastMessageBody: 'At what address?',
  });
});

test('stays answered when the trigger of an earlier message runs after the reply', () => {
  expect(addMemberMessage(createAnsweredThread(reply), question).waitingSince).toBeNull();
});

test('waits again from the first message after a reply', () => {
  const thread = addMemberMessage(createAnsweredThread(reply), followUp);

  expect(thread.waitingSince).toEqual(new Date('2027-01-08T10:10:00Z'));
});
