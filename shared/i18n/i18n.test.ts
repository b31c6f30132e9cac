import { i18n } from './i18n';

afterEach(() => jest.restoreAllMocks());

test.each(['<b>hi</b>', '{{count}}', '{{total}}', '$t(loading)', '100%_done', "O'Brien", '$& $1'])(
  'interpolates %s as typed',
  (label) => {
    const text = i18n.t('stepper', { label, number: 1, total: 3, count: 9 });

    expect(text).toBe(`Step 1 of 3: ${label}`);
  },
);

test('selects plurals without Intl.PluralRules, as on Hermes', async () => {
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
