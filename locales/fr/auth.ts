import type { auth as english } from '@/locales/en/auth';
import type { Translation } from '@/locales/translation';

export const auth: Translation<typeof english> = {
  signIn: {
    title: 'Bon retour',
    contactLabel: 'Numéro de cellulaire ou courriel',
    contactInvalid: 'Entrez un numéro de cellulaire à 10 chiffres ou une adresse courriel.',
    passwordLabel: 'Mot de passe',
    passwordMissing: 'Entrez votre mot de passe.',
    submit: 'Se connecter',
  },
};
