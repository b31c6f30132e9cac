import type { PhoneState } from '@/dev/fakes/phone-state';

import { expect, test as baseTest, type AppDriver, type TestMember } from './support';

interface Buyer extends AppDriver {
  member: TestMember;
  buyPack(purchaseOutcome: PhoneState['purchaseOutcome']): Promise<void>;
  expectBalance(expectedBalance: number): Promise<void>;
  countUnfinishedPurchases(): Promise<number>;
}

const test = baseTest.extend<{ buyer: Buyer }>({
  buyer: async ({ server, openApp }, use) => {
    const member = await server.signUp('Sam');
    const app = await openApp(member, { route: '/credits' });
    await use({
      ...app,
      member,
      async buyPack(purchaseOutcome) {
        await app.setPhone({ purchaseOutcome });
        await app.page.getByRole('button', { name: /^Buy 30 credits/ }).click();
      },
      async expectBalance(expectedBalance) {
        const name = `${expectedBalance} credits`;
        await expect(app.page.getByRole('heading', { name, exact: true })).toBeVisible();
        expect((await member.api.getMe()).credits).toBe(expectedBalance);
      },
      countUnfinishedPurchases: async () => (await app.getPhone()).unfinishedPurchases.length,
    });
  },
});

test('acceptance 12: cancelling at the store sheet leaves the balance unchanged', async ({
  buyer,
}) => {
  await buyer.buyPack('cancelled');

  await expect(buyer.page.getByText('Purchase cancelled.')).toBeVisible();
  await buyer.expectBalance(0);
});

test('credits and finishes a successful purchase', async ({ buyer }) => {
  await buyer.buyPack('purchased');

  await buyer.expectBalance(30);
  await expect(buyer.page.getByText('Bought a pack')).toBeVisible();
  await expect.poll(buyer.countUnfinishedPurchases).toBe(0);
});

test('leaves the balance unchanged after a failed purchase', async ({ buyer }) => {
  await buyer.buyPack('failed');

  await expect(buyer.page.getByText('The purchase didn’t go through')).toBeVisible();
  await buyer.expectBalance(0);
});

for (const [purchaseOutcome, title] of [
  ['pending', 'Payment pending'],
  ['unreachable', 'Confirming your purchase'],
] as const) {
  test(`credits a purchase that was ${purchaseOutcome} only once the store completes it`, async ({
    server,
    buyer,
  }) => {
    await buyer.buyPack(purchaseOutcome);
    await expect(buyer.page.getByText(title)).toBeVisible();
    await buyer.expectBalance(0);

    await server.completePurchases();

    await buyer.expectBalance(30);
    await expect(buyer.page.getByText(title)).toBeHidden();
    await expect.poll(buyer.countUnfinishedPurchases).toBe(0);
  });
}

test('recovers at start a purchase whose receipt never reached the server', async ({ buyer }) => {
  await buyer.page.route('**/purchases/verify', (route) => route.abort());
  await buyer.buyPack('purchased');
  await expect(buyer.page.getByText('Confirming your purchase')).toBeVisible();
  await buyer.page.goto('about:blank');
  await buyer.page.unrouteAll();
  expect((await buyer.member.api.getMe()).credits).toBe(0);

  await buyer.restart('/credits');

  await buyer.expectBalance(30);
  await expect.poll(buyer.countUnfinishedPurchases).toBe(0);
});
