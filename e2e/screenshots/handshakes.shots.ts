import { captureOffline, captureScreen, expect, signUpOwner, test } from '../support';
import { LONGEST_APP_NAME, LONGEST_MEMBER_NAME } from '../support/long-names';
import { openReplacementRequest, proposeHandshake } from '../support/proposals';

test('the Handshakes tab and a handshake', async ({ server, openApp }) => {
  const member = await signUpOwner(server, 'Sam', 'Tide Notes');
  const expired = await proposeHandshake(member, await signUpOwner(server, 'Wen', 'Chord Drill'));
  await server.advanceClock({ hours: 10 });
  const incoming = await proposeHandshake(await signUpOwner(server, 'Tom', 'Split Bill'), member);
  await server.advanceClock({ hours: 63 });
  const partner = await signUpOwner(server, 'Mara', 'Trail Log');
  await partner.api.replaceAppRequirements(partner.app.id, { countries: [], price: '2.99 USD' });
  await proposeHandshake(partner, member);
  const longNamedOwner = await signUpOwner(server, LONGEST_MEMBER_NAME, LONGEST_APP_NAME);
  const outgoing = await proposeHandshake(member, longNamedOwner);

  const app = await openApp(member, { route: '/handshakes' });
  const { page, restart } = app;
  await expect(page.getByText('Incoming · 2')).toBeVisible();
  await captureScreen(page, 'handshakes-incoming');
  await captureOffline(app, 'handshakes');

  await page.getByRole('button', { name: 'Decline' }).first().click();
  await captureScreen(page, 'handshakes-decline');
  await page.getByRole('button', { name: 'Keep it open' }).click();

  await page.getByRole('button', { name: 'Accept' }).first().click();
  await expect(page.getByText('What you commit to')).toBeVisible();
  await captureScreen(page, 'handshakes-commitment');

  await page.getByRole('button', { name: 'Accept and commit' }).click();
  await expect(page.getByText('It’s a handshake')).toBeVisible();
  await captureScreen(page, 'handshake-accepted');
  await captureScreen(page, 'handshake-accepted-end', { scrollsToEnd: true });
  await captureOffline(app, 'handshake');

  for (const [name, route, text] of [
    ['handshakes-outgoing-long-names', '/handshakes?box=outgoing', 'Cancel offer'],
    ['handshakes-past', '/handshakes?box=past', 'Expired'],
    ['handshake-outgoing-long-names', `/handshakes/${outgoing.id}`, 'Offer sent.'],
    ['handshake-incoming', `/handshakes/${incoming.id}`, 'Nothing starts until you accept.'],
    ['handshake-expired', `/handshakes/${expired.id}`, 'Offer a new handshake'],
  ] as const) {
    await restart(route);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, name);
  }
});

test('no handshakes, then a replacement offer', async ({ server, openApp }) => {
  const member = await signUpOwner(server, 'Sam', 'Tide Notes');
  const { page, restart } = await openApp(member, { route: '/handshakes' });
  await expect(page.getByText('Find partners')).toBeVisible();
  await captureScreen(page, 'handshakes-empty');

  for (const [box, title] of [
    ['Outgoing', 'No offers waiting'],
    ['Past', 'No past handshakes'],
  ] as const) {
    await page.getByRole('tab', { name: box }).click();
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(page, `handshakes-${box.toLowerCase()}-empty`);
  }

  await page.getByRole('button', { name: 'Find partners' }).click();
  await expect(page.getByText('No partners to suggest yet')).toBeVisible();
  await captureScreen(page, 'partners-empty');

  await openReplacementRequest(server, await signUpOwner(server, 'Mara', 'Trail Log'));
  await restart('/handshakes');
  await expect(page.getByText('Replacement tester needed')).toBeVisible();
  await captureScreen(page, 'handshakes-replacement-offer');
});

test('offering a handshake', async ({ server, openApp }) => {
  const partner = await signUpOwner(server, 'Mara', 'Trail Log');
  const member = await server.signUp('Sam');
  const route = `/apps/${partner.app.id}/offer`;
  const app = await openApp(member, { route });
  const { page, restart } = app;
  await expect(page.getByText('Register your app first')).toBeVisible();
  await captureScreen(page, 'offer-without-app');

  await restart('/partners');
  await expect(page.getByText('Register your app first')).toBeVisible();
  await captureScreen(page, 'partners-without-app');

  for (const [index, name] of [LONGEST_APP_NAME, 'Tide Notes'].entries()) {
    await member.api.createApp({ name, packageId: `com.example.a${index}`, groupConfirmed: true });
  }
  await restart(route);
  await expect(page.getByRole('radio')).toHaveCount(2);
  await captureScreen(page, 'offer');
  await captureScreen(page, 'offer-end', { scrollsToEnd: true });
  await captureOffline(app, 'offer');
});

test('suggested partners', async ({ server, openApp }) => {
  const member = await signUpOwner(server, 'Sam', 'Tide Notes');
  const leavingOwner = await signUpOwner(server, 'Mara', 'Trail Log');
  await signUpOwner(server, 'Idris', 'Pantry Pal');
  await signUpOwner(server, LONGEST_MEMBER_NAME, LONGEST_APP_NAME);
  await signUpOwner(server, 'Wen', 'Chord Drill');
  const app = await openApp(member, { route: `/my-apps/${member.app.id}/partners` });
  const { page } = app;
  await page.getByRole('checkbox', { name: 'Trail Log' }).click();
  await page.getByRole('checkbox', { name: 'Pantry Pal' }).click();
  await captureScreen(page, 'partners');

  await leavingOwner.api.archiveApp(leavingOwner.app.id);
  await page.getByRole('button', { name: 'Send 2 offers' }).click();
  await expect(page.getByText('1 offer wasn’t sent')).toBeVisible();
  await captureScreen(page, 'partners-refused');

  await page.getByRole('button', { name: 'Done' }).click();
  await captureOffline(app, 'partners');
});
