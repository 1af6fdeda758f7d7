import type { notifications as english } from '@/locales/en/notifications';
import type { Translation } from '@/locales/translation';

export const notifications: Translation<typeof english> = {
  title: 'Notifications',
  unreadBell: 'Notifications, certaines non lues',
  channelName: 'Activité du compte',
  inbox: {
    unread: 'Non lue',
    markAllRead: 'Tout marquer comme lu',
    emptyTitle: 'Aucune notification pour l’instant',
    emptyMessage: 'Vos dépôts, vos achats et les réponses du soutien s’afficheront ici.',
  },
  permission: {
    askTitle: 'Suivez votre argent',
    askMessage: 'Des alertes quand l’appli est ouverte.',
    ask: 'Activer',
    deniedTitle: 'Les alertes sont désactivées sur ce téléphone',
    deniedMessage: 'Tout s’affiche quand même sous la cloche, à l’accueil.',
  },
  settings: {
    title: 'Alertes',
    groups: { pay: 'Paie', card: 'Carte', transfers: 'Virements', support: 'Aide' },
    kinds: {
      pay_available: { title: 'Paie disponible', hint: 'Quand un quart est approuvé' },
      deposit: { title: 'Dépôts', hint: 'Pourboires, primes, paie d’un quart et remboursements' },
      payday: { title: 'Jour de paie', hint: 'Quand votre paie est déposée' },
      purchase: { title: 'Achats', hint: 'À chaque utilisation de votre carte' },
      decline: { title: 'Achats refusés', hint: 'Avec la raison du refus' },
      cashback: { title: 'Remises en argent', hint: 'Quand elles sont déposées' },
      transfer_received: { title: 'Argent reçu', hint: 'Quand un membre vous en envoie' },
      etransfer_outcome: {
        title: 'Virements Interac',
        hint: 'Quand ils sont déposés ou vous reviennent',
      },
      support_reply: { title: 'Clavardage', hint: 'Quand le soutien vous répond' },
      dispute_outcome: { title: 'Signalements', hint: 'Quand nous avons pris une décision' },
    },
    offline: 'Il faut une connexion pour modifier ces réglages.',
    footnote:
      'Les alertes arrivent quand l’appli est ouverte. Tout s’affiche sous la cloche, à l’accueil, même ce que vous désactivez.',
  },
  events: {
    payAvailable: {
      title: 'Paie disponible\u00A0: {{amount}}',
      body: 'Votre quart a été approuvé.',
    },
    payday: {
      title: 'C’est jour de paie',
      body: 'Vous avez reçu {{amount}} dans votre portefeuille.',
      noDepositBody: 'Il ne restait rien à déposer cette fois-ci. Voyez le calcul.',
    },
    deposit: {
      titles: {
        tip: 'Vous avez reçu {{amount}} en pourboires',
        bonus: 'Vous avez reçu une prime de {{amount}}',
        commission: 'Vous avez reçu une commission de {{amount}}',
        auto_pay: 'Vous avez reçu {{amount}} pour votre quart',
        refund: 'Vous avez reçu un remboursement de {{amount}}',
      },
      body: 'Montant versé par {{name}}, prêt à dépenser.',
      autoPayBody: 'Ce montant est dans votre portefeuille et sera déduit le jour de paie.',
    },
    purchase: { title: '{{amount}} chez {{name}}', body: 'Montant porté à votre carte Sunup.' },
    decline: {
      title: 'Opération de {{amount}} refusée chez {{name}}',
      bodies: {
        insufficient_funds: 'Votre solde était insuffisant. Il n’y a pas de frais.',
        card_inactive: 'Votre carte n’était pas encore activée.',
        card_locked: 'Votre carte était verrouillée.',
        card_lost: 'Cette carte a été déclarée perdue.',
        card_replaced: 'Cette carte a été remplacée. Utilisez la nouvelle.',
      },
    },
    transferReceived: {
      title: '{{name}} vous a envoyé {{amount}}',
      body: 'L’argent est dans votre portefeuille.',
    },
    eTransfer: {
      titles: {
        completed: '{{name}} a reçu votre virement Interac',
        failed: 'Votre virement à {{name}} n’a pas abouti',
        cancelled: 'Votre virement à {{name}} a été annulé',
        expired: 'Votre virement à {{name}} a expiré',
      },
      completedBody: 'Le montant de {{amount}} a été déposé.',
      returnedBody: 'Nous avons remis {{amount}} dans votre portefeuille.',
    },
    cashback: {
      title: 'Vous avez reçu une remise de {{amount}}',
      body: 'Pour votre achat chez {{name}}.',
    },
    supportReply: {
      title: 'Le soutien Sunup vous a répondu',
      body: 'Ouvrez le clavardage pour lire le message.',
    },
    dispute: {
      approved: {
        title: 'Votre signalement a été accepté',
        body: 'Le montant de {{amount}} payé chez {{name}} vous a été remboursé.',
      },
      declined: {
        title: 'Nous avons examiné votre signalement',
        body: 'Le montant de {{amount}} payé chez {{name}} n’a pas été remboursé. Voyez pourquoi.',
      },
    },
  },
};
