import { expect, signUpOwner, test, type TestMember } from './support';
import { confirmGroupAndSubmit, fillBasics, showNextStep } from './support/registration-form';
import { SMALL_PHONE_VIEWPORT } from './support/viewports';

async function findDraftName(member: TestMember): Promise<string | undefined> {
  const draft = await member.api.getDraft().catch(() => undefined);
  return draft?.fields.name;
}

test('acceptance 2: the Continue banner restores both fields after the app was killed', async ({
  server,
  openApp,
}) => {
  const { page, restart } = await openApp(await server.signUp('Sam'), { route: '/register' });
  await fillBasics(page, 'Tide Notes', 'com.example.tide');

  await restart();
  await page.getByRole('button', { name: /Finish registering Tide Notes.*Continue/ }).click();

  await expect(page.getByRole('textbox', { name: 'App name' })).toHaveValue('Tide Notes');
  await expect(page.getByRole('textbox', { name: 'Package id' })).toHaveValue('com.example.tide');
});

test('acceptance 4: a submit with a blank description creates a recruiting app', async ({
  server,
  openApp,
}) => {
  const member = await server.signUp('Sam');
  const { page } = await openApp(member);
  await page.getByRole('button', { name: 'Register App' }).click();

  await fillBasics(page, 'Tide Notes', 'com.example.tide');
  await showNextStep(page, 'Details');
  await showNextStep(page, 'Tester group');
  await confirmGroupAndSubmit(page);

  await expect(page).toHaveURL(/\/my-app/);
  const { items } = await member.api.listOwnApps();
  expect(items).toMatchObject([{ app: { name: 'Tide Notes', status: 'recruiting' } }]);
  expect(items[0]?.app.description).toBeUndefined();
});

test('uploads an icon that was picked before a restart', async ({ server, openApp }) => {
  const member = await server.signUp('Sam');
  const { page, restart } = await openApp(member, { route: '/register' });
  await fillBasics(page, 'Tide Notes', 'com.example.tide');
  await showNextStep(page, 'Details');
  await page.getByRole('button', { name: 'Choose icon' }).click();
  await expect(page.getByRole('button', { name: 'Change icon' })).toBeVisible();

  await restart('/register');
  await showNextStep(page, 'Tester group');
  await confirmGroupAndSubmit(page);

  await expect(page).toHaveURL(/\/my-app/);
  const { items } = await member.api.listOwnApps();
  expect(items[0]?.app.iconUrl).toMatch(/^\//);
});

test('offers a draft written offline on another phone after a reconnect', async ({
  server,
  openApp,
}) => {
  const member = await server.signUp('Sam');
  const firstPhone = await openApp(member, { route: '/register' });
  await expect(firstPhone.page.getByRole('textbox', { name: 'App name' })).toBeVisible();
  await firstPhone.setOffline(true);
  await fillBasics(firstPhone.page, 'Tide Notes', 'com.');

  await firstPhone.setOffline(false);
  await expect.poll(() => findDraftName(member)).toBe('Tide Notes');
  const secondPhone = await openApp(await server.signIn(member.email));

  await expect(secondPhone.page.getByText('Finish registering Tide Notes')).toBeVisible();
});

test('returns to the package id when it is taken, and keeps the form', async ({
  server,
  openApp,
}) => {
  const { app } = await signUpOwner(server, 'Mara', 'Trail Log');
  const { page } = await openApp(await server.signUp('Sam'), { route: '/register' });

  await fillBasics(page, 'Tide Notes', app.packageId);
  await showNextStep(page, 'Details');
  await showNextStep(page, 'Tester group');
  await confirmGroupAndSubmit(page);

  await expect(page.getByText('An app with this package id is already registered')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'App name' })).toHaveValue('Tide Notes');
});

test('renames an app', async ({ server, openApp }) => {
  const owner = await signUpOwner(server, 'Sam', 'Tide Notes');
  const { page } = await openApp(owner, { route: `/my-apps/${owner.app.id}/edit` });

  await page.getByRole('textbox', { name: 'App name' }).fill('Marée 🌊 メモ');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /Marée 🌊 メモ/ })).toBeVisible();
});

test('archives an app after a confirmation', async ({ server, openApp }) => {
  const owner = await signUpOwner(server, 'Sam', 'Tide Notes');
  const { page } = await openApp(owner, { route: `/my-apps/${owner.app.id}/edit` });

  await page.getByRole('button', { name: 'Archive app' }).click();
  await page.getByRole('button', { name: 'Archive', exact: true }).click();

  await expect(page.getByText('Tide Notes is archived.')).toBeVisible();
  expect(await owner.api.getApp(owner.app.id)).toMatchObject({ status: 'archived' });
});

test('each step starts at its top on a small phone', async ({ server, openApp }) => {
  const { page } = await openApp(await server.signUp('Sam'), { route: '/register' });
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await fillBasics(page, 'Tide Notes', 'com.example.tide');
  await page.getByRole('button', { name: 'Discard draft' }).scrollIntoViewIfNeeded();

  await showNextStep(page, 'Details');

  await expect(page.getByRole('img', { name: 'Step 2 of 3' })).toBeInViewport({ ratio: 1 });
});
