import { buildReceipt } from './receipt';
import { buildTimeline } from './timeline';

const sentAt = new Date('2027-01-08T15:00:00Z');
const thirtyDaysLater = new Date('2027-02-07T15:00:00Z');
const draft = {
  kind: 'etransfer',
  recipientName: 'Priya Nair',
  contact: 'priya@example.com',
  amountCents: 25_000,
  securityQuestion: 'Name of our street?',
  securityAnswer: 'Marquette',
};
const submittedTransfer = buildReceipt(draft, { transferId: 'id', balanceCents: 0 }, sentAt);

test.each([
  {
    description: 'a new transfer',
    fields: {},
    expected: ['submitted completed', 'sending pending', 'waiting pending'],
  },
  {
    description: 'a sent transfer',
    fields: { status: 'sent', sentAt },
    expected: ['submitted completed', 'sent completed', 'waiting pending'],
  },
  {
    description: 'a cancellation requested before the sending',
    fields: { cancelRequestedAt: sentAt },
    expected: ['submitted completed', 'cancelling pending'],
  },
  {
    description: 'a cancellation requested by the expiry job',
    fields: { status: 'sent', sentAt, cancelRequestedAt: thirtyDaysLater },
    expected: ['submitted completed', 'sent completed', 'expiring pending'],
  },
  {
    description: 'a deposit that precedes a requested cancellation',
    fields: { status: 'completed', cancelRequestedAt: sentAt },
    expected: ['submitted completed', 'sent completed', 'deposited completed'],
  },
  {
    description: 'a transfer that failed before the sending',
    fields: { status: 'failed', failureReason: 'provider_rejected' },
    expected: ['submitted completed', 'failed aborted', 'refunded completed'],
  },
  {
    description: 'an expired transfer',
    fields: { status: 'cancelled', sentAt, failureReason: 'expired' },
    expected: ['submitted completed', 'sent completed', 'expired aborted', 'refunded completed'],
  },
])('builds the timeline of $description', ({ fields, expected }) => {
  const steps = buildTimeline({ ...submittedTransfer, ...fields });

  expect(steps.map(({ name, state }) => `${name} ${state}`)).toEqual(expected);
});
