export const paySettings = {
  autoPay: {
    title: 'Pay after every shift',
    headline: 'Get paid as you work',
    switchLabel: 'Pay me after every shift',
    notOfferedTitle: '{{employerName}} doesn’t offer this right now',
    notOfferedMessage: 'Ask your manager if you’d like to have it.',
    suspendedMessage:
      'If they offer it again, you’ll be paid after every shift unless you turn this off.',
    depositTitle: '{{percentage}}% of each shift, right away',
    depositMessage:
      'When a shift is approved, everything available goes to your wallet, as long as that’s {{minimum}} or more. There’s no fee.',
    paydayTitle: 'Your payday is smaller',
    paydayMessage:
      'For a {{wages}} shift, you get {{early}} right away and the other {{remainder}} on payday, before deductions.',
    controlTitle: 'You stay in control',
    controlMessage: 'Turn it off at any time, or set a personal limit to keep more for payday.',
    controlWithLimitMessage:
      'Turn it off at any time. It stops at your personal limit of {{limit}} per pay period.',
    confirmTitle: 'Get paid after every shift?',
    confirmMessage: 'You agree that everything paid early comes off your payday.',
    confirmAvailable:
      'You have {{amount}} available. It’s sent with your next approved shift this period.',
    confirm: 'Turn on',
    turnedOn: 'You’ll be paid after every shift',
    turnedOff: 'Pay after every shift is off',
  },
  personalLimit: {
    title: 'Personal limit',
    headline: 'Keep more for payday',
    description:
      'Choose the most that you can take early in one pay period. It also applies to “Pay me after every shift”, and you can change it at any time.',
    fieldLabel: 'Limit per pay period',
    hint: 'Enter 0 to pause early pay.',
    invalid: 'Enter an amount like 200 or 200.50, up to {{maximum}}.',
    availableWithLimit: 'Available with this limit',
    save: 'Save limit',
    remove: 'Remove limit',
    saved: 'Your limit is {{amount}} per pay period',
    removed: 'You have no personal limit',
  },
};
