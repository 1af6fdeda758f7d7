export const home = {
  greeting: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  balance: {
    title: 'Wallet balance',
    hideHint: 'Hides your balance',
    showHint: 'Shows your balance',
  },
  offlineMessage: 'Reconnect to get pay or send money.',
  available: 'Available to take now',
  getPay: 'Get pay',
  payday: {
    date: 'Payday {{date}}',
    today: 'today',
    tomorrow: 'tomorrow',
    inDays: 'in {{dayCount}} days',
  },
  incomingPay: {
    title: 'Pay on its way',
    overdueTitle: 'Pay you’re owed',
    arrival: 'Arrives {{payday}}',
    overdue: 'Was due {{payday}}',
    beforeDeductions: 'before deductions',
  },
  overduePayday: {
    title: 'Your {{payday}} pay is delayed',
    message: 'It arrives as soon as {{employerName}} finishes payroll.',
    action: 'Get help',
  },
  activateCard: {
    title: 'Activate your card',
    replacementTitle: 'Activate your new card',
    message: 'When you have it, scan its code to start spending.',
    action: 'Activate',
  },
  actions: {
    send: 'Send',
    card: 'Card',
    insights: 'Insights',
    atms: 'ATMs',
  },
  latest: {
    title: 'Latest',
    emptyTitle: 'Nothing here yet',
    emptyMessage: 'Your tips, pay and purchases will show up here as they happen.',
  },
};
