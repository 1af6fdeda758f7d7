import type { pay as english } from '@/locales/en/pay';
import type { Translation } from '@/locales/translation';

export const pay: Translation<typeof english> = {
  title: 'Obtenir ma paie',
  fee: 'Frais',
  deductedOnPayday: 'Déduit de la paie du',
  amount: {
    question: 'De combien avez-vous besoin?',
    fieldLabel: 'Montant',
    sliderLabel: 'Montant à obtenir',
    instant: 'Instantané · Sans frais',
    max: 'Max.',
    maxLabel: 'Maximum, {{amount}}',
    errors: {
      invalid: 'Entrez un montant comme 25,50',
      below_minimum: 'Le montant minimal est de {{minimum}}',
      exceeds_available: 'Vous pouvez obtenir jusqu’à {{available}}',
    },
    leavesGross:
      'Il restera <strong>{{amount}}</strong> sur la paie du {{payday}}, avant\u00A0retenues',
    leavesNet: 'Il restera <strong>{{amount}}</strong> sur la paie du {{payday}}',
  },
  breakdown: {
    earned: 'Salaire, {{range}}',
    employerLimit: 'Limite de l’employeur ({{percentage}}\u00A0%)',
    limit: 'Votre limite ({{percentage}}\u00A0%)',
    personalLimit: 'Votre limite personnelle',
    carriedIn: 'Report de la dernière paie',
    taken: 'Déjà obtenu',
    available: 'Disponible maintenant',
    unapproved: 'Un salaire de {{amount}} est en attente d’approbation et ne compte pas encore.',
  },
  blockers: {
    member_inactive: {
      title: 'La paie anticipée a pris fin',
      message:
        'Votre emploi chez {{employerName}} est terminé. Tout salaire dû sera versé le jour de paie, et vous pouvez toujours dépenser et envoyer votre solde.',
    },
    agreement_inactive: {
      title: 'La paie anticipée n’est pas offerte pour le moment',
      message:
        'Elle reviendra si {{employerName}} offre Sunup de nouveau. Tout salaire dû sera versé le jour de paie, et votre portefeuille fonctionne comme d’habitude.',
    },
    early_access_off: {
      title: 'Votre employeur a désactivé la paie anticipée',
      message:
        'Elle reviendra quand {{employerName}} la réactivera. Vos pourboires et votre paie arrivent comme d’habitude.',
    },
    paused: {
      title: 'Votre paie anticipée est en pause',
      message:
        'Votre limite personnelle est de {{personalLimit}}. La pause dure tant que vous ne la modifiez pas.',
    },
    personal_limit_reached: {
      title: 'Votre limite personnelle est atteinte',
      message:
        'Vous avez choisi un maximum de {{personalLimit}} par période de paie. Le {{nextPeriodStart}}, une nouvelle période commence.',
    },
    carried_over: {
      title: 'Il reste un montant à déduire',
      message:
        'Il manquait {{carriedIn}} à votre dernière paie pour couvrir la paie anticipée. Il faut encore {{requiredWages}} de salaire approuvé pour faire une autre demande.',
    },
    no_approved_shifts: {
      title: 'Aucun quart approuvé pour cette période',
      message:
        'Dès qu’un quart est approuvé par {{employerName}}, vous pouvez obtenir {{percentage}}\u00A0% de ce salaire à l’avance.',
    },
    below_minimum: {
      title: 'Le minimum n’est pas encore atteint',
      message:
        'Le montant minimal est de {{minimum}}. Il faut encore {{requiredWages}} de salaire approuvé pour l’atteindre.',
    },
    limit_reached: {
      title: 'Vous avez obtenu tout le montant disponible',
      message:
        'Il faut encore {{requiredWages}} de salaire approuvé pour faire une autre demande. Le {{nextPeriodStart}}, une nouvelle période commence.',
    },
  },
  seeEarnings: 'Voir mes revenus',
  changePersonalLimit: 'Modifier ma limite',
  explanation: {
    title: 'La paie anticipée, en bref',
    earnedTitle: 'C’est de l’argent déjà gagné',
    earnedMessage:
      'Chaque quart approuvé vous donne accès à {{percentage}}\u00A0% du salaire gagné.',
    freeTitle: 'C’est instantané et gratuit',
    freeMessage: 'L’argent va directement dans votre portefeuille, sans frais ni intérêts.',
    paydayTitle: 'C’est déduit de votre paie',
    paydayMessage:
      'Le {{payday}}, vous recevez votre paie habituelle, moins ce qui a déjà été versé.',
    dismiss: 'Compris',
    setLimit: 'Fixer une limite personnelle',
  },
  confirmation: {
    title: 'Confirmer la paie anticipée',
    destination: 'Dans votre portefeuille, tout de suite',
    confirming: 'Confirmation en attente',
    refused: 'Rien n’a été versé',
    payday: 'Votre paie du {{payday}}',
    earned: '{{amount}} gagnés',
    netPay: 'Paie nette de {{amount}}',
    takenEarlier: 'Déjà obtenu',
    takingNow: 'Cette demande',
    leftForPayday: 'Reste à recevoir',
    grossNote: 'À ce jour, avant impôts et retenues.',
    netNote: 'Après impôts et retenues.',
    carryoverNote: 'C’est {{amount}} de plus que cette paie. L’écart sera déduit de la suivante.',
    shortfallNote: 'Une part de {{amount}} rembourse d’abord un achat que Sunup a couvert.',
    shortfallRemainder: 'Il reste {{amount}} pour votre portefeuille.',
    submit: 'Obtenir {{amount}}',
    submitWithRepayment: 'Demander {{amount}}',
    review: 'Voir le montant disponible',
    leave: 'Retour à l’accueil',
  },
  receipt: {
    title: 'Paie anticipée',
    inWallet: 'sont dans votre portefeuille',
    sources: { request: 'versés à l’avance', auto_pay: 'versés après votre quart' },
    date: 'Date',
    newBalance: 'Nouveau solde',
    balanceAfter: 'Solde après le versement',
    status: 'État',
    deducted: 'Déduite',
    notDeducted: 'Pas encore déduite',
    reference: 'Référence',
    share: 'Partager le reçu',
    shareText:
      'Reçu de paie anticipée Sunup\nMontant\u00A0: {{amount}}\nDate\u00A0: {{date}}\nFrais\u00A0: {{fee}}\nDéduit de la paie du {{payday}}\nRéférence\u00A0: {{reference}}',
    notFoundTitle: 'Ce reçu est introuvable',
    notFoundMessage: 'Toutes vos paies anticipées se trouvent dans Revenus.',
  },
};
