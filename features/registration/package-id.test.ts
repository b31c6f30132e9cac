import { findPackageIdErrorCode, normalizePackageId } from './package-id';

describe('normalizePackageId', () => {
  test.each([
    [' com.example.tide \n', 'com.example.tide'],
    ['com.Example.Tide_2', 'com.Example.Tide_2'],
    ['https://play.google.com/store/apps/details?id=com.example.tide&hl=de', 'com.example.tide'],
    ['play.google.com/store/apps/details?hl=de&id=com.example.tide', 'com.example.tide'],
    ['market://details?id=com.example.tide', 'com.example.tide'],
    ['https://play.google.com/apps/testing/com.example.tide', 'com.example.tide'],
    ['https://play.google.com/apps/testing/com.example.tide/join?hl=en', 'com.example.tide'],
  ])('turns %j into %s', (text, expected) => {
    expect(normalizePackageId(text)).toBe(expected);
  });
});

describe('findPackageIdErrorCode', () => {
  test.each(['com.example.tide', 'com.Example.Tide_2', `a.${'b'.repeat(148)}`])(
    'accepts %s',
    (packageId) => {
      expect(findPackageIdErrorCode(packageId)).toBeUndefined();
    },
  );

  test.each([
    ['', 'required'],
    ['https://play.google.com/apps/internaltest/4701', 'internal_test_link'],
    ['tide', 'too_few_segments'],
    ['com.2tide.app', 'invalid_segment_start'],
    ['com._tide', 'invalid_segment_start'],
    ['com.tide-notes.app', 'invalid_character'],
    ['com.marée.app', 'invalid_character'],
    ['com..tide', 'empty_segment'],
    ['com.tide.', 'empty_segment'],
    [`a.${'b'.repeat(149)}`, 'too_long'],
  ])('refuses %j with %s', (packageId, expected) => {
    expect(findPackageIdErrorCode(packageId)).toBe(expected);
  });
});
