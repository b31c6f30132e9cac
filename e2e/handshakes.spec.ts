import { expect, findAssignment, signUpOwner, test } from './support';
import { openReplacementRequest, proposeHandshake } from './support/proposals';

test('acceptance 5: an accepted proposal creates two pending_optin assignments', async ({
  server,
  openApp,
}) => {
  const proposer = await signUpOwner(server, 'Mara', 'Trail Log');
  const recipient = await signUpOwner(server, 'Sam', 'Tide Notes');

  const { page: proposerPage } = await openApp(proposer);
  await proposerPage.getByRole('button', { name: /Tide Notes/ }).click();
  await proposerPage.getByRole('button', { name: 'Offer handshake' }).click();
  await proposerPage.getByRole('button', { name: 'Send offer' }).click();
  await expect(proposerPage.getByText('Offer sent.')).toBeVisible();

  const { page } = await openApp(recipient, { route: '/handshakes' });
  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('button', { name: 'Accept and commit' }).click();

  await expect(page.getByText(`/testing/${proposer.app.packageId}`)).toBeVisible();
  await expect(page.getByText(`/testing/${recipient.app.packageId}`)).toBeVisible();
  expect(await findAssignment(proposer, recipient.app)).toMatchObject({ state: 'pending_optin' });
  expect(await findAssignment(recipient, proposer.app)).toMatchObject({ state: 'pending_optin' });
});

test('acceptance 6: a handshake unanswered for 72 h shows as expired', async ({
  server,
  openApp,
}) => {
  const recipient = await signUpOwner(server, 'Sam', 'Tide Notes');
  await proposeHandshake(await signUpOwner(server, 'Mara', 'Trail Log'), recipient);

  await server.advanceClock({ hours: 72 });
  const { page } = await openApp(recipient, { route: '/handshakes' });

  await expect(page.getByText('No offers to answer')).toBeVisible();
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByRole('button', { name: /Trail Log.*Expired/ })).toBeVisible();
});

test('asks for consent to the installed check before accepting', async ({ server, openApp }) => {
  const recipient = await signUpOwner(server, 'Sam', 'Tide Notes');
  await recipient.api.updateMe({ installCheckConsent: false });
  await proposeHandshake(await signUpOwner(server, 'Mara', 'Trail Log'), recipient);
  const { page } = await openApp(recipient, { route: '/handshakes' });

  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('button', { name: /^Allow/ }).click();
  await page.getByRole('button', { name: 'Accept and commit' }).click();

  await expect(page.getByRole('heading', { name: 'It’s a handshake' })).toBeVisible();
});

test('declines an incoming proposal', async ({ server, openApp }) => {
  const recipient = await signUpOwner(server, 'Sam', 'Tide Notes');
  const { id } = await proposeHandshake(await signUpOwner(server, 'Mara', 'Trail Log'), recipient);
  const { page } = await openApp(recipient, { route: '/handshakes' });

  await page.getByRole('button', { name: 'Decline' }).click();
  await page.getByRole('button', { name: 'Decline offer' }).click();

  await expect(page.getByText('No offers to answer')).toBeVisible();
  expect(await recipient.api.getHandshake(id)).toMatchObject({ state: 'declined' });
});

test('cancels an outgoing proposal', async ({ server, openApp }) => {
  const proposer = await signUpOwner(server, 'Sam', 'Tide Notes');
  const { id } = await proposeHandshake(proposer, await signUpOwner(server, 'Mara', 'Trail Log'));
  const { page } = await openApp(proposer, { route: '/handshakes?box=outgoing' });

  await page.getByRole('button', { name: 'Cancel offer' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();

  await expect(page.getByText('No offers waiting')).toBeVisible();
  expect(await proposer.api.getHandshake(id)).toMatchObject({ state: 'cancelled' });
});

test('opens the partner’s proposal when both members offer', async ({ server, openApp }) => {
  const member = await signUpOwner(server, 'Sam', 'Tide Notes');
  const partner = await signUpOwner(server, 'Mara', 'Trail Log');
  const { page } = await openApp(member, { route: `/apps/${partner.app.id}/offer` });
  const { id } = await proposeHandshake(partner, member);

  await page.getByRole('button', { name: 'Send offer' }).click();

  await expect(page).toHaveURL(`/handshakes/${id}`);
  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
});

test('proposes to several suggested partners in one step', async ({ server, openApp }) => {
  const member = await signUpOwner(server, 'Sam', 'Tide Notes');
  await signUpOwner(server, 'Mara', 'Trail Log');
  await signUpOwner(server, 'Idris', 'Pantry Pal');
  const { page } = await openApp(member, { route: '/handshakes' });

  await page.getByRole('button', { name: 'Find partners' }).click();
  await page.getByRole('button', { name: 'Select top 2' }).click();
  await page.getByRole('button', { name: 'Send 2 offers' }).click();

  await expect(page.getByRole('button', { name: 'Cancel offer' })).toHaveCount(2);
});

test('leads to the setup after accepting a replacement offer', async ({ server, openApp }) => {
  const member = await signUpOwner(server, 'Sam', 'Tide Notes');
  const owner = await signUpOwner(server, 'Mara', 'Trail Log');
  await openReplacementRequest(server, owner);
  const { page } = await openApp(member, { route: '/handshakes' });

  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('button', { name: 'Accept and commit' }).click();

  await expect(page).toHaveURL(/\/setup$/);
  const assignment = await findAssignment(member, owner.app);
  await expect(page).toHaveURL(`/assignments/${assignment.id}/setup`);
});
