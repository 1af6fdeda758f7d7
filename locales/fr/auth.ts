import type { auth as english } from '@/locales/en/auth';
import type { Translation } from '@/locales/translation';

export const auth: Translation<typeof english> = {
  signIn: {
    title: 'Rebonjour',
    description: 'Connectez-vous à votre compte.',
    contactLabel: 'Numéro de cellulaire ou courriel',
    contactInvalid: 'Entrez un numéro de cellulaire à 10\u00A0chiffres ou un courriel.',
    passwordLabel: 'Mot de passe',
    passwordMissing: 'Entrez votre mot de passe.',
    tooManyAttempts:
      'Trop d’essais. Attendez quelques minutes ou réinitialisez votre mot de passe.',
    submit: 'Se connecter',
    resetPassword: 'Réinitialiser',
    forgotPassword: 'Mot de passe oublié?',
    newMemberQuestion: 'Pas de compte?',
    enterInvitation: 'S’inscrire',
  },
  signedOut: {
    revoked: {
      title: 'Votre session a pris fin',
      message: 'Cela arrive entre autres quand le mot de passe change. Reconnectez-vous.',
    },
    passwordChanged: {
      title: 'Votre mot de passe a été changé',
      message:
        'Connectez-vous avec le nouveau. Si ce n’était pas vous, réinitialisez-le maintenant.',
    },
    accountClosed: {
      title: 'Votre compte est fermé',
      message:
        'Merci d’avoir utilisé Sunup. Pour revenir, demandez une invitation à votre employeur.',
    },
  },
  code: {
    label: 'Code à 6\u00A0chiffres',
    incomplete: 'Entrez les 6\u00A0chiffres.',
    nothingToPaste: 'Copiez d’abord votre code, puis touchez Coller.',
    resendIn: 'Nouvel envoi possible dans {{time}}',
    resend: 'Envoyer un nouveau code',
    resending: 'Envoi d’un nouveau code…',
    resent: 'Un nouveau code est en route',
  },
  newPassword: {
    label: 'Nouveau mot de passe',
    hint: 'Au moins {{minLength}}\u00A0caractères, comme une courte phrase.',
    tooShort: 'Utilisez au moins {{minLength}}\u00A0caractères.',
    tooLong: 'Utilisez au plus {{maxLength}}\u00A0caractères.',
    save: 'Changer de mot de passe',
    saved: 'Mot de passe changé',
  },
  passwordReset: {
    title: 'Réinitialisez votre mot de passe',
    description:
      'Nous enverrons un code à 6\u00A0chiffres au numéro ou au courriel de votre compte.',
    codeTitle: 'Votre nouveau mot de passe',
    codeDescription:
      'Si un compte est lié à <strong>{{contact}}</strong>, nous y avons envoyé un code à 6\u00A0chiffres.',
    noAccessQuestion: 'Vous n’y avez plus accès?',
  },
  callSupport: 'Appelez-nous',
};
