import type { IdempotentCallableName } from '@/domain/api';

const byName = {
  createAdvance: {
    unknown: 'Checking your {{amount}} of early pay',
    completed: '{{amount}} of early pay is in your wallet.',
    cancelled: 'You didn’t get {{amount}} of early pay, and it won’t come off your payday.',
  },
  memberTransfer: {
    unknown: 'Checking your {{amount}} transfer to {{recipientName}}',
    completed: '{{recipientName}} got your {{amount}}.',
    cancelled: '{{recipientName}} didn’t get your {{amount}}. The money never left your wallet.',
  },
  eTransfer: {
    unknown: 'Checking your {{amount}} e-Transfer to {{recipientName}}',
    completed: 'You sent {{amount}} to {{recipientName}} by e-Transfer.',
    cancelled:
      '{{recipientName}} didn’t get your {{amount}} e-Transfer. The money never left your wallet.',
  },
  cancelETransfer: {
    unknown: 'Checking your request to cancel an e-Transfer',
    completed: 'We got your request to cancel the e-Transfer.',
    cancelled: 'Your e-Transfer wasn’t cancelled. You can try again from its transaction.',
  },
  activateCard: {
    unknown: 'Checking your card activation',
    completed: 'Your card is active.',
    cancelled: 'Your card wasn’t activated. You can try again.',
  },
  lockCard: {
    unknown: 'Checking your card lock',
    completed: 'Your change to the card lock was saved.',
    cancelled: 'Your card lock didn’t change. Check it on the Card screen.',
  },
  reportLost: {
    unknown: 'Checking your lost card report',
    completed: 'Your card is blocked and a new one is on its way.',
    cancelled: 'Your card wasn’t reported lost. Report it again from the Card screen.',
  },
  openDispute: {
    unknown: 'Checking your problem report',
    completed: 'We got your report and we’re looking into it.',
    cancelled: 'We didn’t get your report. You can send it again from the transaction.',
  },
  sendSupportEmail: {
    unknown: 'Checking your email to support',
    completed: 'Your email to support was sent.',
    cancelled: 'Your email to support wasn’t sent.',
  },
} satisfies Record<IdempotentCallableName, Record<'unknown' | 'completed' | 'cancelled', string>>;

export const requests = {
  byName,
  completedTitle: 'It went through',
  cancelledTitle: 'It didn’t go through',
  unknownMessage:
    'We haven’t heard back yet. It can’t go through twice, and we’ll tell you as soon as we know.',
  blockedByEarlierRequest: 'We’re still checking your last request. You can continue once we know.',
  discard: {
    title: 'Discard what you typed?',
    message: 'It won’t be here when you come back.',
    confirm: 'Discard',
    keepEditing: 'Keep editing',
  },
};
