import type { settings as english } from '@/locales/en/settings';
import type { Translation } from '@/locales/translation';

export const settings: Translation<typeof english> = {
  pay: {
    title: 'Paie',
    autoPay: 'Paie après chaque quart',
    personalLimit: 'Limite personnelle',
    noLimit: 'Aucune',
    statements: 'Relevés',
  },
  security: { title: 'Sécurité' },
  app: {
    title: 'Appli',
    notifications: 'Alertes',
    language: 'Langue',
    languageNote: 'Nos textos et nos courriels vous seront aussi envoyés dans cette langue.',
    languages: { en: 'English', fr: 'Français' },
    appearance: 'Apparence',
    appearances: { dark: 'Sombre', light: 'Claire', system: 'Selon le téléphone' },
  },
  help: {
    title: 'Aide',
    chat: 'Clavarder avec nous',
    unreadReplies_one: '{{count}} non lu',
    unreadReplies_other: '{{count}} non lus',
    email: 'Nous écrire un courriel',
    questions: 'Questions fréquentes',
  },
  account: { title: 'Compte', version: 'Version {{version}}' },
  signOut: {
    action: 'Se déconnecter',
    title: 'Vous déconnecter de Sunup?',
    message:
      'Votre carte fonctionnera toujours. Il faudra votre mot de passe pour vous reconnecter.',
    offline: 'Vous êtes hors ligne. Il faudra une connexion Internet pour revenir.',
    unresolvedRequest:
      'Nous confirmons encore votre dernière demande. Vérifiez vos opérations avant de la refaire.',
  },
  profile: {
    title: 'Profil',
    name: 'Nom complet',
    nameHint: 'Les autres membres voient {{publicName}}',
    nameInvalid: 'Entrez votre nom, en {{maxLength}}\u00A0caractères ou moins.',
    employer: 'Employeur',
    formerEmployer: 'Ancien employeur',
    memberSince: 'Membre depuis le',
    contactLabel: { phone: 'Cellulaire', email: 'Courriel' },
    contactNote: {
      phone: 'Ce numéro sert à vous envoyer de l’argent; il ne peut donc pas être modifié.',
      email: 'Ce courriel sert à vous envoyer de l’argent; il ne peut donc pas être modifié.',
    },
    saved: 'Nom enregistré',
  },
  password: {
    title: 'Mot de passe',
    description: 'Votre session restera ouverte ici et prendra fin sur tout autre téléphone.',
    current: 'Mot de passe actuel',
  },
  closeAccount: {
    title: 'Fermer le compte',
    heading: 'Avant de partir',
    description:
      'La fermeture est gratuite. Votre portefeuille doit être vide, sans rien en attente.',
    cardTitle: 'Votre carte sera désactivée',
    cardMessage: 'Transférez vos abonnements sur une autre carte',
    payTitle: 'Votre paie n’arrivera plus ici',
    payMessage: 'Dites à votre employeur où la verser',
    historyTitle: 'Conservez vos relevés',
    historyMessage: 'Ils ne seront plus accessibles ensuite',
    submit: 'Fermer mon compte',
    confirmTitle: 'Fermer votre compte pour de bon?',
    confirmMessage: 'C’est définitif. Pour revenir, il vous faudra une nouvelle invitation.',
    confirm: 'Oui, le fermer',
    keep: 'Garder mon compte',
    blockers: {
      balance: {
        title: 'Il vous reste {{amount}}',
        message: 'Dépensez ce solde ou envoyez-le à votre banque par virement, puis revenez ici.',
        action: 'Envoyer de l’argent',
      },
      shortfall: {
        title: 'Il reste {{amount}} à rembourser',
        message:
          'Sunup a couvert un achat qui dépassait votre solde. Votre prochain dépôt le remboursera; sinon, écrivez-nous.',
        action: 'Clavarder avec nous',
      },
      pending_transactions: {
        title: 'Une opération est en attente',
        message: 'Attendez qu’elle se termine, ou annulez un virement qui n’a pas été accepté.',
        action: 'Voir mes opérations',
      },
      unsettled_pay: {
        title: 'Une paie est à venir',
        message: 'Attendez votre dernier jour de paie, retirez cet argent, puis revenez ici.',
        action: 'Voir mes revenus',
      },
      open_dispute: {
        title: 'Nous examinons un achat que vous avez signalé',
        message: 'Un remboursement est possible. Attendez notre réponse ou demandez-nous un suivi.',
        action: 'Clavarder avec nous',
      },
      pending_cashback: {
        title: 'Une remise est en route',
        message: 'Attendez qu’elle arrive, dépensez-la ou envoyez-la, puis revenez ici.',
        action: 'Voir mes remises',
      },
    },
  },
};
