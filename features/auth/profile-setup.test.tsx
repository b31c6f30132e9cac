import { screen } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing';

async function fillInProfile(displayName: string) {
  const app = await renderApp('/profile-setup', {
    member: { displayName: '', country: undefined, termsAccepted: false, isProfileComplete: false },
    phone: {
      deviceInfo: {
        model: 'Pixel 6',
        androidVersion: '13',
        androidApiLevel: 33,
        timeZone: 'Asia/Kathmandu',
        country: 'NP',
      },
    },
  });
  await app.user.paste(await screen.findByLabelText('Display name'), displayName);

  async function acceptTermsAndContinue() {
    await app.user.press(screen.getByRole('checkbox', { name: 'I accept the terms' }));
    await app.pressButton('Continue');
  }
  return { ...app, acceptTermsAndContinue };
}

describe('profile setup', () => {
  test('saves the profile with the phone’s time zone, country and API level', async () => {
    const { server, acceptTermsAndContinue } = await fillInProfile(' Marée 🌊 ');

    await acceptTermsAndContinue();

    await screen.findByRole('tab', { name: 'Discovery' });
    expect(server.getRequestBodies('PATCH /me')).toEqual([
      {
        displayName: 'Marée 🌊',
        testerEmail: 'sam.tests@gmail.com',
        country: 'NP',
        termsAccepted: true,
        timeZone: 'Asia/Kathmandu',
        androidApiLevel: 33,
      },
    ]);
  });

  test('requires the terms', async () => {
    const { pressButton } = await fillInProfile('Sam');

    await pressButton('Continue');

    expect(await screen.findByText('Accept the terms to continue.')).toBeOnTheScreen();
  });

  test('refuses a name of 41 characters and keeps it', async () => {
    const { acceptTermsAndContinue } = await fillInProfile('a'.repeat(41));

    await acceptTermsAndContinue();

    expect(await screen.findByText('Use 40 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('a'.repeat(41));
  });

  test('shows a field error of the server instead of the field’s hint', async () => {
    const { server, acceptTermsAndContinue } = await fillInProfile('Sam');
    server.refuse('PATCH /me', 400, 'invalid_request', {
      errors: [{ field: 'testerEmail', code: 'invalid_email' }],
    });

    await acceptTermsAndContinue();

    expect(await screen.findByText(/Enter a whole email address/)).toBeOnTheScreen();
    expect(screen.queryByText(/The account your Play Store uses/)).toBeNull();
  });

  test('changes the country through the searchable list', async () => {
    const { user } = await fillInProfile('Sam');

    await user.press(screen.getByRole('button', { name: 'Country, Nepal' }));
    await user.paste(screen.getByLabelText('Search countries'), 'fran');
    await user.press(await screen.findByRole('radio', { name: 'France' }));

    expect(screen.getByRole('button', { name: 'Country, France' })).toBeOnTheScreen();
  });

  test('opens the server’s terms page', async () => {
    const { user, phone } = await fillInProfile('Sam');

    await user.press(screen.getByRole('button', { name: 'Terms' }));

    expect(phone.getState().openedUrls).toEqual(['https://api.dozen.test/terms']);
  });
});
