import type { PaydayLine } from '@/domain/pay/paydayBreakdown';

const lines = {
  wages: 'Wages this period',
  lateShifts: 'Wages from earlier periods',
  deductions: 'Tax and other deductions',
  additions: 'Added by your employer',
  advances: 'Taken early',
  carriedIn: 'Carried from last payday',
  carryover: 'Carried to next payday',
  unrecovered: 'To settle with your employer',
} satisfies Record<PaydayLine['kind'], string>;

export const earnings = {
  hours: '{{hours}}\u00A0h',
  approvedWages: 'Approved wages',
  entriesOffline: 'Shifts and tips load when you reconnect.',
  status: {
    current: 'Payday {{date}}',
    ended: 'On its way · {{date}}',
    overdue: 'Was due {{date}}',
    paid: 'Paid {{date}}',
  },
  totals: {
    deposits: 'Tips and extras',
    taken: 'Taken early',
    left: 'Left for payday',
    paid: 'Paid on payday',
  },
  chart: {
    label: 'Wages by day. {{days}}',
    approved: '{{date}}: {{amount}}.',
    unapproved: '{{date}}: {{amount}} waiting for approval.',
    empty: 'No shifts.',
  },
  shift: {
    title: 'Shift · {{hours}}',
    approved: 'Approved',
    unapproved: 'Waiting for approval',
    voided: 'Cancelled by your employer',
    corrected: 'Corrected from {{amount}}',
    late: 'Earlier period',
    unlocked: '{{amount}} unlocked',
  },
  deposit: '{{date}} · in your wallet',
  advance: {
    pending: '{{date}} · to be deducted {{payday}}',
    deducted: '{{date}} · deducted on {{payday}}',
  },
  activity: 'Shifts and payments',
  breakdown: {
    title: 'Your {{payday}} payday',
    lines,
    notes: {
      gross: 'So far, before tax and other deductions.',
      netPay: 'Your employer reported net pay of {{amount}}. Your pay stub has the details.',
      carriedIn:
        'Your last pay didn’t cover {{amount}} that you took early, so it comes off this one.',
      carryover:
        'You took {{amount}} more than this pay covers. It comes off your next pay, never out of your wallet.',
      unrecovered:
        'You took {{amount}} more than this pay covers. That stays between you and your employer, and never comes out of your wallet.',
      lateShifts: 'A shift that’s approved after its own payday is paid on the next one.',
      corrections:
        'Your employer changed a shift in this period. These amounts include the change.',
      unapproved:
        '{{amount}} in wages is waiting for approval. It’s added to your pay once it’s approved.',
      deposits: 'Tips and extras went straight to your wallet, so they aren’t part of payday.',
    },
  },
  empty: {
    currentTitle: 'No shifts yet this period',
    currentMessage: 'Your shifts and tips show up here as soon as your employer sends them.',
    pastTitle: 'Nothing in this period',
    pastMessage: 'If a shift is missing, ask your manager to add it.',
  },
};
