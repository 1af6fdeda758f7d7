import type { earnings as english } from '@/locales/en/earnings';
import type { Translation } from '@/locales/translation';

export const earnings: Translation<typeof english> = {
  hours: '{{hours}}\u00A0h',
  approvedWages: 'Salaire approuvé',
  entriesOffline: 'Vos quarts et vos pourboires s’afficheront dès le retour de la connexion.',
  status: {
    current: 'Paie le {{date}}',
    ended: 'En route · {{date}}',
    overdue: 'En retard · {{date}}',
    paid: 'Versée le {{date}}',
  },
  totals: {
    deposits: 'Pourboires, extras',
    taken: 'Déjà obtenu',
    left: 'Reste à recevoir',
    paid: 'Montant versé',
  },
  chart: {
    label: 'Salaire par jour. {{days}}',
    approved: '{{date}}\u00A0: {{amount}}.',
    unapproved: '{{date}}\u00A0: {{amount}} en attente d’approbation.',
    empty: 'Aucun quart.',
  },
  shift: {
    title: 'Quart · {{hours}}',
    approved: 'Approuvé',
    unapproved: 'En attente d’approbation',
    voided: 'Annulé par votre employeur',
    corrected: 'Corrigé, auparavant {{amount}}',
    late: 'Période antérieure',
    unlocked: '{{amount}} débloqués',
  },
  deposit: '{{date}} · dans le portefeuille',
  advance: {
    pending: '{{date}} · à déduire le {{payday}}',
    deducted: '{{date}} · déduite le {{payday}}',
  },
  activity: 'Quarts et versements',
  breakdown: {
    title: 'Votre paie du {{payday}}',
    lines: {
      wages: 'Salaire de la période',
      lateShifts: 'Salaire antérieur',
      deductions: 'Impôts et autres retenues',
      additions: 'Ajout de votre employeur',
      advances: 'Déjà obtenu',
      carriedIn: 'Report de la dernière paie',
      carryover: 'Reporté à la paie suivante',
      unrecovered: 'À régler avec l’employeur',
    },
    notes: {
      gross: 'À ce jour, avant impôts et retenues.',
      netPay:
        'Votre employeur a déclaré une paie nette de {{amount}}. Le détail figure sur votre talon de paie.',
      carriedIn:
        'Il manquait {{amount}} à votre dernière paie pour couvrir la paie anticipée. Ce montant est déduit de la paie de cette période.',
      carryover:
        'Vous avez obtenu {{amount}} de plus que cette paie. L’écart est déduit de la suivante, jamais de votre portefeuille.',
      unrecovered:
        'Vous avez obtenu {{amount}} de plus que cette paie. L’écart se règle avec votre employeur et n’est jamais retiré de votre portefeuille.',
      lateShifts: 'Un quart approuvé après son jour de paie est versé avec la paie suivante.',
      corrections:
        'Votre employeur a modifié un quart de cette période. Ces montants en tiennent compte.',
      unapproved:
        'Un salaire de {{amount}} est en attente. Il s’ajoutera à votre paie une fois approuvé.',
      deposits:
        'Les pourboires et les extras vont directement dans votre portefeuille, en dehors de la paie.',
    },
  },
  empty: {
    currentTitle: 'Pas encore de quart',
    currentMessage:
      'Vos quarts et vos pourboires s’afficheront ici dès que votre employeur les aura transmis.',
    pastTitle: 'Rien pour cette période',
    pastMessage: 'S’il manque un quart, demandez à votre gestionnaire de l’ajouter.',
  },
};
