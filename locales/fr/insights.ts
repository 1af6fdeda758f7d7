import type { insights as english } from '@/locales/en/insights';
import type { Translation } from '@/locales/translation';

export const insights: Translation<typeof english> = {
  title: 'Analyse',
  units: { week: 'Par semaine', month: 'Par mois' },
  spent: { week: 'Cette semaine', month: 'Ce mois-ci', past: 'Dépenses' },
  chartLabel: 'Dépenses par catégorie\u00A0: {{slices}}',
  percent: '{{percent}}\u00A0%',
  underOnePercent: '<\u00A01\u00A0%',
  emptyTitle: 'Aucune dépense pour cette période',
  emptyMessage: 'Payez avec votre carte Sunup et nous classerons chaque achat par catégorie.',
  comparison: {
    less: '{{amount}} de moins que {{reference}}',
    more: '{{amount}} de plus que {{reference}}',
    same: 'Autant que {{reference}}',
    current: { week: 'la semaine passée au même moment', month: 'le mois passé à pareille date' },
    past: { week: 'la semaine d’avant', month: 'le mois d’avant' },
    priorTotal: '{{range}}\u00A0: {{amount}} de dépenses',
  },
  transfers: {
    title: 'Virements envoyés',
    subtitle: 'Exclus des dépenses',
  },
  netRefund: 'Plus remboursé que dépensé',
  categoryEmpty: 'Aucune opération pour cette période.',
  budget: {
    set: 'Fixer un budget',
    add: 'Ajouter un budget',
    edit: 'Modifier le budget',
    remove: 'Supprimer le budget',
    save: 'Enregistrer le budget',
    saved: 'Budget enregistré',
    removed: 'Budget supprimé',
    titles: { week: 'Budget hebdomadaire', month: 'Budget mensuel' },
    limitLabels: { week: 'Limite par semaine', month: 'Limite par mois' },
    hint: 'Un budget sert de repère. Il ne bloque jamais votre carte.',
    limitInvalid: 'Indiquez entre {{minimum}} et {{maximum}}.',
    categoryMissing: 'Choisissez une catégorie.',
    progressLabel: 'Part utilisée du budget {{category}}',
    statuses: {
      within: 'Il reste {{difference}} sur {{limit}}',
      nearlyReached: 'Il ne reste que {{difference}} sur {{limit}}',
      reached: 'Budget de {{limit}} atteint',
      exceeded: 'Budget de {{limit}} dépassé de {{difference}}',
    },
  },
};
