export const support = {
  title: 'Help',
  tabs: { chat: 'Chat', unreadChat: 'Chat ({{replyCount}})', email: 'Email' },
  contacts: {
    title: 'More ways to get help',
    emailLabel: 'Email',
    phoneLabel: 'Phone',
    call: 'Call support at {{phone}}',
    callFailed: 'We couldn’t start the call. Our number is {{phone}}.',
  },
  chat: {
    emptyTitle: 'How can we help?',
    emptyMessage:
      'Write to us about your pay, your card or a transfer. A person will answer you here.',
    agentHeading: 'Sunup support · {{time}}',
    agentMessage: 'Sunup support, {{time}}: {{body}}',
    memberMessage: 'You, {{time}}: {{body}}',
    fieldLabel: 'Write a message',
    send: 'Send message',
    sending: 'Sending…',
    sent: 'Sent',
    failed: 'Not sent',
    discard: 'Delete',
    offline: 'Your draft stays here until you can send it.',
    tooLong: 'Too long to send: {{length}} of {{maxLength}} characters.',
    unsupportedText: 'This has a character we can’t send. Try retyping what you pasted.',
    alertOffer: 'Know when we reply',
  },
  email: {
    replyToLabel: 'Your email',
    replyToHint: 'We’ll reply to this address.',
    replyToInvalid: 'Enter the email address where you want our reply.',
    replyToAccount: 'We’ll reply to {{email}}.',
    subjectLabel: 'Subject',
    subjectInvalid: 'Enter a subject.',
    bodyLabel: 'Message',
    bodyPlaceholder: 'Tell us what happened. Never include your password.',
    bodyInvalid: 'Tell us how we can help.',
    send: 'Send email',
    sentTitle: 'Your email is on its way',
    referenceLabel: 'Reference',
    writeAnother: 'Write another',
  },
  questions: {
    title: 'Common questions',
    chatTitle: 'Still need help?',
    chatAction: 'Chat with us',
    fees: {
      question: 'Does Sunup charge any fees?',
      answer:
        'No. There’s no monthly fee and no interest. Early pay, card purchases, transfers and withdrawals at our ATMs are all free. An ATM outside our network may add its own fee.',
      action: 'Find a free ATM',
    },
    earlyPay: {
      question: 'How much pay can I get early?',
      answer:
        'Your employer sets a share, up to half, of the wages from your approved shifts in this pay period. You can take {{minimum}} or more at a time, until you reach that share. A shift counts once it’s approved.',
      action: 'Set your own limit',
    },
    payday: {
      question: 'What happens on payday?',
      answer:
        'Your pay goes into your wallet, minus what you took early. If you took more than that pay, the rest comes off the next one. Payday never takes money out of your wallet.',
      action: 'See your earnings',
    },
    holds: {
      question: 'Why is a purchase pending, or higher than what I spent?',
      answer:
        'Gas stations, hotels and some stores hold an estimate first. When they send the final amount, it replaces the hold, and anything extra comes back to you. If they never do, the hold ends after {{holdDays}} days, or {{longHoldDays}} for hotels and car rentals.',
      action: 'See your transactions',
    },
    limits: {
      question: 'How much can I send?',
      answer:
        'By e-Transfer, up to {{dailyLimit}} a day and {{monthlyLimit}} a month. One that isn’t deposited within {{expiryDays}} days comes back to you. You can send another member as much as you have in your wallet.',
      action: 'Send money',
    },
    lostCard: {
      question: 'What if my card is lost or stolen?',
      answer:
        'Lock it right away. You can unlock it if it turns up, or report it lost and we’ll send a new one. You don’t pay for purchases you didn’t make: once one is no longer pending, open it and choose “Report a problem”.',
      action: 'Go to your card',
    },
    proofOfIncome: {
      question: 'How do I get proof of income?',
      answer:
        'Each monthly statement lists the pay and tips you received. You can share it as a PDF with a landlord or a lender.',
      action: 'See your statements',
    },
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your money is safe. Restart the app to continue.',
    restart: 'Restart Sunup',
    contacts: 'If it keeps happening, we’re here to help:',
  },
};
