import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp, type TestOptions } from '@/dev/testing';

async function submitEmail(email: string, options?: TestOptions) {
  const app = await renderApp('/sign-in', { signedOut: true, ...options });
  await app.user.paste(await screen.findByLabelText('Email'), email);
  await app.user.press(screen.getByRole('button', { name: 'Email me a code' }));
  return app;
}

async function enterCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('Code'), code);
  await advanceTime(0);
}

describe('the email step', () => {
  test('requests a code for the trimmed address', async () => {
    const { server } = await submitEmail(' Sam@Example.COM ');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/email/request')).toMatchObject([
      { body: { email: 'Sam@Example.COM' } },
    ]);
  });

  test.each([
    ['  ', 'Enter your email address.'],
    ['sam@example', 'Enter a whole email address, like you@example.com.'],
  ])('refuses %j without a request', async (email, expectedMessage) => {
    const { server } = await submitEmail(email);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/email/request')).toEqual([]);
  });

  test('explains a rate limit and keeps the address', async () => {
    await submitEmail('sam@example.com', {
      setUp: (server) => server.refuse('POST /auth/email/request', 429, 'rate_limited'),
    });

    expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
  });

  test('explains that the server is unreachable while offline', async () => {
    await submitEmail('sam@example.com', { phone: { isOffline: true } });

    expect(await screen.findByText(/We can’t reach Dozen/)).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  test('submits the digits of a pasted code', async () => {
    const { server } = await submitEmail('sam@example.com');

    await enterCode('012 345');

    expect(server.getRequests('POST /auth/email/verify')).toMatchObject([
      { body: { email: 'sam@example.com', code: '012345' } },
    ]);
  });

  test('opens Discovery after the right code', async () => {
    await submitEmail('sam@example.com');

    await enterCode('012345');

    expect(await screen.findByRole('tab', { name: 'Discovery' })).toBeSelected();
  });

  test('opens Testing for an external-only member', async () => {
    await submitEmail('sam@example.com', { member: { isExternalOnly: true } });

    await enterCode('012345');

    expect(await screen.findByRole('tab', { name: 'Testing', selected: true })).toBeOnTheScreen();
  });

  test('shows a wrong code beside the field', async () => {
    const { server } = await submitEmail('sam@example.com');
    server.refuse('POST /auth/email/verify', 400, 'invalid_code');

    await enterCode('999999');

    expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  });

  test('sends no request for an incomplete code', async () => {
    const { server, user } = await submitEmail('sam@example.com');

    await enterCode('012');
    await user.press(screen.getByRole('button', { name: 'Sign in' }));

    expect(screen.getByText('The code has six digits.')).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/email/verify')).toEqual([]);
  });

  test('counts the time without timers, as in the background, toward the cooldown', async () => {
    await submitEmail('sam@example.com');
    await screen.findByText('Send a new code in 30 s');

    jest.setSystemTime(Date.now() + 60_000);
    await advanceTime(1_000);

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
  });

  test('sends a new code once the cooldown has passed', async () => {
    const { server, user } = await submitEmail('sam@example.com');
    await screen.findByText('Send a new code in 30 s');

    await advanceTime(30_000);
    await user.press(screen.getByRole('button', { name: 'Send a new code' }));

    expect(await screen.findByText(/We sent a new code/)).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/email/request')).toHaveLength(2);
  });
});

describe('Google sign-in', () => {
  async function continueWithGoogle(options?: TestOptions) {
    const app = await renderApp('/sign-in', { signedOut: true, ...options });
    await app.user.press(await screen.findByRole('button', { name: 'Continue with Google' }));
    return app;
  }

  test('signs in with the ID token', async () => {
    await continueWithGoogle();

    expect(await screen.findByRole('tab', { name: 'Discovery' })).toBeOnTheScreen();
  });

  test('sends the ID token with the code when the address needs confirming', async () => {
    const { server } = await continueWithGoogle({
      phone: { googleEmail: 'sam@example.com' },
      setUp: (fake) =>
        fake.refuse('POST /auth/google', 409, 'email_confirmation_required', {
          email: 'sam@example.com',
        }),
    });

    await enterCode('012345');

    expect(server.getRequests('POST /auth/email/verify')).toMatchObject([
      { body: { email: 'sam@example.com', googleIdToken: 'fake-google:sam@example.com' } },
    ]);
  });

  test('sends nothing when the member cancels', async () => {
    const { server, getPathname } = await continueWithGoogle({ phone: { googleEmail: null } });

    expect(server.getRequests('POST /auth/google')).toEqual([]);
    expect(getPathname()).toBe('/sign-in');
  });

  test('explains a failure on the phone', async () => {
    await continueWithGoogle({
      services: { googleSignIn: { signIn: async () => ({ status: 'failed' }) } },
    });

    expect(await screen.findByText(/Google sign-in didn’t finish/)).toBeOnTheScreen();
  });

  test.each<[string, TestOptions]>([
    ['the build', { services: { googleSignIn: undefined } }],
    ['the server', { setUp: (server) => void (server.data.config.googleSignInEnabled = false) }],
  ])('is not offered when %s lacks it', async (_, options) => {
    await renderApp('/sign-in', { signedOut: true, ...options });
    await screen.findByLabelText('Email');
    await advanceTime(0);

    expect(screen.queryByText('Continue with Google')).toBeNull();
  });
});
