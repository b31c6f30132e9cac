import { screen } from '@testing-library/react-native';

import { buildApp, buildAppOverview, buildOwnApp, renderApp } from '@/dev/testing';
import type { App } from '@/shared/api';

async function renderEditor(app: App = buildOwnApp()) {
  const view = await renderApp(`/my-apps/${app.id}/edit`, {
    data: { overviews: [buildAppOverview({ app })] },
  });
  await screen.findByLabelText('App name');

  return { ...view, app };
}

test('saves a changed name', async () => {
  const { app, user, pressButton } = await renderEditor();

  await user.paste(screen.getByLabelText('App name'), 'Fern Ledger');
  await pressButton('Save');

  expect(await screen.findByText('Changes saved')).toBeOnTheScreen();
  expect(app.name).toBe('Fern Ledger');
});

test('shows a taken package id at its field', async () => {
  const { user, server, pressButton } = await renderEditor();
  server.refuse('PATCH /apps/{id}', 409, 'package_id_taken');

  await user.paste(screen.getByLabelText('Package id'), 'com.example.tide');
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/already registered/);
});

test('locks the package id of an app that has testers', async () => {
  const app = buildOwnApp();
  app.settings!.isPackageIdLocked = true;

  await renderEditor(app);

  expect(screen.getByLabelText('Package id')).toBeDisabled();
  expect(screen.getByText('This can’t change now that testers have joined.')).toBeOnTheScreen();
});

test('keeps typed text while a new icon is saved', async () => {
  const { user, pressButton } = await renderEditor();
  await user.paste(screen.getByLabelText('Description'), 'Budgets for plants.');

  await pressButton('Choose icon');

  expect(await screen.findByText('Icon updated')).toBeOnTheScreen();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Budgets for plants.');
});

test('removes the icon', async () => {
  const { app, pressButton } = await renderEditor(buildOwnApp({ iconUrl: '/icons/fern.png' }));

  await pressButton('Remove icon');

  expect(await screen.findByText('Icon removed')).toBeOnTheScreen();
  expect(app.iconUrl).toBeUndefined();
});

test('asks before leaving unsaved changes', async () => {
  const { user, pressButton } = await renderEditor();
  await user.paste(screen.getByLabelText('App name'), 'Fern Ledger');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test.each([
  ['Archive', 'archived'],
  ['Cancel', 'recruiting'],
])('answering the archive question with %s leaves the app %s', async (answer, expectedStatus) => {
  const { app, pressButton } = await renderEditor();

  await pressButton('Archive app');
  await pressButton(answer);

  expect(app.status).toBe(expectedStatus);
});

test('shows no form for another member’s app', async () => {
  const app = buildApp();

  await renderApp(`/my-apps/${app.id}/edit`, { data: { apps: [app] } });

  expect(await screen.findByText('Only its developer can edit this app')).toBeOnTheScreen();
});
