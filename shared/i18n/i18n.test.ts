import { getCountryName, searchCountries } from './countries';
import { createFormatters } from './formatters';
import { i18n } from './i18n';
import { getInitials } from './initials';
import { createProblemMessages } from './problem-messages';

describe('translation', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each(['<b>hi</b>', '{{count}}', '{{total}}', '$t(loading)', '100%_done', "O'Brien", '$& $1'])(
    'interpolates %s as typed',
    (label) => {
      const text = i18n.t('stepper', { label, number: 1, total: 3, count: 9 });

      expect(text).toBe(`Step 1 of 3: ${label}`);
    },
  );

  it('selects plurals without Intl.PluralRules, as on Hermes', async () => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });
    const t = await i18n.createInstance().init(i18n.options);

    expect([0, 1, 2].map((count) => t('header.credits', { count }))).toEqual([
      '0 credits',
      '1 credit',
      '2 credits',
    ]);
  });
});

describe('problem messages', () => {
  const messages = createProblemMessages(i18n.getFixedT('en', 'problems'));

  it('prefers the sentence of the field', () => {
    expect(messages.getFieldMessage('displayName', 'too_long')).toBe('Use 40 characters or fewer.');
  });

  it('falls back to the sentence of the field error code', () => {
    expect(messages.getFieldMessage('newField', 'required')).toBe('Fill in this field.');
  });

  it('never shows an unknown code', () => {
    expect(messages.getCodeMessage('new_code')).toBe('Something went wrong. Please try again.');
  });
});

describe('formatters', () => {
  const formatters = createFormatters(i18n.t, new Date('2027-01-10T12:00:00Z'));

  it.each([
    ['2027-01-10T12:00:00Z', 'Time is up'],
    ['2027-01-10T12:00:20Z', '1 min left'],
    ['2027-01-10T12:59:59Z', '59 min left'],
    ['2027-01-12T15:59:00Z', '51 h left'],
    ['2027-01-13T12:00:00Z', '72 h left'],
    ['2027-01-15T18:00:00Z', '5 days left'],
  ])('formatTimeLeft(%s) is %s', (deadline, expected) => {
    expect(formatters.formatTimeLeft(deadline)).toBe(expected);
  });

  it.each([
    ['2027-01-10T12:00:30Z', 'Just now'],
    ['2027-01-10T11:55:00Z', '5 min ago'],
    ['2027-01-09T12:00:01Z', '23 h ago'],
    ['2027-01-09T12:00:00Z', '1 day ago'],
    ['2027-01-02T12:00:00Z', '2 January'],
    ['2026-12-24T12:00:00Z', '24 December 2026'],
  ])('formatRelativeTime(%s) is %s', (instant, expected) => {
    expect(formatters.formatRelativeTime(instant)).toBe(expected);
  });

  it('formats a calendar day', () => {
    expect(formatters.formatDate('2027-01-24')).toBe('24 January');
  });
});

describe('countries', () => {
  it('lists the country with the typed code first', () => {
    expect(searchCountries(' us ')[0]?.name).toBe('United States');
  });

  it('ignores accents', () => {
    expect(searchCountries('réunion').map(({ code }) => code)).toEqual(['RE']);
  });

  it('names an unknown country by its code', () => {
    expect(getCountryName('ZZ')).toBe('ZZ');
  });
});

it.each([
  ['Mara', 'MA'],
  ['mara van lund', 'MV'],
  ['🌊 メモ', '🌊メ'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name, 2)).toBe(expected);
});
