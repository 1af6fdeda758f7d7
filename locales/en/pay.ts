import type { AdvanceBlocker } from '@/domain/pay/advanceBlocker';

const blockers = {
  member_inactive: {
    title: 'Early pay has ended',
    message:
      'Your job at {{employerName}} has ended. Any wages you’re owed still arrive on payday, and you can keep spending and sending what’s in your wallet.',
  },
  agreement_inactive: {
    title: 'Early pay isn’t offered right now',
    message:
      'It comes back if {{employerName}} offers Sunup again. Any wages you’re owed still arrive on payday, and your wallet works as usual.',
  },
  early_access_off: {
    title: 'Your employer has turned early pay off',
    message:
      'It comes back as soon as {{employerName}} turns it on. Your tips and your payday still arrive as usual.',
  },
  paused: {
    title: 'You’ve paused early pay',
    message: 'Your personal limit is {{personalLimit}}. Early pay stays off until you change it.',
  },
  personal_limit_reached: {
    title: 'You’ve reached your personal limit',
    message:
      'You chose to take at most {{personalLimit}} per pay period. The next period starts {{nextPeriodStart}}.',
  },
  carried_over: {
    title: 'Last period’s early pay comes off first',
    message:
      'Your last payday didn’t cover {{carriedIn}} that you took early. You can take more once another {{requiredWages}} in wages is approved.',
  },
  no_approved_shifts: {
    title: 'No approved shifts yet this period',
    message:
      'As soon as {{employerName}} approves a shift, {{percentage}}% of its pay is yours to take early.',
  },
  below_minimum: {
    title: 'Not enough to take yet',
    message:
      'The least you can take is {{minimum}}. You’ll get there once another {{requiredWages}} in wages is approved.',
  },
  limit_reached: {
    title: 'You’ve taken all that’s available',
    message:
      'You can take more once another {{requiredWages}} in wages is approved. The next period starts {{nextPeriodStart}}.',
  },
} satisfies Record<AdvanceBlocker, { title: string; message: string }>;

export const pay = {
  title: 'Get pay',
  fee: 'Fee',
  deductedOnPayday: 'Deducted on payday',
  amount: {
    question: 'How much do you need?',
    fieldLabel: 'Amount',
    sliderLabel: 'Amount to take',
    instant: 'Instant · No fee',
    max: 'Max',
    maxLabel: 'Max, {{amount}}',
    errors: {
      invalid: 'Enter an amount like 25.50',
      below_minimum: 'The least you can take is {{minimum}}',
      exceeds_available: 'You can take up to {{available}} right now',
    },
    leavesGross: 'Leaves <strong>{{amount}}</strong> for {{payday}}, before deductions',
    leavesNet: 'Leaves <strong>{{amount}}</strong> for {{payday}}',
  },
  breakdown: {
    earned: 'Earned {{range}}',
    employerLimit: 'Employer’s limit ({{percentage}}%)',
    limit: 'Your limit ({{percentage}}%)',
    personalLimit: 'Your personal limit',
    carriedIn: 'Carried from last payday',
    taken: 'Already taken',
    available: 'Available now',
    unapproved: '{{amount}} in wages is waiting for approval and isn’t counted yet.',
  },
  blockers,
  seeEarnings: 'See your earnings',
  changePersonalLimit: 'Change personal limit',
  explanation: {
    title: 'How early pay works',
    earnedTitle: 'It’s pay you’ve already earned',
    earnedMessage: 'Each approved shift makes {{percentage}}% of its wages available.',
    freeTitle: 'It’s instant and free',
    freeMessage: 'It goes straight to your wallet, with no fee and no interest.',
    paydayTitle: 'It comes off your payday',
    paydayMessage: 'On {{payday}} you get your usual pay, minus what you took early.',
    dismiss: 'Got it',
    setLimit: 'Set a personal limit',
  },
  confirmation: {
    title: 'Confirm early pay',
    destination: 'To your wallet, right now',
    confirming: 'Waiting for confirmation',
    refused: 'Nothing was taken',
    payday: 'Your {{payday}} payday',
    earned: '{{amount}} earned',
    netPay: '{{amount}} net pay',
    takenEarlier: 'Taken earlier',
    takingNow: 'Taking now',
    leftForPayday: 'Left for payday',
    grossNote: 'So far, before tax and other deductions.',
    netNote: 'After tax and other deductions.',
    carryoverNote:
      'That’s {{amount}} more than this payday covers, so that part comes off the next one.',
    shortfallNote: 'The first {{amount}} repays a card purchase that Sunup covered for you.',
    shortfallRemainder: 'That leaves {{amount}} for your wallet.',
    submit: 'Confirm and get {{amount}}',
    submitWithRepayment: 'Confirm and take {{amount}}',
    review: 'See what’s available',
    leave: 'Back to Home',
  },
  receipt: {
    title: 'Early pay',
    inWallet: 'is in your wallet',
    sources: { request: 'taken early', auto_pay: 'paid after your shift' },
    date: 'Date',
    newBalance: 'New balance',
    balanceAfter: 'Balance after deposit',
    status: 'Status',
    deducted: 'Deducted',
    notDeducted: 'Not deducted yet',
    reference: 'Reference',
    share: 'Share receipt',
    shareText:
      'Sunup early pay receipt\nAmount: {{amount}}\nDate: {{date}}\nFee: {{fee}}\nDeducted on payday: {{payday}}\nReference: {{reference}}',
    notFoundTitle: 'We couldn’t find this receipt',
    notFoundMessage: 'Everything you’ve taken early is listed in Earnings.',
  },
};
