import countryNames from 'countries-list/minimal/countries.en.min.json';

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
}

/** Lowercases and strips accents, so that "Réunion" and "reunion" match. */
function toSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

const countries = Object.entries(countryNames)
  .map(([code, name]) => ({ code, name, searchText: toSearchText(name) }))
  .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));

/** Returns `code` itself when it names no known country. */
export function getCountryName(code: string): string {
  return countries.find((country) => country.code === code)?.name ?? code;
}

/** The country whose code is `query`, then names that start with it, then names that contain it. */
export function searchCountries(query: string): Country[] {
  const searchText = toSearchText(query);
  const codeMatches = countries.filter(({ code }) => code.toLowerCase() === searchText);
  const nameMatches = countries.filter((country) => country.searchText.includes(searchText));
  const prefixMatches = nameMatches.filter((country) => country.searchText.startsWith(searchText));
  return [...new Set([...codeMatches, ...prefixMatches, ...nameMatches])];
}
