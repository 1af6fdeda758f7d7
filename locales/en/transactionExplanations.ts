import type { Explanation } from '@/domain/transactions/explanations';

export const transactionExplanations = {
  insufficient_funds: {
    title: 'Your balance was too low',
    message:
      'Your wallet had less than {{amount}}, so nothing was charged. Ask the merchant to put a smaller amount on this card.',
  },
  card_inactive: {
    title: 'Your card wasn’t activated',
    message: 'Nothing was charged. Activate your card, then pay again.',
  },
  card_locked: {
    title: 'Your card was locked',
    message:
      'Nothing was charged. If this was you, unlock your card and pay again. If not, report it lost or stolen.',
  },
  card_lost: {
    title: 'This card was reported lost',
    message:
      'Nothing was charged, and this card can’t be used again. Pay with your new card once it’s activated.',
  },
  card_replaced: {
    title: 'This was your old card',
    message:
      'Nothing was charged. If the merchant keeps your card on file, give them your new one.',
  },
  hold: {
    title: '{{amount}} is on hold',
    message:
      'It’s set aside until the merchant confirms the final amount, which can differ. If they haven’t by {{holdExpiryDate}}, it goes back to your wallet.',
  },
  merchant_reversal: {
    title: 'The merchant released this hold',
    message: 'You weren’t charged. {{amount}} went back to your wallet.',
  },
  hold_expired: {
    title: 'This hold expired',
    message:
      'The merchant didn’t confirm it in time, so {{amount}} went back to your wallet. They can still charge you later.',
  },
  captured_more: {
    title: 'More than the {{authorized}} first held',
    message:
      'The merchant confirmed {{amount}}. This usually means a tip was added. You were charged once.',
  },
  captured_less: {
    title: 'Less than the {{authorized}} first held',
    message:
      'The merchant confirmed {{amount}}, and the rest went back to your wallet. This is common at gas pumps and hotels.',
  },
  purchase_refunded: {
    title: '{{refunded}} was refunded',
    message: 'The merchant sent it back to your wallet.',
  },
  purchase_shortfall: {
    title: 'Sunup covered {{shortfall}}',
    message:
      'The final amount was more than your balance. The next money you receive repays it, with no fee or interest.',
  },
  cashback_after_posting: {
    title: 'Earns {{ratePct, number}}% cash back',
    message: 'Counted once this purchase is final',
  },
  cashback_due: {
    title: '{{cashback}} cash back on the way',
    message: '{{ratePct, number}}% partner offer · arrives {{cashbackDate}}',
  },
  cashback_credited: {
    title: '{{cashback}} cash back earned',
    message: '{{ratePct, number}}% partner offer · added to your wallet',
  },
  cashback: {
    title: '{{ratePct, number}}% back on your purchase',
    message: 'It’s in your wallet, to spend like any other money.',
  },
  cashback_return: {
    title: 'The purchase was refunded',
    message: 'The cash back earned on the refunded amount was taken back. It isn’t a fee.',
  },
  refund: {
    title: 'The merchant refunded you',
    message: '{{amount}} went back to your wallet. Insights takes it off your spending.',
  },
  dispute_credit: {
    title: 'We approved your report',
    message: 'We added {{amount}} to your wallet for the transaction you reported.',
  },
  dispute_offset: {
    title: 'The merchant refunded you too',
    message:
      'We had already credited you for your report, so their refund replaces that credit. You got your money back once.',
  },
  shortfall_cover: {
    title: 'We covered the difference',
    message:
      'A charge was {{amount}} more than your balance. The next money you receive repays it, with no fee or interest.',
  },
  shortfall_repayment: {
    title: 'This repays what we covered',
    message:
      'An earlier charge was more than your balance, and Sunup paid the difference. There’s no fee or interest.',
  },
  employer_deposit: {
    title: 'Sent by your employer',
    message: 'It’s on top of your wages, and won’t come off your payday.',
  },
  wages: {
    title: 'Your payday deposit',
    message: 'Your wages for the pay period, minus any deductions and early pay.',
  },
  advance: {
    title: 'Part of your {{payday}} pay',
    message:
      'You had already earned this money. That payday is lower by {{amount}}, with no fee or interest.',
  },
  etransfer_pending: {
    title: 'Waiting for deposit',
    message:
      'The money has left your wallet. It comes back if you cancel, or if nobody deposits it within {{expiryDays}} days.',
  },
  etransfer_completed: {
    title: 'Deposited',
    message: 'The money is in the recipient’s bank account.',
  },
  etransfer_returned: {
    title: 'This e-Transfer wasn’t deposited',
    message: '{{amount}} went back to your wallet.',
  },
} satisfies Record<Explanation, { title: string; message: string }>;
