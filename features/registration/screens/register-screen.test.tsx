import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp, type TestOptions } from '@/dev/testing';
import { UPLOAD_TIMEOUT_MS, type AppRegistration } from '@/shared/api';

const GROUP_CONFIRMATION = 'I added the group to my closed track';

async function renderForm(options?: TestOptions) {
  const app = await renderApp('/', options);
  await app.pressButton('Register App');

  async function completeBasics(name = 'Tide Notes', packageId = 'com.example.tide') {
    await app.user.paste(await screen.findByLabelText('App name'), name);
    await app.user.paste(screen.getByLabelText('Package id'), packageId);
    await app.pressButton('Next');
  }

  async function submitFromDetails() {
    await app.pressButton('Next');
    await app.user.press(await screen.findByRole('checkbox', { name: GROUP_CONFIRMATION }));
    await app.pressButton('Submit');
  }

  function getRegistrations() {
    return app.server.getRequestBodies<AppRegistration>('POST /apps');
  }

  return { ...app, completeBasics, submitFromDetails, getRegistrations };
}

test('submits trimmed values without a description', async () => {
  const form = await renderForm();

  await form.completeBasics(' Tide Notes ', ' com.Example.Tide_2 \n');
  await form.submitFromDetails();

  expect(form.getRegistrations()).toEqual([
    {
      id: expect.any(String),
      name: 'Tide Notes',
      packageId: 'com.Example.Tide_2',
      groupConfirmed: 'true',
    },
  ]);
});

test('shows the registered app in My App', async () => {
  const form = await renderForm();

  await form.completeBasics();
  await form.submitFromDetails();

  await screen.findByText('Tide Notes is registered and looking for testers.');
  expect(form.getPathname()).toBe('/my-app');
  expect(form.getSearchParams()).toMatchObject({ appId: form.getRegistrations()[0]?.id });
});

test('replaces a pasted Play link with its package id', async () => {
  const { user } = await renderForm();

  await user.paste(
    await screen.findByLabelText('Package id'),
    'https://play.google.com/store/apps/details?id=com.example.tide&hl=de',
  );

  expect(screen.getByLabelText('Package id')).toHaveDisplayValue('com.example.tide');
});

test('accepts a name of 50 emoji', async () => {
  const form = await renderForm();

  await form.completeBasics('🌊'.repeat(50));

  expect(await screen.findByLabelText('Description')).toBeOnTheScreen();
});

test.each([
  ['   ', 'com.example.tide', 'Enter your app’s name.'],
  ['a'.repeat(51), 'com.example.tide', 'Use 50 characters or fewer.'],
  ['Tide', 'com.2tide.app', 'Each part of a package id starts with a letter.'],
  ['Tide', 'https://play.google.com/apps/internaltest/4701', /internal test.*closed track/],
])('refuses the name %j with the package id %s', async (name, packageId, expectedMessage) => {
  const form = await renderForm();

  await form.completeBasics(name, packageId);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Package id')).toHaveDisplayValue(packageId);
});

test('removes a field’s error once it is corrected', async () => {
  const form = await renderForm();
  await form.completeBasics('Tide', 'tide');
  await screen.findByRole('alert');

  await form.user.type(screen.getByLabelText('Package id'), '.app');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('does not submit before the group is confirmed', async () => {
  const form = await renderForm();
  await form.completeBasics();
  await form.pressButton('Next');

  await form.pressButton('Submit');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Add the group/);
  expect(form.getRegistrations()).toEqual([]);
});

test('copies the group address', async () => {
  const form = await renderForm();
  await form.completeBasics();
  await form.pressButton('Next');

  await form.pressButton('Copy group address');

  expect(form.phone.getState().clipboardText).toBe(form.server.data.config.groupAddress);
});

test('warns at the group step that a track uses email lists or groups', async () => {
  const form = await renderForm();
  await form.completeBasics();

  await form.pressButton('Next');

  expect(await screen.findByText(/email lists or groups, not both/)).toBeOnTheScreen();
});

test('returns to the previous step on Android’s back button', async () => {
  const form = await renderForm();
  await form.completeBasics();
  await screen.findByLabelText('Description');

  await act(async () => router.back());

  expect(await screen.findByLabelText('App name')).toHaveDisplayValue('Tide Notes');
});

test('leaves a later step by the header’s back button', async () => {
  const form = await renderForm();
  await form.completeBasics();

  await form.user.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('Step 2 of 3 · saved')).toBeOnTheScreen();
});

