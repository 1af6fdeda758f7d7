import type { connection as english } from '@/locales/en/connection';
import type { Translation } from '@/locales/translation';

export const connection: Translation<typeof english> = {
  offline: 'Vous êtes hors ligne',
  offlineSince: 'Hors ligne · Mise à jour\u00A0: {{time}}',
  actionDisabled: 'Vous êtes hors ligne. Internet est requis.',
  notSaved: 'Tout s’affichera dès le retour de la connexion.',
  olderItemsOffline: 'La suite s’affichera dès le retour de la connexion.',
  loadOlderItems: 'Afficher la suite',
};
