import { captureScreen, test } from '../support';

test('sign-in and profile setup', async ({ server, openApp }) => {
  const { page, setOffline } = await openApp(null);
  await page.getByRole('button', { name: 'Continue with Google' }).waitFor();
  await captureScreen(page, 'auth-sign-in');

  await page.getByRole('textbox', { name: 'Email' }).fill('sam@example');
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'auth-sign-in-invalid');

  await page.getByRole('textbox', { name: 'Email' }).fill('sam@example.com');
  await setOffline(true);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByText('We can’t reach Dozen').waitFor();
  await captureScreen(page, 'auth-sign-in-offline');

  await setOffline(false);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill('0123');
  await captureScreen(page, 'auth-code');

  const code = await server.readEmailCode('sam@example.com');
  await page.getByRole('textbox', { name: 'Code' }).fill(code === '000000' ? '111111' : '000000');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'auth-code-wrong');

  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('textbox', { name: 'Display name' }).waitFor();
  await captureScreen(page, 'auth-profile-setup');

  await page.getByRole('button', { name: 'Continue', exact: true }).click();
  await page.getByRole('alert').first().waitFor();
  await captureScreen(page, 'auth-profile-setup-errors', { scrollsToEnd: true });

  await page.getByRole('button', { name: /^Country/ }).click();
  await page.getByRole('searchbox').fill('un');
  await captureScreen(page, 'auth-country-picker');
});

test('consent and an unknown link', async ({ server, openApp }) => {
  const member = await server.signUp('Sam Rivera', { installCheckConsent: false });
  const { page, restart } = await openApp(member, { route: '/consent' });
  await page.getByRole('button', { name: 'Allow' }).waitFor();
  await captureScreen(page, 'auth-consent');

  await restart('/no/such/screen');
  await page.getByText('There’s nothing here').waitFor();
  await captureScreen(page, 'auth-not-found');
});

test('suspended notice', async ({ server, openApp }) => {
  const member = await server.signUp('Sam Rivera');
  const suspendedMember = {
    ...(await member.api.getMe()),
    status: 'suspended',
    suspensionReason: 'Repeatedly uninstalled apps after accepting handshakes.',
  };
  const { page, restart } = await openApp(member);
  await page.route(`${server.url}/me`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: suspendedMember }),
  );

  await restart();
  await page.getByRole('button', { name: 'Email support' }).waitFor();
  await captureScreen(page, 'auth-suspended');
});
