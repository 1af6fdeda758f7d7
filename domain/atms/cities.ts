import cityRows from '@/assets/cities.json';
import { normalizeSearchText } from '@/domain/text';
import type { Province } from './atm';

export interface City {
  name: string;
  province: Province;
  lat: number;
  lng: number;
}

/** The format that scripts/generateCities.ts writes, in descending order of population. */
type CityRow = [name: string, province: Province, lat: number, lng: number];

const MAX_RESULT_COUNT = 8;

/** Returns the normalized `label` with "Saint" and "Sainte" both spelled out and abbreviated. */
function getSpellings(label: string): string[] {
  const text = normalizeSearchText(label);
  return [text.replace(/\bst(e?)\b/g, 'saint$1'), text.replace(/\bsaint(e?)\b/g, 'st$1')];
}

const searchIndex = (cityRows as CityRow[]).map(([name, province, lat, lng]) => ({
  city: { name, province, lat, lng },
  spellings: getSpellings(`${name} ${province}`),
}));

function filterCities(isMatch: (spelling: string) => boolean): City[] {
  return searchIndex.filter(({ spellings }) => spellings.some(isMatch)).map(({ city }) => city);
}

/** Returns the largest cities whose name starts with `query`, then those with a later word that does. */
export function searchCities(query: string): City[] {
  const prefix = normalizeSearchText(query);
  if (prefix === '') return [];

  const matches = new Set([
    ...filterCities((spelling) => spelling.startsWith(prefix)),
    ...filterCities((spelling) => spelling.includes(` ${prefix}`)),
  ]);
  return [...matches].slice(0, MAX_RESULT_COUNT);
}
