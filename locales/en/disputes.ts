import type { DisputeReason } from '@/domain/disputes/dispute';

const reasons = {
  unauthorized: 'I didn’t make this transaction',
  duplicate: 'I was charged twice',
  wrong_amount: 'The amount is wrong',
  not_received: 'I didn’t get what I paid for',
  refund_missing: 'My refund never came',
  other: 'Something else',
} satisfies Record<DisputeReason, string>;

export const disputes = {
  title: 'Report a problem',
  reasons,
  form: {
    reasonTitle: 'What went wrong?',
    reasonMissing: 'Choose what went wrong.',
    detailsLabel: 'Tell us what happened',
    detailsInvalid: 'Add a few words about what happened.',
    submit: 'Send report',
  },
  lockOffer: 'Could someone else have your card or its number? Lock it now.',
  cardLocked: 'Your card is locked. If someone else has used it, it’s safest to replace it.',
  cardBlocked: 'The card ending in {{last4}} is blocked',
  sentTitle: 'We got your report',
  sentMessage: 'We’ll look into it and notify you. If we approve it, you get your money back.',
  unavailable: {
    reportedTitle: 'You’ve already reported this',
    reportedMessage: 'You can follow your report on the transaction.',
    title: 'This can’t be reported',
    message:
      'You can report a card transaction once it’s no longer pending, unless it was fully refunded.',
    action: 'See the transaction',
  },
  status: {
    open: 'We’re reviewing your report',
    approved: 'We approved your report',
    declined: 'We couldn’t approve your report',
    openMessage: 'We’ll notify you when we’ve decided.',
    credited: 'We added {{amount}} to your wallet.',
    alreadyRefunded: 'The merchant had already refunded you, so there was nothing left to credit.',
    reportedOn: 'You reported on {{date}}',
  },
};
