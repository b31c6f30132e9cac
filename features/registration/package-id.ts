const MAX_PACKAGE_ID_LENGTH = 150;
const MIN_SEGMENT_COUNT = 2;

const PLAY_HOST = String.raw`^(?:https?://)?play\.google\.com`;
const LISTING_LINK = new RegExp(
  String.raw`(?:${PLAY_HOST}/store/apps/details[^?]*|^market://details)\?(?:.*&)?id=([^&#]+)`,
  'i',
);
const OPT_IN_LINK = new RegExp(String.raw`${PLAY_HOST}/apps/testing/([^/?#]+)`, 'i');
const INTERNAL_TEST_LINK = new RegExp(String.raw`${PLAY_HOST}/apps/internaltest\b`, 'i');

/** Returns the package id in a Play listing or opt-in link, or undefined for any other `text`. */
export function extractPackageIdFromLink(text: string): string | undefined {
  const link = text.trim();
  return (LISTING_LINK.exec(link) ?? OPT_IN_LINK.exec(link))?.[1];
}

/** Trims `text` and replaces a Play link with its package id. Case is preserved. */
export function normalizePackageId(text: string): string {
  return extractPackageIdFromLink(text) ?? text.trim();
}

/** Returns the field error code that the server would return for a normalized `packageId`. */
export function findPackageIdErrorCode(packageId: string): string | undefined {
  if (packageId === '') return 'required';
  if (INTERNAL_TEST_LINK.test(packageId)) return 'internal_test_link';
  if (packageId.length > MAX_PACKAGE_ID_LENGTH) return 'too_long';
  if (/[^\w.]/.test(packageId)) return 'invalid_character';

  const segments = packageId.split('.');
  if (segments.length < MIN_SEGMENT_COUNT) return 'too_few_segments';
  if (segments.includes('')) return 'empty_segment';
  if (segments.some((segment) => !/^[a-z]/i.test(segment))) return 'invalid_segment_start';
  return undefined;
}
