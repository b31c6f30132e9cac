import { getCountryName, searchCountries } from './countries';

test('lists the country with the typed code first', () => {
  expect(searchCountries(' us ')[0]?.name).toBe('United States');
});

test('ignores accents', () => {
  expect(searchCountries('réunion').map(({ code }) => code)).toEqual(['RE']);
});

test('names an unknown country by its code', () => {
  expect(getCountryName('ZZ')).toBe('ZZ');
});
