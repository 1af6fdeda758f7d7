import type { home as english } from '@/locales/en/home';
import type { Translation } from '@/locales/translation';

export const home: Translation<typeof english> = {
  greeting: {
    morning: 'Bonjour',
    afternoon: 'Bonjour',
    evening: 'Bonsoir',
  },
  balance: {
    title: 'Solde du portefeuille',
    hideHint: 'Masque votre solde',
    showHint: 'Affiche votre solde',
  },
  offlineMessage: 'Il faut Internet pour obtenir votre paie ou envoyer de l’argent.',
  available: 'Disponible maintenant',
  getPay: 'Obtenir',
  payday: {
    date: 'Paie le {{date}}',
    today: 'aujourd’hui',
    tomorrow: 'demain',
    inDays: 'dans {{dayCount}}\u00A0jours',
  },
  incomingPay: {
    title: 'Paie en route',
    overdueTitle: 'Paie à recevoir',
    arrival: 'Arrive le {{payday}}',
    overdue: 'Était prévue le {{payday}}',
    beforeDeductions: 'avant retenues',
  },
  overduePayday: {
    title: 'Votre paie du {{payday}} est en retard',
    message: 'Elle arrivera quand {{employerName}} l’aura traitée.',
    action: 'Aide',
  },
  activateCard: {
    title: 'Activez votre carte',
    replacementTitle: 'Activez votre nouvelle carte',
    message: 'Dès que vous l’avez, balayez son code pour vous en servir.',
    action: 'Activer',
  },
  actions: {
    send: 'Envoyer',
    card: 'Carte',
    insights: 'Analyse',
    atms: 'Guichets',
  },
  latest: {
    title: 'Récemment',
    emptyTitle: 'Rien pour l’instant',
    emptyMessage: 'Vos pourboires, votre paie et vos achats s’afficheront ici au fur et à mesure.',
  },
};
