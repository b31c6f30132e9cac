import type { PhoneState } from '@/dev/fakes/phone-state';

import { captureScreen, logSession, signUpOwner, startTesting, test } from '../support';
import { LONGEST_APP_NAME } from '../support/long-names';

test('credits and purchases', async ({ server, openApp }) => {
  const member = await signUpOwner(server, 'Sam', 'Tide Notes');
  const { page, setPhone, setOffline, restart } = await openApp(member, { route: '/credits' });

  async function buyPack(purchaseOutcome: PhoneState['purchaseOutcome'], expectedText: string) {
    await setPhone({ purchaseOutcome });
    await page.getByRole('button', { name: /^Buy 30 credits/ }).click();
    await page.getByText(expectedText).waitFor();
  }

  await page.getByText('No credits yet').waitFor();
  await captureScreen(page, 'credits-empty');

  await buyPack('failed', 'didn’t go through');
  await captureScreen(page, 'credits-failed');

  await buyPack('pending', 'Payment pending');
  await buyPack('unreachable', 'Confirming your purchase');
  await captureScreen(page, 'credits-unsettled');

  await server.completePurchases();
  const kept = await startTesting(server, member, await signUpOwner(server, 'Mara', 'Trail Log'));
  const owner = await signUpOwner(server, 'Idris', LONGEST_APP_NAME);
  const left = await startTesting(server, member, owner);
  await server.advanceClock({ days: 1 });
  await member.api.leaveAssignment(left.id);
  await logSession(server, member, kept.id);
  await page.getByText('Payment pending').waitFor({ state: 'hidden' });
  await restart('/credits');
  await page.getByText('Test ended early').waitFor();
  await captureScreen(page, 'credits');

  await page.getByRole('button', { name: /^Boost/ }).click();
  await captureScreen(page, 'credits-boost');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await captureScreen(page, 'credits-history', { scrollsToEnd: true });

  await setOffline(true);
  await captureScreen(page, 'credits-offline');
});

test('packs that cannot be listed', async ({ server, openApp }) => {
  const member = await server.signUp('Sam');
  const { page, restart } = await openApp(member, {
    route: '/credits',
    phone: { isStoreUnreachable: true },
  });
  await page.getByText('We couldn’t load the packs.').waitFor();
  await captureScreen(page, 'credits-store-unreachable');

  await page.route('**/credits/packs', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), packs: [] } });
  });
  await restart('/credits');
  await page.getByText('Packs are not available').waitFor();
  await captureScreen(page, 'credits-packs-unavailable');
});
