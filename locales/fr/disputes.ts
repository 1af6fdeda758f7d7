import type { disputes as english } from '@/locales/en/disputes';
import type { Translation } from '@/locales/translation';

export const disputes: Translation<typeof english> = {
  title: 'Signaler un problème',
  reasons: {
    unauthorized: 'Je n’ai pas fait cette opération',
    duplicate: 'J’ai payé en double',
    wrong_amount: 'Le montant est inexact',
    not_received: 'Je n’ai pas reçu mon achat',
    refund_missing: 'J’attends un remboursement',
    other: 'Autre chose',
  },
  form: {
    reasonTitle: 'Quel est le problème?',
    reasonMissing: 'Choisissez le problème.',
    detailsLabel: 'Dites-nous ce qui s’est passé',
    detailsInvalid: 'Décrivez en quelques mots ce qui s’est passé.',
    submit: 'Envoyer le signalement',
  },
  lockOffer: 'Quelqu’un a peut-être votre carte ou son numéro? Verrouillez-la maintenant.',
  cardLocked:
    'Votre carte est verrouillée. Si quelqu’un d’autre l’a utilisée, mieux vaut la remplacer.',
  cardBlocked: 'La carte se terminant par {{last4}} est bloquée',
  sentTitle: 'Signalement reçu',
  sentMessage:
    'Nous allons l’examiner et vous aviser. Si nous l’acceptons, l’argent reviendra dans votre portefeuille.',
  unavailable: {
    reportedTitle: 'Opération déjà signalée',
    reportedMessage: 'Vous pouvez suivre votre signalement dans le détail de l’opération.',
    title: 'Signalement impossible',
    message:
      'Vous pouvez signaler une opération par carte dès qu’elle n’est plus en attente, sauf si elle a été remboursée au complet.',
    action: 'Voir l’opération',
  },
  status: {
    open: 'Votre signalement est à l’étude',
    approved: 'Nous avons accepté votre signalement',
    declined: 'Nous n’avons pas pu accepter votre signalement',
    openMessage: 'Nous vous aviserons de notre décision.',
    credited: 'Nous avons versé {{amount}} dans votre portefeuille.',
    alreadyRefunded:
      'Le commerçant avait déjà tout remboursé\u00A0: il ne restait rien à créditer.',
    reportedOn: 'Votre signalement du {{date}}',
  },
};
