import { screen } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing';

test('shows the cached member and the Offline bar after an offline restart', async () => {
  const app = await renderApp('/profile');
  await screen.findByText('Sam Rivera');

  await app.setOffline(true);
  await app.restart('/profile');

  expect(await screen.findByText('Sam Rivera')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('returns to sign-in on a 401', async () => {
  const app = await renderApp('/profile', {
    setUp: (server) => server.refuse('GET /me', 401, 'unauthenticated'),
  });

  await screen.findByRole('button', { name: 'Email me a code' });

  expect(app.getPathname()).toBe('/sign-in');
});
