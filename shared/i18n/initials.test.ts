import { getInitials } from './initials';

test.each([
  ['Mara', 'MA'],
  ['mara van lund', 'MV'],
  ['🌊 メモ', '🌊メ'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name, 2)).toBe(expected);
});
