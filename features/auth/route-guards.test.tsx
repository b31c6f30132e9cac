import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@/dev/testing';

describe('route guards', () => {
  test('lead a signed-out visitor from a member route to sign-in', async () => {
    await renderApp('/profile', { signedOut: true });

    expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  });

  test('lead a member without a profile to profile setup', async () => {
    await renderApp('/profile', { member: { isProfileComplete: false } });

    expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
  });

  test('return to sign-in after a 401', async () => {
    const { server, returnToForeground } = await renderApp('/profile');
    await screen.findByText('Sam Rivera');
    server.refuse('GET /me', 401, 'unauthenticated');

    await advanceTime(60_000);
    await returnToForeground();

    expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  });

  test('offer a retry when the member is neither cached nor reachable', async () => {
    await renderApp('/profile', { phone: { isOffline: true } });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('let an external-only member open Discovery after starting on Testing', async () => {
    const { user, getPathname } = await renderApp('/', { member: { isExternalOnly: true } });
    await screen.findByRole('tab', { name: 'Testing', selected: true });

    await user.press(screen.getByRole('tab', { name: 'Discovery' }));

    expect(getPathname()).toBe('/');
  });

  test('lead from an unknown link to sign-in when signed out', async () => {
    const { user, getPathname } = await renderApp('/no/such/screen', { signedOut: true });

    await user.press(await screen.findByRole('button', { name: 'Go to the start' }));

    expect(getPathname()).toBe('/sign-in');
  });
});

describe('the suspended notice', () => {
  const member = { status: 'suspended', suspensionReason: 'Spam: {{count}} $t(x)' } as const;

  test('shows the reason as typed', async () => {
    await renderApp('/profile', { member });

    expect(await screen.findByText('Spam: {{count}} $t(x)')).toBeOnTheScreen();
  });

  test('opens an email to support', async () => {
    const { user, phone } = await renderApp('/profile', { member });

    await user.press(await screen.findByRole('button', { name: 'Email support' }));

    expect(phone.getState().openedUrls).toEqual(['mailto:support@dozen.test']);
  });
});
