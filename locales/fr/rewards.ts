import type { rewards as english } from '@/locales/en/rewards';
import type { Translation } from '@/locales/translation';

export const rewards: Translation<typeof english> = {
  earned: 'Remises reçues',
  pending: 'À venir',
  earnedAmount: 'Reçu\u00A0: {{amount}}',
  pendingAmount: 'À venir\u00A0: {{amount}}',
  rate: '{{ratePct, number}}\u00A0%',
  rateDescription: '{{ratePct, number}}\u00A0% de remise',
  brandsTitle: 'Marques partenaires',
  brandsSubtitle: 'Payez avec votre carte. La remise est automatique.',
  emptyTitle: 'Aucune offre pour le moment',
  emptyMessage:
    'Revenez bientôt. Les nouvelles marques partenaires s’affichent ici, sans inscription.',
  endedTitle: 'Offres terminées',
  arrivesAtOnce:
    'Payez avec votre carte. La remise est versée dans votre portefeuille une fois l’achat confirmé.',
  arrivesAfter_one:
    'Payez avec votre carte. La remise est versée dans votre portefeuille {{count}}\u00A0jour après la confirmation de l’achat.',
  arrivesAfter_other:
    'Payez avec votre carte. La remise est versée dans votre portefeuille {{count}}\u00A0jours après la confirmation de l’achat.',
  refundNote: 'Si un achat est remboursé, sa remise est reprise.',
};
