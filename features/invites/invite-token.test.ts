import { parseInviteToken } from './invite-token';

const TOKEN = 'K7QD2XRM4TNB6WZC3HVF5JYAEG';

test.each([
  `https://dozen.test/invite/${TOKEN}`,
  `https://dozen.test/invite/${TOKEN}?utm_source=chat`,
  `https://dozen.test/invite/${TOKEN}/#top`,
  `dozen://invite/${TOKEN}`,
  `Will you help me test Tide? Join here: https://dozen.test/invite/${TOKEN}. Thanks!`,
  TOKEN,
  ` ${TOKEN}\n`,
  TOKEN.toLowerCase(),
  `${TOKEN.slice(0, 13)} ${TOKEN.slice(13)}`,
])('finds the token in %j', (text) => {
  expect(parseInviteToken(text)).toBe(TOKEN);
});

test.each([
  '',
  'Tide Notes',
  'https://dozen.test/invite/',
  'https://play.google.com/apps/testing/com.example.tide',
  'utm_source=google-play&utm_medium=organic',
])('finds no token in %j', (text) => {
  expect(parseInviteToken(text)).toBeUndefined();
});
