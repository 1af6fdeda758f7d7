import type { navigation as english } from '@/locales/en/navigation';
import type { Translation } from '@/locales/translation';

export const navigation: Translation<typeof english> = {
  home: 'Accueil',
  earnings: 'Revenus',
  transactions: 'Opérations',
  rewards: 'Remises',
  settings: 'Réglages',
  notFoundTitle: 'Ce lien ne fonctionne pas',
  notFoundMessage: 'Il est peut-être incomplet ou périmé.',
  notFoundAction: 'Aller à l’accueil',
};
