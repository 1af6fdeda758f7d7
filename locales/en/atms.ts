export const atms = {
  title: 'Free ATMs',
  searchLabel: 'Search by city',
  refreshPosition: 'Update my location',
  nearestFirst: 'Nearest first',
  locating: 'Finding your location…',
  searching: 'Looking for free ATMs…',
  distance: { metres: '{{value, number}} m', kilometres: '{{value, number}} km' },
  directions: 'Directions to {{name}}, {{address}}, {{distance}} away',
  directionsFailed: 'We couldn’t open a maps app on this phone.',
  savedResults: 'Saved list. There may be closer ATMs.',
  farAway: 'None close by. These are the nearest.',
  prompt: {
    undetermined: {
      title: 'Find a free ATM near you',
      message:
        'Sunup uses your location only to list the nearest ones. You can also search by city.',
      action: 'Use my location',
    },
    denied: {
      title: 'Location is off',
      message: 'Search for your city above, or turn on location to see the ATMs nearest you.',
      action: 'Turn on location',
    },
    unavailable: {
      title: 'We couldn’t find your location',
      message: 'Search for your city above, or check that location is on and try again.',
      action: 'Try again',
    },
  },
  origin: {
    city: 'Distances are from the city centre.',
    cityWithLocationOff: 'Location is off, so distances are from the city centre.',
    lastPosition: 'Distances are from where you last searched.',
    turnOn: 'Turn on',
    nearMe: 'Near me',
  },
  cityDataCredit: 'City data from GeoNames (CC BY 4.0)',
  noCity: {
    title: 'No city by that name',
    message: 'Check the spelling, or try a larger Canadian city nearby.',
  },
  empty: {
    title: 'No free ATMs around here',
    message: 'There are none within {{distanceKm, number}} km. Try searching for another city.',
  },
};
