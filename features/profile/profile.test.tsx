import { screen } from '@testing-library/react-native';

import { advanceTime, buildOwnApp, renderApp, type TestOptions } from '@/dev/testing';
import { themes } from '@/shared/theme';

async function openProfile(options?: TestOptions) {
  const app = await renderApp('/profile', options);
  await screen.findByText('Sam Rivera');

  const pressSwitch = (name: string) => app.user.press(screen.getByRole('switch', { name }));
  return { ...app, pressSwitch };
}

describe('Profile', () => {
  test('shows the rank, score, completion rate and tester email', async () => {
    await openProfile({
      member: { rank: 7, activityScore: 84, completedTestCount: 5, endedTestCount: 6 },
    });

    for (const text of ['#7', '84', 'Finished 5 of 6 tests', 'sam.tests@gmail.com']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('explains how the score is computed', async () => {
    const { pressButton } = await openProfile();

    await pressButton('How ranking works');

    expect(screen.getByText(/2 points for each app you opened/)).toBeOnTheScreen();
  });

  test('shows no rank, credits or offers to an external-only member', async () => {
    await openProfile({ member: { isExternalOnly: true } });

    expect(screen.queryByText(/rank|credit|replacement/i)).toBeNull();
    expect(screen.queryByLabelText(/credit/i)).toBeNull();
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with isModerator %s has %d Admin rows', async (isModerator, expectedCount) => {
    await openProfile({ member: { isModerator } });

    expect(screen.queryAllByRole('button', { name: 'Admin' })).toHaveLength(expectedCount);
  });

  test('applies the dark theme', async () => {
    const { user, pressButton } = await openProfile();

    await pressButton(/Theme/);
    await user.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(screen.getByText('Sam Rivera')).toHaveStyle({ color: themes.dark.colors.text });
  });

  test('reveals a help answer', async () => {
    const { pressButton } = await openProfile();

    await pressButton('Help');
    await pressButton('Why aim for 16 testers?');

    expect(screen.getByText(/A replacement starts at day zero/)).toBeOnTheScreen();
  });

  test('signs out after confirmation', async () => {
    const { pressButton, pressDialogButton } = await openProfile();

    await pressButton('Sign out');
    await pressDialogButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  });
});

describe('the replacement offers switch', () => {
  test('saves the change', async () => {
    const { server, pressSwitch } = await openProfile();

    await pressSwitch('Replacement offers');

    expect(server.data.member.replacementOffersEnabled).toBe(false);
  });

  test('moves back and explains when saving fails', async () => {
    const { setOffline, pressSwitch } = await openProfile();
    await setOffline(true);

    await pressSwitch('Replacement offers');

    expect(await screen.findByText(/We can’t reach Dozen/)).toBeOnTheScreen();
    await advanceTime(0);
    expect(screen.getByRole('switch', { name: 'Replacement offers' })).toBeChecked();
  });
});

describe('the installed check switch', () => {
  test('grants consent through the disclosure', async () => {
    const { pressButton, pressSwitch } = await openProfile({
      member: { installCheckConsent: false },
    });

    await pressSwitch('Installed check');
    await pressButton('Allow');

    expect(await screen.findByRole('switch', { name: 'Installed check' })).toBeChecked();
  });

  test('saves nothing when the disclosure is declined', async () => {
    const { server, pressButton, pressSwitch } = await openProfile({
      member: { installCheckConsent: false },
    });

    await pressSwitch('Installed check');
    await pressButton('Not now');

    expect(await screen.findByRole('switch', { name: 'Installed check' })).not.toBeChecked();
    expect(server.getRequests('PATCH /me')).toEqual([]);
  });

  test('withdraws consent after confirmation', async () => {
    const { server, pressButton, pressSwitch } = await openProfile();

    await pressSwitch('Installed check');
    await pressButton('Turn off');

    expect(server.data.member.installCheckConsent).toBe(false);
  });
});

describe('editing the profile', () => {
  async function changeName(displayName: string) {
    const app = await openProfile();
    await app.pressButton('Edit profile');
    await app.user.paste(await screen.findByLabelText('Display name'), displayName);
    return app;
  }

  test('shows the saved name on Profile', async () => {
    const { pressButton, getPathname } = await changeName('<b>O’Brien</b>');

    await pressButton('Save');

    expect(await screen.findByText('<b>O’Brien</b>')).toBeOnTheScreen();
    expect(getPathname()).toBe('/profile');
  });

  test('keeps the typed name when the member decides not to leave', async () => {
    const { pressButton } = await changeName('Samuel');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Samuel');
  });

  test('leaves when the member discards the changes', async () => {
    const { pressButton, getPathname } = await changeName('Samuel');

    await pressButton('Back');
    await pressButton('Discard');

    expect(getPathname()).toBe('/profile');
  });
});

test('shows a saved name on the own app in Discovery', async () => {
  const ownApp = buildOwnApp();
  const { user } = await renderApp('/', { data: { apps: [ownApp] } });
  await screen.findByText(/^Sam Rivera · Rank/);
  await user.press(screen.getByRole('tab', { name: 'Profile' }));
  await user.press(await screen.findByRole('button', { name: 'Edit profile' }));
  await user.paste(await screen.findByLabelText('Display name'), 'Sam Stone');
  ownApp.owner.displayName = 'Sam Stone';

  await user.press(screen.getByRole('button', { name: 'Save' }));
  await user.press(await screen.findByRole('tab', { name: 'Discovery' }));

  expect(await screen.findByText(/^Sam Stone · Rank/)).toBeOnTheScreen();
});
