import type { signUp as english } from '@/locales/en/signUp';
import type { Translation } from '@/locales/translation';

export const signUp: Translation<typeof english> = {
  welcome: {
    title: 'Quart terminé?\nPaie en poche.',
    description: 'Paie et pourboires à chaque quart.\nSans frais ni intérêts.',
    codeLabel: 'Code d’invitation de l’employeur',
    codeInvalid: 'Entrez les 10\u00A0caractères reçus par texto ou par courriel.',
    codeUsed: 'Cette invitation a déjà servi. Si c’était vous, connectez-vous.',
    memberQuestion: 'Déjà membre?',
  },
  signedIn: {
    title: 'Une session est déjà ouverte',
    message:
      'Ce téléphone utilise le compte {{contact}}. Si l’invitation est pour une autre personne, déconnectez-vous d’abord.',
    signOut: 'Se déconnecter',
    stay: 'Garder ma session',
  },
  invitedBy: 'Invitation de',
  contact: {
    phone: {
      title: 'Confirmez votre numéro',
      description: 'Entrez celui qui se termine par <strong>{{hint}}</strong>.',
      label: 'Numéro de cellulaire',
      invalid: 'Entrez votre numéro de cellulaire à 10\u00A0chiffres.',
    },
    email: {
      title: 'Confirmez votre courriel',
      description: 'L’invitation a été envoyée à <strong>{{hint}}</strong>.',
      label: 'Courriel',
      invalid: 'Entrez votre adresse courriel au complet.',
    },
    hint: 'Ce n’est pas le vôtre? Demandez une nouvelle invitation à votre employeur.',
    submit: 'Envoyer le code',
  },
  code: {
    title: 'Entrez votre code',
    sentTo: {
      phone: 'Nous l’avons envoyé par texto au <strong>{{contact}}</strong>.',
      email: 'Nous l’avons envoyé à <strong>{{contact}}</strong>.',
    },
    noCodeQuestion: 'Toujours rien?',
    submit: 'Vérifier',
  },
  password: {
    title: 'Créez un mot de passe',
    description:
      'Il servira à vous connecter. Votre identifiant\u00A0: <strong>{{contact}}</strong>.',
    submit: 'Créer le mot de passe',
    leaveTitle: 'Terminer plus tard?',
    leaveMessage:
      'Votre compte n’a pas encore de mot de passe. Pour reprendre, entrez le même code d’invitation.',
    leave: 'Terminer plus tard',
    stay: 'Continuer l’inscription',
  },
};
