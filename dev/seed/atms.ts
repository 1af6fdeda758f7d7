import { assertRowsSucceeded } from '@/dev/server/assertRowsSucceeded';
import type { AtmRow } from '@/domain/atms/api';
import { searchCities } from '@/domain/atms/cities';
import { importAtms } from '@/functions/src/atms/importAtms';
import type { SeedContext, SeedEvent } from './seedContext';

/** The largest cities, and the capital of each province and territory. */
const cityQueries = [
  'Toronto ON',
  'Montréal QC',
  'Vancouver BC',
  'Calgary AB',
  'Edmonton AB',
  'Ottawa ON',
  'Winnipeg MB',
  'Québec QC',
  'Hamilton ON',
  'Mississauga ON',
  'Brampton ON',
  'Surrey BC',
  'Laval QC',
  'Halifax NS',
  'London ON',
  'Victoria BC',
  'Windsor ON',
  'Gatineau QC',
  'Kitchener ON',
  'Saskatoon SK',
  'Regina SK',
  'Sherbrooke QC',
  'Kelowna BC',
  'Moncton NB',
  "St. John's NL",
  'Fredericton NB',
  'Charlottetown PE',
  'Whitehorse YT',
  'Yellowknife NT',
  'Iqaluit NU',
];

/** Fictional sites, with their offsets from the city centre in degrees of latitude and longitude. */
const sites = [
  {
    name: 'Central Station',
    en: '895 Station St.',
    fr: '895 rue de la Gare',
    offset: [-0.003, 0.001],
  },
  {
    name: 'Northfield Market',
    en: '1200 Main St.',
    fr: '1200 rue Principale',
    offset: [0.004, 0.005],
  },
  { name: 'Old Port Kiosk', en: '333 Harbour Rd.', fr: '333 rue du Port', offset: [-0.002, 0.014] },
  {
    name: 'Cedar Pharmacy',
    en: '3575 Park Ave.',
    fr: '3575 avenue du Parc',
    offset: [0.012, -0.011],
  },
  {
    name: 'Marquee Cinemas',
    en: '138 Market Sq.',
    fr: '138 place du Marché',
    offset: [0.021, 0.007],
  },
  {
    name: 'Trailhead Fuel',
    en: '5400 Maple Blvd.',
    fr: '5400 boulevard des Érables',
    offset: [0.024, -0.033],
  },
] as const;

function buildAtmRows(cityQuery: string): AtmRow[] {
  const [city] = searchCities(cityQuery);
  if (!city) throw new Error(`No city matches "${cityQuery}"`);

  return sites.map(({ name, en, fr, offset: [latOffset, lngOffset] }) => ({
    externalId: `${cityQuery} ${name}`,
    name,
    address: city.province === 'QC' ? fr : en,
    city: city.name,
    province: city.province,
    lat: city.lat + latOffset,
    lng: city.lng + lngOffset,
    active: true,
  }));
}

export function planAtmEvents({ dependencies, operator, startTime }: SeedContext): SeedEvent[] {
  const atms = cityQueries.flatMap(buildAtmRows);
  return [
    {
      time: startTime,
      run: async () => assertRowsSucceeded(await importAtms(dependencies, operator, { atms })),
    },
  ];
}
