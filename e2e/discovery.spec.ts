import { expect, signUpOwner, startTesting, test } from './support';

test('acceptance 1: an empty Discovery shows its message and the Register button', async ({
  server,
  openApp,
}) => {
  const { page } = await openApp(await server.signUp('Sam'));

  await expect(page.getByText('No apps need testers yet — register yours')).toBeVisible();
  await page.getByRole('button', { name: 'Register App' }).click();

  await expect(page.getByRole('textbox', { name: 'App name' })).toBeVisible();
});

test('ranks the app of the more active owner first', async ({ server, openApp }) => {
  const inactiveOwner = await signUpOwner(server, 'Idris', 'Pantry Pal');
  const activeOwner = await signUpOwner(server, 'Mara', 'Trail Log');
  await startTesting(server, activeOwner, inactiveOwner);

  const { page } = await openApp(await server.signUp('Sam'));

  await expect(page.getByRole('button', { name: /\/12 testers/ })).toHaveText([
    /Trail Log.*0\/12 testers/,
    /Pantry Pal.*1\/12 testers/,
  ]);
});

test('loads the second page on scrolling to the end', async ({ server, openApp }) => {
  for (let number = 1; number <= 21; number += 1) {
    await signUpOwner(server, `Owner ${number}`, `App ${number}`);
  }
  const { page } = await openApp(await server.signUp('Sam'));
  await page.getByText('App 1', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(page.getByText('App 21', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 15_000 });
});

test('searches for text as it was typed', async ({ server, openApp }) => {
  await signUpOwner(server, 'Mara', 'All 100%_done');
  await signUpOwner(server, 'Idris', 'All 100 undone');
  const { page } = await openApp(await server.signUp('Sam'));

  await page.getByRole('searchbox').fill('100%_done');

  await expect(page.getByRole('button', { name: /\/12 testers/ })).toHaveText([/All 100%_done/]);
});

test('says why a member in another country cannot offer a handshake', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server, 'Mara', 'Trail Log');
  await owner.api.replaceAppRequirements(owner.app.id, { countries: ['FR'] });
  const { page } = await openApp(await signUpOwner(server, 'Sam', 'Tide Notes'));

  await page.getByRole('button', { name: /Trail Log/ }).click();

  await expect(page.getByRole('button', { name: 'Offer handshake' })).toBeDisabled();
  await expect(page.getByText('This app’s test isn’t open to your country.')).toBeVisible();
});

test('opens the developer’s profile from App Detail', async ({ server, openApp }) => {
  const owner = await signUpOwner(server, 'Mara', 'Trail Log');
  const { page } = await openApp(await server.signUp('Sam'), { route: `/apps/${owner.app.id}` });

  await page.getByRole('button', { name: /Mara/ }).click();

  await expect(page.getByRole('heading', { name: 'Mara' })).toBeVisible();
  await expect(page.getByText('Tests finished')).toBeVisible();
});
