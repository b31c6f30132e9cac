import { parseConfig } from './parse-config';

test('removes the trailing slash of the API URL', () => {
  expect(parseConfig({ EXPO_PUBLIC_API_URL: 'https://dozen.test/' }).apiUrl).toBe(
    'https://dozen.test',
  );
});

test.each([undefined, 'dozen.test', 'ftp://dozen.test'])(
  'names the variable when the API URL is %s',
  (apiUrl) => {
    expect(() => parseConfig({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow('EXPO_PUBLIC_API_URL');
  },
);

test('treats an empty Google client id as absent', () => {
  const config = parseConfig({
    EXPO_PUBLIC_API_URL: 'https://dozen.test',
    EXPO_PUBLIC_GOOGLE_CLIENT_ID: '',
  });

  expect(config.googleClientId).toBeUndefined();
});
