import { countCodePoints, createRequiredTextSchema, truncateCodePoints } from './text-schemas';

const schema = createRequiredTextSchema(50);

test('accepts 50 emoji', () => {
  expect(schema.parse('🌊'.repeat(50))).toBe('🌊'.repeat(50));
});

test.each([
  ['only spaces', '   ', 'required'],
  ['51 characters', 'a'.repeat(51), 'too_long'],
  ['U+0000', 'a\u0000b', 'invalid_character'],
])('refuses %s', (_, text, expectedCode) => {
  expect(schema.safeParse(text).error?.issues[0]?.message).toBe(expectedCode);
});

test('counts CRLF as one character', () => {
  expect(countCodePoints('a\r\nb')).toBe(3);
});

test('truncates between emoji', () => {
  expect(truncateCodePoints('🌊🌊🌊', 2)).toBe('🌊🌊');
});
