import type { activation as english } from '@/locales/en/activation';
import type { Translation } from '@/locales/translation';

export const activation: Translation<typeof english> = {
  title: 'Activer la carte',
  typeInstead: 'Entrer plutôt le code',
  skip: 'Je n’ai pas encore ma carte',
  intro: {
    title: 'Vous avez votre carte?',
    message:
      'Balayez le code QR au dos pour commencer à payer. Nous demanderons l’accès à l’appareil photo pour le lire.',
    scan: 'Balayer le code QR',
  },
  scanner: {
    title: 'Balayez le code QR',
    message: 'Il se trouve au dos de votre carte.',
    torchOn: 'Allumer la lampe de poche',
    torchOff: 'Éteindre la lampe de poche',
    activating: 'Activation de votre carte…',
    unrecognizedCode: 'Ce n’est pas un code QR Sunup. Cherchez celui au dos de votre carte.',
    scanAgain: 'Balayer de nouveau',
    cameraFailed: 'L’appareil photo n’a pas démarré. Entrez plutôt le code.',
  },
  form: {
    title: 'Entrez votre code',
    message: 'Ce sont les 16\u00A0caractères à côté du code QR, au dos de votre carte.',
    label: 'Code d’activation',
    invalid: 'Entrez les 16\u00A0lettres et chiffres.',
    submit: 'Activer',
    scanInstead: 'Balayer plutôt le code QR',
    cameraOff: 'L’accès à l’appareil photo est désactivé. Vous pouvez entrer le code.',
    turnOnCamera: 'Autoriser',
  },
  lockout: {
    title: 'L’activation est suspendue',
    message:
      'Par sécurité, il faut attendre après cinq codes incorrects. Vous pouvez toujours obtenir votre paie et envoyer de l’argent.',
    retryIn: 'Réessayez dans',
    retryAt: 'Vous pourrez réessayer à {{time}}',
  },
  success: {
    title: 'Votre carte est prête',
    message: 'Ajoutez-la à votre portefeuille mobile pour payer avec votre téléphone.',
  },
  alreadyActivated: {
    title: 'Votre carte est déjà activée',
    message: 'Vous n’avez rien d’autre à faire.',
    action: 'Voir ma carte',
  },
};
