import { buildChatTimeline } from './chatTimeline';

function createStoredMessage(localTime, fields = {}) {
  return {
    id: localTime,
    memberId: 'maya',
    fromAgent: false,
    body: 'Hello',
    sentAt: new Date(localTime),
    ...fields,
  };
}

const failedMessage = {
  id: 'outgoing',
  body: 'Hello',
  sentAtMs: Date.parse('2027-01-08T09:00'),
  status: 'failed',
};

test('lists an unsent message as the latest, even after a later reply', () => {
  const reply = createStoredMessage('2027-01-08T10:00', { id: 'reply', fromAgent: true });

  expect(buildChatTimeline([reply], [failedMessage])).toMatchObject([
    { id: 'outgoing', status: 'failed', isLatest: true },
    { id: 'reply', status: 'sent', isLatest: false },
  ]);
});

test('lists a message once, as sent, when the server stored it but the response was lost', () => {
  const storedMessage = createStoredMessage('2027-01-08T09:00', { id: 'outgoing' });

  expect(buildChatTimeline([storedMessage], [failedMessage])).toMatchObject([
    { id: 'outgoing', status: 'sent' },
  ]);
});

test('starts a day after local midnight', () => {
  const messages = [
    createStoredMessage('2027-01-09T00:01'),
    createStoredMessage('2027-01-08T23:59'),
  ];

  expect(buildChatTimeline(messages, [])[0]).toMatchObject({ startsDay: true, startsGroup: true });
});

test.each([
  { time: '09:05', fromAgent: false, expected: false },
  { time: '09:06', fromAgent: false, expected: true },
  { time: '09:01', fromAgent: true, expected: true },
])(
  'after a member message at 09:00, startsGroup is $expected at $time with fromAgent $fromAgent',
  ({ time, fromAgent, expected }) => {
    const messages = [
      createStoredMessage(`2027-01-08T${time}`, { fromAgent }),
      createStoredMessage('2027-01-08T09:00'),
    ];

    expect(buildChatTimeline(messages, [])[0].startsGroup).toBe(expected);
  },
);
