import type { statements as english } from '@/locales/en/statements';
import type { Translation } from '@/locales/translation';

export const statements: Translation<typeof english> = {
  title: 'Relevés',
  detailTitle: 'Relevé',
  proofTitle: 'Preuve de revenu',
  proofMessage:
    'Partagez le mois de votre choix en PDF. On y voit votre revenu, vos soldes et toutes vos opérations.',
  inProgress: 'En cours',
  summary: 'Sommaire',
  openingBalance: 'Solde d’ouverture',
  moneyIn: 'Entrées',
  moneyOut: 'Sorties',
  closingBalance: 'Solde de clôture',
  currentBalance: 'Solde à ce jour',
  income: 'Revenu d’emploi',
  incomeTotal: 'Revenu total',
  incomeKinds: {
    wages: 'Paie habituelle',
    advance: 'Paie anticipée',
    tip: 'Pourboires',
    bonus: 'Primes',
    commission: 'Commissions',
  },
  entries: 'Opérations',
  entriesNote: 'Le solde figure sous chaque montant.',
  noEntries: 'Aucune opération pour ce mois.',
  adjustments: { credit: 'Montant remis', debit: 'Reste du montant final' },
  share: 'Partager le PDF',
  pdf: {
    fileName: 'Sunup-releve-{{month}}.pdf',
    title: 'Relevé de compte',
    member: 'Titulaire du compte',
    employer: 'Employeur',
    period: 'Période',
    periodDates: 'Du {{startDate}} au {{endDate}}',
    issued: 'Produit le',
    inProgress:
      'Ce mois n’est pas terminé. Le relevé couvre les opérations jusqu’à la date où il a été produit.',
    date: 'Date',
    description: 'Description',
    balance: 'Solde',
    incomeNote:
      'Le revenu d’emploi correspond aux sommes versées par l’employeur dans ce compte pendant la période. La paie anticipée est du salaire déjà gagné et obtenu à l’avance. La paie habituelle ne la comprend pas; rien n’est donc compté deux fois.',
    amountNote:
      'Les montants sont en dollars canadiens et les soldes tiennent compte des achats en attente. Les dates suivent le fuseau horaire de l’employeur.',
    contactNote: 'Des questions sur ce relevé? Écrivez à {{email}} ou composez le {{phone}}.',
  },
};
