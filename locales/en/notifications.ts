import type { NotificationKind } from '@/domain/notifications/notification';

const kinds = {
  pay_available: { title: 'Pay available', hint: 'When a shift is approved' },
  deposit: { title: 'Deposits', hint: 'Tips, bonuses, shift pay and refunds' },
  payday: { title: 'Payday', hint: 'When your pay arrives' },
  purchase: { title: 'Purchases', hint: 'Each time your card is used' },
  decline: { title: 'Declined purchases', hint: 'With the reason for each one' },
  cashback: { title: 'Cash back', hint: 'When it reaches your wallet' },
  transfer_received: { title: 'Money received', hint: 'When a member sends you money' },
  etransfer_outcome: { title: 'e-Transfers', hint: 'When deposited or returned' },
  support_reply: { title: 'Chat replies', hint: 'When support answers you' },
  dispute_outcome: { title: 'Problem reports', hint: 'When we’ve made a decision' },
} satisfies Record<NotificationKind, { title: string; hint: string }>;

export const notifications = {
  title: 'Notifications',
  unreadBell: 'Notifications, some unread',
  channelName: 'Account activity',
  inbox: {
    unread: 'Unread',
    markAllRead: 'Mark all read',
    emptyTitle: 'No notifications yet',
    emptyMessage: 'When you get paid, use your card or hear from support, you’ll see it here.',
  },
  permission: {
    askTitle: 'Know when your money moves',
    askMessage: 'Get alerts while Sunup is open.',
    ask: 'Turn on',
    deniedTitle: 'Alerts are off on this phone',
    deniedMessage: 'Everything still shows under the bell on Home.',
  },
  settings: {
    title: 'Notification settings',
    groups: { pay: 'Pay', card: 'Card', transfers: 'Transfers', support: 'Help' },
    kinds,
    offline: 'Reconnect to change these settings.',
    footnote:
      'Alerts arrive while Sunup is open. Everything shows under the bell on Home, even what you switch off.',
  },
  events: {
    payAvailable: {
      title: '{{amount}} of your pay is available',
      body: 'Your shift was approved.',
    },
    payday: {
      title: 'It’s payday',
      body: '{{amount}} is in your wallet.',
      noDepositBody: 'Nothing was left to deposit this time. See how it adds up.',
    },
    deposit: {
      titles: {
        tip: 'You got {{amount}} in tips',
        bonus: 'You got a bonus of {{amount}}',
        commission: 'You got a commission of {{amount}}',
        auto_pay: 'You got {{amount}} for your shift',
        refund: 'You got a refund of {{amount}}',
      },
      body: 'From {{name}}, and ready to spend.',
      autoPayBody: 'It’s in your wallet now, and comes off your pay on payday.',
    },
    purchase: { title: '{{amount}} at {{name}}', body: 'Charged to your Sunup card.' },
    decline: {
      title: '{{amount}} declined at {{name}}',
      bodies: {
        insufficient_funds: 'There wasn’t enough in your wallet. There’s no fee.',
        card_inactive: 'Your card wasn’t activated yet.',
        card_locked: 'Your card was locked.',
        card_lost: 'That card was reported lost.',
        card_replaced: 'That card was replaced. Use your new one.',
      },
    },
    transferReceived: { title: '{{name}} sent you {{amount}}', body: 'It’s in your wallet.' },
    eTransfer: {
      titles: {
        completed: '{{name}} got your e-Transfer',
        failed: 'Your e-Transfer to {{name}} didn’t go through',
        cancelled: 'Your e-Transfer to {{name}} was cancelled',
        expired: 'Your e-Transfer to {{name}} expired',
      },
      completedBody: '{{amount}} was deposited.',
      returnedBody: '{{amount}} is back in your wallet.',
    },
    cashback: {
      title: 'You got {{amount}} in cash back',
      body: 'From {{name}}.',
    },
    supportReply: { title: 'Sunup support replied', body: 'Open the chat to read the message.' },
    dispute: {
      approved: {
        title: 'Your report was approved',
        body: '{{amount}} from {{name}} is back in your wallet.',
      },
      declined: {
        title: 'We reviewed your report',
        body: 'The {{amount}} at {{name}} wasn’t refunded. See why.',
      },
    },
  },
};
