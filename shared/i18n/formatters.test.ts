import { createFormatters } from './formatters';
import { i18n } from './i18n';

const formatters = createFormatters(i18n.t, new Date('2027-01-10T12:00:00Z'));

test.each([
  ['2027-01-10T12:00:00Z', 'Time is up'],
  ['2027-01-10T12:00:20Z', '1 min left'],
  ['2027-01-10T12:59:59Z', '59 min left'],
  ['2027-01-12T15:59:00Z', '51 h left'],
  ['2027-01-13T12:00:00Z', '72 h left'],
  ['2027-01-15T18:00:00Z', '5 days left'],
])('formatTimeLeft(%s) is %s', (deadline, expected) => {
  expect(formatters.formatTimeLeft(deadline)).toBe(expected);
});

test.each([
  ['2027-01-10T12:00:30Z', 'Just now'],
  ['2027-01-10T11:55:00Z', '5 min ago'],
  ['2027-01-09T12:00:01Z', '23 h ago'],
  ['2027-01-09T12:00:00Z', '1 day ago'],
  ['2027-01-02T12:00:00Z', '2 January'],
  ['2026-12-24T12:00:00Z', '24 December 2026'],
])('formatRelativeTime(%s) is %s', (instant, expected) => {
  expect(formatters.formatRelativeTime(instant)).toBe(expected);
});

test('formats a calendar day', () => {
  expect(formatters.formatDate('2027-01-24')).toBe('24 January');
});
