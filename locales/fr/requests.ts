import type { requests as english } from '@/locales/en/requests';
import type { Translation } from '@/locales/translation';

export const requests: Translation<typeof english> = {
  byName: {
    createAdvance: {
      unknown: 'Vérification de votre paie anticipée de {{amount}}',
      completed: 'Votre paie anticipée de {{amount}} est dans votre portefeuille.',
      cancelled:
        'La paie anticipée de {{amount}} n’a pas été versée et ne sera pas déduite de votre paie.',
    },
    memberTransfer: {
      unknown: 'Vérification de votre envoi de {{amount}} à {{recipientName}}',
      completed: '{{recipientName}} a reçu votre envoi de {{amount}}.',
      cancelled:
        '{{recipientName}} n’a pas reçu votre envoi de {{amount}}. L’argent est resté dans votre portefeuille.',
    },
    eTransfer: {
      unknown: 'Vérification de votre virement de {{amount}} à {{recipientName}}',
      completed: 'Votre virement de {{amount}} à {{recipientName}} a été envoyé.',
      cancelled:
        'Votre virement de {{amount}} à {{recipientName}} n’a pas été envoyé. L’argent est resté dans votre portefeuille.',
    },
    cancelETransfer: {
      unknown: 'Vérification de votre demande d’annulation',
      completed: 'Nous avons reçu votre demande d’annulation du virement.',
      cancelled:
        'Votre virement n’a pas été annulé. Vous pouvez réessayer à partir de l’opération.',
    },
    activateCard: {
      unknown: 'Vérification de l’activation de votre carte',
      completed: 'Votre carte est active.',
      cancelled: 'Votre carte n’a pas été activée. Vous pouvez réessayer.',
    },
    lockCard: {
      unknown: 'Vérification du verrouillage de votre carte',
      completed: 'Le verrouillage de votre carte a été modifié.',
      cancelled: 'Le verrouillage de votre carte n’a pas changé. Vérifiez-le à l’écran Carte.',
    },
    reportLost: {
      unknown: 'Vérification de votre déclaration de perte',
      completed: 'Votre carte est bloquée et une nouvelle carte est en route.',
      cancelled: 'Votre carte n’a pas été déclarée perdue. Recommencez à partir de l’écran Carte.',
    },
    openDispute: {
      unknown: 'Vérification de votre signalement',
      completed: 'Nous avons reçu votre signalement et nous l’examinons.',
      cancelled:
        'Nous n’avons pas reçu votre signalement. Vous pouvez le refaire à partir de l’opération.',
    },
    sendSupportEmail: {
      unknown: 'Vérification de votre courriel au soutien',
      completed: 'Votre courriel au soutien a été envoyé.',
      cancelled: 'Votre courriel au soutien n’a pas été envoyé.',
    },
  },
  completedTitle: 'C’est fait',
  cancelledTitle: 'Ça n’a pas fonctionné',
  unknownMessage:
    'Rien ne sera fait en double. Nous vous aviserons dès que nous aurons la confirmation.',
  blockedByEarlierRequest:
    'Nous vérifions encore votre dernière demande. Vous pourrez continuer ensuite.',
  discard: {
    title: 'Effacer ce que vous avez écrit?',
    message: 'Vos modifications ne seront pas conservées.',
    confirm: 'Effacer et quitter',
    keepEditing: 'Continuer à écrire',
  },
};
