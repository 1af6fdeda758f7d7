import type { security as english } from '@/locales/en/security';
import type { Translation } from '@/locales/translation';

export const security: Translation<typeof english> = {
  biometrics: {
    settingTitle: { faceId: 'Face ID', touchId: 'Touch ID', generic: 'Empreinte ou visage' },
    method: { faceId: 'Face\u00A0ID', touchId: 'Touch\u00A0ID', generic: 'la biométrie' },
    notEnrolled: 'À configurer sur le téléphone',
    offerTitle: 'Ouvrir avec {{method}}?',
    offerMessage:
      'L’appli se verrouille en votre absence. Utilisez {{method}} au lieu du mot de passe pour l’ouvrir et faire vos envois.',
    turnOn: 'Activer',
    turnOnPrompt: 'Confirmez votre identité',
    turnedOn: 'Sunup s’ouvre maintenant avec {{method}}',
    notTurnedOn: 'Votre identité n’a pas été confirmée. Vous pouvez réessayer dans Réglages.',
  },
  lock: {
    title: 'Rebonjour, {{name}}',
    description: 'L’appli s’est verrouillée en votre absence.',
    unlockWith: 'Ouvrir avec {{method}}',
    unlock: 'Ouvrir Sunup',
    usePassword: 'Utiliser le mot de passe',
    notRecognized: 'L’appli reste verrouillée. Réessayez.',
    forgotPassword:
      'Déconnectez-vous, puis touchez «\u00A0Mot de passe oublié?\u00A0» pour en choisir un nouveau.',
  },
  passwordPrompt: {
    title: 'Entrez votre mot de passe',
    description: 'Votre argent reste ainsi protégé si quelqu’un d’autre a votre téléphone.',
    incorrect: 'Ce mot de passe est incorrect.',
    submit: 'Confirmer le mot de passe',
  },
};