test('returns to the package id when it is taken', async () => {
  const form = await renderForm();
  form.server.refuse('POST /apps', 409, 'package_id_taken');

  await form.completeBasics();
  await form.submitFromDetails();

  expect(await screen.findByRole('alert')).toHaveTextContent(/already registered/);
  expect(screen.getByLabelText('Package id')).toHaveDisplayValue('com.example.tide');
});

test('returns to the icon when the server refuses the image', async () => {
  const form = await renderForm();
  form.server.refuse('POST /apps', 400, 'invalid_request', {
    errors: [{ field: 'icon', code: 'image_corrupt' }],
  });
  await form.completeBasics();
  await form.pressButton('Choose icon');

  await form.submitFromDetails();

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t read that picture/);
  expect(screen.getByRole('button', { name: 'Change icon' })).toBeOnTheScreen();
});

test('explains a refusal that concerns no field', async () => {
  const form = await renderForm();
  form.server.refuse('POST /apps', 409, 'live_app_limit_reached');

  await form.completeBasics();
  await form.submitFromDetails();

  expect(await screen.findByText(/You already have 5 apps/)).toBeOnTheScreen();
});

test('repeats a failed submit with the same id, also after a restart', async () => {
  const form = await renderForm();
  const restoreRoute = form.server.refuse('POST /apps', 503, 'service_unavailable');
  await form.completeBasics();
  await form.submitFromDetails();

  restoreRoute();
  await form.restart('/register');
  await form.pressButton('Submit');

  const [firstRegistration, secondRegistration] = form.getRegistrations();
  expect(secondRegistration).toEqual(firstRegistration);
});

test('gives a registration with an icon the upload timeout', async () => {
  const form = await renderForm();
  await form.completeBasics();
  await form.pressButton('Choose icon');

  await form.submitFromDetails();

  expect(form.server.getRequests('POST /apps')).toMatchObject([{ timeoutMs: UPLOAD_TIMEOUT_MS }]);
});

test('keeps the picked icon across a restart', async () => {
  const form = await renderForm();
  await form.completeBasics();
  await form.pressButton('Choose icon');

  await form.restart('/register');

  expect(await screen.findByRole('button', { name: 'Change icon' })).toBeOnTheScreen();
  expect(form.phone.getState().persistedUris).toHaveLength(1);
});

test('deletes the draft and the icon’s file after a submit', async () => {
  const form = await renderForm();
  await form.completeBasics();
  await form.pressButton('Choose icon');
  await form.submitFromDetails();

  await form.restart('/register');

  expect(await screen.findByLabelText('App name')).toHaveDisplayValue('');
  expect(form.server.data.draft).toBeUndefined();
  expect(form.phone.getState().persistedUris).toEqual([]);
});

test('gives guidance when photo access is denied', async () => {
  const form = await renderForm({ phone: { pickOutcome: 'denied' } });
  await form.completeBasics();

  await form.pressButton('Choose icon');

  expect(await screen.findByText(/Allow photo access in Settings/)).toBeOnTheScreen();
});

test('stores no draft for an untouched form', async () => {
  const form = await renderForm();
  await form.pressButton('Next');

  await form.restart();

  await screen.findByText('Register App');
  expect(screen.queryByText('Continue')).not.toBeOnTheScreen();
  expect(form.server.getRequests('PUT /draft')).toEqual([]);
});

test('discards the draft after a confirmation', async () => {
  const form = await renderForm();
  await form.completeBasics();
  await form.restart('/register');

  await form.pressButton('Discard draft');
  await form.pressButton('Discard');
  await form.restart('/register');

  expect(await screen.findByLabelText('App name')).toHaveDisplayValue('');
  expect(form.server.data.draft).toBeUndefined();
});

test('fills the open form with a later edit from another phone', async () => {
  const form = await renderForm();
  await screen.findByLabelText('App name');
  form.server.data.draft = {
    memberId: form.server.data.member.id,
    fields: { name: 'Trail Log' },
    lastStep: 1,
    updatedAt: new Date().toISOString(),
    reminderSent: false,
  };

  await form.returnToForeground();

  expect(await screen.findByDisplayValue('Trail Log')).toBeOnTheScreen();
});
