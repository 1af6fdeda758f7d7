import type { card as english } from '@/locales/en/card';
import type { Translation } from '@/locales/translation';

export const card: Translation<typeof english> = {
  title: 'Carte',
  prepaid: 'Prépayée',
  status: {
    inactive: 'Pas encore activée',
    active: 'Active',
    locked: 'Verrouillée · achats refusés',
    lost: 'Bloquée · achats refusés',
    replaced: 'Remplacée',
  },
  lock: { title: 'Verrouiller la carte', subtitle: 'Déverrouillez-la en tout temps' },
  findAtm: { title: 'Trouver un guichet', subtitle: 'Sans frais dans notre réseau' },
  zeroLiability:
    'Responsabilité zéro\u00A0: vous ne payez pas les achats que vous n’avez pas autorisés.',
  chatWithUs: 'Clavarder avec nous',
  missing: {
    title: 'Vous n’avez pas encore de carte',
    message:
      'Écrivez-nous et nous vous aiderons. Vous pouvez toujours obtenir votre paie et envoyer de l’argent.',
  },
  reportLost: {
    title: 'Carte perdue ou volée',
    subtitle: 'Nous en enverrons une nouvelle',
    question: 'Déclarer cette carte perdue ou volée?',
    consequence:
      'La carte se terminant par {{last4}} sera bloquée pour de bon et nous la remplacerons sans frais. Votre argent reste dans votre portefeuille.',
    lockHint: 'Vous pensez la retrouver? Gardez-la verrouillée le temps de chercher.',
    confirm: 'Bloquer et remplacer',
    cancel: 'Garder cette carte',
    success: 'Votre carte est bloquée',
  },
  pending: {
    first: {
      title: 'Activez votre carte pour payer',
      message:
        'Votre employeur vous la remet. Vous pouvez déjà obtenir votre paie et envoyer de l’argent.',
      action: 'Activer la carte',
    },
    replacement: {
      title: 'Votre nouvelle carte est en route',
      message:
        'Activez-la dès sa réception. D’ici là, vous pouvez toujours obtenir votre paie et envoyer de l’argent.',
      action: 'Activer la nouvelle carte',
    },
    newCard: 'Nouvelle carte',
    ordered: 'Commandée',
  },
  checkPurchases: {
    title: 'Vérifier mes achats',
    subtitle: 'Signalez ceux que vous n’avez pas faits',
  },
  notReceived: 'Carte non reçue?',
  mobileWallet: {
    add: 'Ajouter au portefeuille mobile',
    subtitle: 'Payez avec votre téléphone',
    unlockFirst: 'Déverrouillez la carte pour l’ajouter',
    added: 'Votre carte est dans votre portefeuille mobile',
    cancelled: 'La carte n’a pas été ajoutée. Vous pourrez le faire en tout temps.',
    failed: 'Impossible d’ajouter votre carte. Réessayez.',
    manualTitle: 'Ajoutez-la depuis votre appli de portefeuille',
    manualMessage: 'Ayez votre carte en main. Comptez environ une minute.',
    manualSteps: {
      open: 'Ouvrez l’appli Portefeuille de votre téléphone.',
      add: 'Touchez le bouton d’ajout et choisissez une carte de débit ou de crédit.',
      scan: 'Photographiez votre carte Sunup et suivez les étapes.',
    },
  },
};
