export const rewards = {
  earned: 'Cash back earned',
  pending: 'On the way',
  earnedAmount: '{{amount}} earned',
  pendingAmount: '{{amount}} on the way',
  rate: '{{ratePct, number}}%',
  rateDescription: '{{ratePct, number}}% cash back',
  brandsTitle: 'Partner brands',
  brandsSubtitle: 'Pay with your card. Cash back is automatic.',
  emptyTitle: 'No offers right now',
  emptyMessage: 'Check back soon. New partner brands show up here, with nothing to sign up for.',
  endedTitle: 'Past offers',
  arrivesAtOnce: 'Pay with your card. Cash back reaches your wallet once the purchase is final.',
  arrivesAfter_one:
    'Pay with your card. Cash back reaches your wallet {{count}} day after the purchase is final.',
  arrivesAfter_other:
    'Pay with your card. Cash back reaches your wallet {{count}} days after the purchase is final.',
  refundNote: 'If a purchase is refunded, its cash back is taken back.',
};
