import type { atms as english } from '@/locales/en/atms';
import type { Translation } from '@/locales/translation';

export const atms: Translation<typeof english> = {
  title: 'Guichets sans frais',
  searchLabel: 'Rechercher une ville',
  refreshPosition: 'Actualiser ma position',
  nearestFirst: 'Les plus proches d’abord',
  locating: 'Recherche de votre position…',
  searching: 'Recherche de guichets sans frais…',
  distance: { metres: '{{value, number}}\u00A0m', kilometres: '{{value, number}}\u00A0km' },
  directions: 'Itinéraire vers {{name}}, {{address}}, à {{distance}}',
  directionsFailed: 'Impossible d’ouvrir une appli de navigation sur ce téléphone.',
  savedResults: 'Liste enregistrée. Il y a peut-être des guichets plus proches.',
  farAway: 'Aucun à proximité. Voici les plus proches.',
  prompt: {
    undetermined: {
      title: 'Trouvez un guichet près de vous',
      message:
        'Sunup utilise votre position seulement pour afficher les plus proches. Vous pouvez aussi chercher par ville.',
      action: 'Utiliser ma position',
    },
    denied: {
      title: 'La localisation est désactivée',
      message:
        'Cherchez votre ville ci-dessus ou activez la localisation pour voir les guichets près de vous.',
      action: 'Activer la localisation',
    },
    unavailable: {
      title: 'Votre position est introuvable',
      message:
        'Cherchez votre ville ci-dessus, ou vérifiez que la localisation est activée et réessayez.',
      action: 'Réessayer',
    },
  },
  origin: {
    city: 'Distances à partir du centre-ville.',
    cityWithLocationOff: 'Localisation désactivée\u00A0: distances à partir du centre-ville.',
    lastPosition: 'Distances à partir du lieu de votre dernière recherche.',
    turnOn: 'Activer',
    nearMe: 'Près de moi',
  },
  cityDataCredit: 'Villes tirées de GeoNames (CC BY 4.0)',
  noCity: {
    title: 'Aucune ville de ce nom',
    message: 'Vérifiez l’orthographe ou essayez une plus grande ville canadienne des environs.',
  },
  empty: {
    title: 'Aucun guichet sans frais par ici',
    message:
      'Il n’y en a aucun à moins de {{distanceKm, number}}\u00A0km. Essayez une autre ville.',
  },
};
