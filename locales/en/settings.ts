import { E_TRANSFER } from './transfers';

export const settings = {
  pay: {
    title: 'Pay',
    autoPay: 'Pay me after every shift',
    personalLimit: 'Personal limit',
    noLimit: 'None',
    statements: 'Statements',
  },
  security: { title: 'Security' },
  app: {
    title: 'App',
    notifications: 'Notifications',
    language: 'Language',
    languageNote: 'Our texts and emails to you use this language too.',
    languages: { en: 'English', fr: 'Français' },
    appearance: 'Appearance',
    appearances: { dark: 'Dark', light: 'Light', system: 'Match my phone' },
  },
  help: {
    title: 'Help',
    chat: 'Chat with us',
    unreadReplies_one: '{{count}} new',
    unreadReplies_other: '{{count}} new',
    email: 'Email us',
    questions: 'Common questions',
  },
  account: { title: 'Account', version: 'Version {{version}}' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Sunup?',
    message: 'Your card keeps working. You’ll need your password to sign in again.',
    offline: 'You’re offline, so you can’t sign in again until you reconnect.',
    unresolvedRequest:
      'We’re still confirming your last request. Check your transactions before you repeat it.',
  },
  profile: {
    title: 'Profile',
    name: 'Full name',
    nameHint: 'Other members see you as {{publicName}}',
    nameInvalid: 'Enter your name, in {{maxLength}} characters or fewer.',
    employer: 'Employer',
    formerEmployer: 'Former employer',
    memberSince: 'Member since',
    contactLabel: { phone: 'Mobile number', email: 'Email' },
    contactNote: {
      phone: 'People send you money with this number, so it can’t be changed.',
      email: 'People send you money with this email, so it can’t be changed.',
    },
    saved: 'Name saved',
  },
  password: {
    title: 'Change password',
    description: 'You’ll stay signed in here, and be signed out on every other phone.',
    current: 'Current password',
  },
  closeAccount: {
    title: 'Close account',
    heading: 'Before you go',
    description: 'Closing is free. Your wallet must be empty, with nothing on its way.',
    cardTitle: 'Your card stops working',
    cardMessage: 'Move any subscriptions to another card',
    payTitle: 'Pay stops coming to Sunup',
    payMessage: 'Tell your employer where to send it',
    historyTitle: 'Save your statements',
    historyMessage: 'You won’t be able to open them after closing',
    submit: 'Close my account',
    confirmTitle: 'Close your account for good?',
    confirmMessage: 'This can’t be undone. To come back, you’ll need a new invitation.',
    confirm: 'Yes, close it',
    keep: 'Keep my account',
    blockers: {
      balance: {
        title: 'You still have {{amount}}',
        message: `Spend it, or send it to your bank by ${E_TRANSFER}. Then come back here.`,
        action: 'Send money',
      },
      shortfall: {
        title: '{{amount}} is still to be repaid',
        message:
          'Sunup covered a purchase above your balance. Your next deposit repays it, or we can help.',
        action: 'Chat with us',
      },
      pending_transactions: {
        title: 'A transaction is still pending',
        message: 'Wait until it finishes, or cancel an e-Transfer that hasn’t been deposited.',
        action: 'See transactions',
      },
      unsettled_pay: {
        title: 'You still have a payday coming',
        message: 'Wait for your last pay, move that money out, then come back here.',
        action: 'See your earnings',
      },
      open_dispute: {
        title: 'We’re reviewing a purchase you reported',
        message: 'You may get money back. Wait for our answer, or ask us for an update.',
        action: 'Chat with us',
      },
      pending_cashback: {
        title: 'Cash back is on its way',
        message: 'Wait until it arrives, spend or send it, then come back here.',
        action: 'See rewards',
      },
    },
  },
};
