import type { paySettings as english } from '@/locales/en/paySettings';
import type { Translation } from '@/locales/translation';

export const paySettings: Translation<typeof english> = {
  autoPay: {
    title: 'Paie après chaque quart',
    headline: 'Votre paie, quart après quart',
    switchLabel: 'Me payer après chaque quart',
    notOfferedTitle: '{{employerName}} n’offre pas cette option pour le moment',
    notOfferedMessage: 'Parlez-en à votre gestionnaire si elle vous intéresse.',
    suspendedMessage:
      'Si l’option revient, les versements reprendront, à moins que vous la désactiviez.',
    depositTitle: '{{percentage}}\u00A0% de chaque quart, sans attendre',
    depositMessage:
      'Dès qu’un quart est approuvé, tout le montant disponible, s’il atteint {{minimum}}, va dans votre portefeuille. C’est sans frais.',
    paydayTitle: 'Il en reste moins le jour de paie',
    paydayMessage:
      'Pour un quart de {{wages}}, vous recevez {{early}} tout de suite et {{remainder}} le jour de paie, avant retenues.',
    controlTitle: 'C’est vous qui décidez',
    controlMessage:
      'Désactivez l’option en tout temps, ou fixez une limite personnelle pour en garder plus pour le jour de paie.',
    controlWithLimitMessage:
      'Désactivez l’option en tout temps. Elle s’arrête à votre limite personnelle de {{limit}} par période.',
    confirmTitle: 'Recevoir votre paie après chaque quart?',
    confirmMessage: 'Vous acceptez que tout montant versé à l’avance soit déduit de votre paie.',
    confirmAvailable:
      'Le montant de {{amount}} déjà disponible sera versé avec le prochain quart approuvé de cette période.',
    confirm: 'Activer',
    turnedOn: 'La paie après chaque quart est activée',
    turnedOff: 'La paie après chaque quart est désactivée',
  },
  personalLimit: {
    title: 'Limite personnelle',
    headline: 'Gardez-en plus pour le jour de paie',
    description:
      'Choisissez le maximum que vous pouvez obtenir à l’avance par période. Il s’applique aussi à la paie après chaque quart et se modifie en tout temps.',
    fieldLabel: 'Limite par période de paie',
    hint: 'Entrez 0 pour mettre la paie anticipée en pause.',
    invalid: 'Entrez un montant comme 200 ou 200,50, jusqu’à {{maximum}}.',
    availableWithLimit: 'Disponible avec cette limite',
    save: 'Enregistrer la limite',
    remove: 'Supprimer la limite',
    saved: 'Votre limite est de {{amount}} par période',
    removed: 'Vous n’avez pas de limite personnelle',
  },
};
