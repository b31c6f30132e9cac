import { randomUUID } from 'node:crypto';

import {
  captureOffline,
  captureScreen,
  expect,
  findAssignment,
  logSession,
  signUpOwner,
  startTesting,
  test,
} from '../support';
import { LONGEST_APP_NAME, LONGEST_MEMBER_NAME } from '../support/long-names';

test('empty Discovery', async ({ server, openApp }) => {
  const member = await server.signUp('Sam');
  const { page, restart, setOffline } = await openApp(member);
  await expect(page.getByText('No apps need testers yet')).toBeVisible();
  await captureScreen(page, 'discovery-empty');

  const packageId = 'com.example.tide';
  await member.api.createApp({ name: 'Tide Notes', packageId, groupConfirmed: true });
  await restart();
  await expect(page.getByText('Invite a developer')).toBeVisible();
  await captureScreen(page, 'discovery-only-own-app');

  await setOffline(true);
  await page.getByRole('button', { name: /Tide Notes/ }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'app-detail-offline-uncached');
});

test('Discovery, App Detail and a member', async ({ server, openApp }) => {
  const member = await signUpOwner(server, 'Sam', 'Fern Budget');
  const owner = await signUpOwner(server, 'Mara', 'Trail Log', {
    description: 'Records your walks offline and turns them into a map that you can share.',
  });
  const paidOwner = await signUpOwner(server, LONGEST_MEMBER_NAME, LONGEST_APP_NAME);
  await startTesting(server, member, paidOwner);
  for (const [name, appName] of [
    ['Idris', 'Pantry Pal'],
    ['Wen', 'Chord Drill'],
    ['Sofia', 'Plant Clock'],
    ['Tom', 'Split Bill'],
    ['Lena', 'Bird Count'],
    ['Omar', 'Star Chart'],
    ['Yuki', 'Kanji Cards'],
    ['Ana', 'Run Pace'],
    ['Noor', 'Quiet Hours'],
    ['Finn', 'Knot Guide'],
  ] as const) {
    const partner = await signUpOwner(server, name, appName);
    await startTesting(server, partner, owner);
    // Testing ten apps in return earns the credits for the boost.
    const { id } = await findAssignment(owner, partner.app);
    await owner.api.confirmOptIn(id);
    await logSession(server, owner, id);
  }
  // Ranks are computed when deadlines are processed.
  await server.advanceClock({ hours: 1 });
  await owner.api.boostApp(owner.app.id, { id: randomUUID() });
  await paidOwner.api.replaceAppRequirements(paidOwner.app.id, {
    countries: ['US', 'DE', 'FR'],
    minApiLevel: 29,
    price: '2.99 USD',
  });
  await member.api.saveDraft({
    fields: { name: 'Tide Notes', packageId: 'com.example.tide' },
    lastStep: 2,
    updatedAt: (await server.getNow()).toISOString(),
  });

  const app = await openApp(member);
  const { page, restart } = app;
  await expect(page.getByText('Finish registering Tide Notes')).toBeVisible();
  await captureScreen(page, 'discovery-list');
  await captureOffline(app, 'discovery');

  await page.getByRole('searchbox').fill('household');
  await expect(page.getByText('Trail Log')).toBeHidden();
  await captureScreen(page, 'discovery-search-long-names');

  await page.getByRole('searchbox').fill('weather');
  await expect(page.getByText('No apps match “weather”')).toBeVisible();
  await captureScreen(page, 'discovery-no-results');

  for (const [name, route, text] of [
    ['app-detail-long-names', `/apps/${paidOwner.app.id}`, 'You already test this app.'],
    ['app-detail-own', `/apps/${member.app.id}`, 'This is your own app.'],
    ['app-detail-unavailable', `/apps/${randomUUID()}`, 'This app is no longer available'],
    ['member-unavailable', `/members/${randomUUID()}`, 'Browse'],
    ['member-long-names', `/members/${paidOwner.id}`, 'Tests finished'],
  ] as const) {
    await restart(route);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, name);
  }

  for (const [name, route, text] of [
    ['app-detail', `/apps/${owner.app.id}`, 'Who is testing'],
    ['member', `/members/${owner.id}`, 'Tests finished'],
  ] as const) {
    await restart(route);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, name);
    await captureScreen(page, `${name}-end`, { scrollsToEnd: true });
    await captureOffline(app, name);
  }
});
