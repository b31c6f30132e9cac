import { expect, test } from './support';
import { createReportedTest } from './support/moderation';

test('deleting in the app empties the phone and asks for a replacement', async ({
  server,
  openApp,
}) => {
  const { owner, tester } = await createReportedTest(server);
  const { page } = await openApp(tester, { route: '/profile' });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain(tester.id);
  const { items } = await owner.api.listReplacementRequests(owner.app.id);
  expect(items).toMatchObject([{ state: 'open' }]);
});

test('deleting on the web page signs the phone out and empties it', async ({
  server,
  openApp,
  page,
}) => {
  const member = await server.signUp('Sam');
  const phone = await openApp(member);
  await phone.page.getByText('No apps need testers yet').waitFor();
  await phone.page.evaluate((id) => localStorage.setItem(`member:${id}:draft`, '{}'), member.id);

  await page.goto(`${server.url}/delete-account`);
  await page.getByLabel('The email you sign in with').fill(member.email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByRole('heading', { name: 'Enter your code' }).waitFor();
  await page.getByLabel('Code').fill(await server.readEmailCode(member.email));
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await expect(phone.page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  await expect
    .poll(() => phone.page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain(member.id);
});
