import { screen, waitFor } from '@testing-library/react-native';

import {
  advanceTime,
  buildAppOverview,
  getTimeInHours,
  MEMBER_ID,
  renderApp,
  type HttpFake,
  type TestOptions,
} from '@/dev/testing';
import type { CreditCatalog, PurchaseResult, PurchaseState } from '@/shared/api';

const SETTLE_MS = 1_000;
const VERIFY_ROUTE = 'POST /purchases/verify';
const PACK = { id: 'credits_30', credits: 30 };
const CATALOG: CreditCatalog = { packs: [PACK], accountId: 'a', confirmingCount: 0, boostCost: 10 };
const UNFINISHED_PURCHASE = { status: 'purchased', packId: PACK.id, receipt: 'receipt' } as const;

function answerVerification(server: HttpFake, state: PurchaseState) {
  server.override<PurchaseResult>(VERIFY_ROUTE, ({ data }) => {
    if (state !== 'credited') return { state, balance: data.member.credits };
    data.member.credits = PACK.credits;
    return { state, balance: PACK.credits, credits: PACK.credits };
  });
}

function renderCredits(options?: TestOptions) {
  return renderApp('/credits', {
    setUp: (server) => answerVerification(server, 'credited'),
    ...options,
    data: { creditCatalog: CATALOG, ...options?.data },
  });
}

async function buyPack(options?: TestOptions) {
  const app = await renderCredits(options);
  await app.user.press(await screen.findByRole('button', { name: 'Buy 30 credits for $1.99' }));
  return app;
}

test('says how many credits a boost still needs', async () => {
  await renderCredits({ member: { credits: 7 } });

  expect(await screen.findByText('3 more for a boost')).toBeOnTheScreen();
});

test('shows the rates of the catalog', async () => {
  const creditCatalog = { ...CATALOG, sessionCredits: 2, completionCredits: 7 };
  await renderCredits({ data: { creditCatalog } });

  expect(await screen.findByText('+2')).toBeOnTheScreen();
  expect(screen.getByText('+7')).toBeOnTheScreen();
});

test('boosts an own app after a confirmation', async () => {
  const data = { overviews: [buildAppOverview()] };
  const { user } = await renderCredits({ member: { credits: 10 }, data });

  await user.press(await screen.findByRole('button', { name: 'Boost Fern Budget' }));
  await user.press(await screen.findByRole('button', { name: 'Spend 10 credits' }));

  expect(await screen.findByText('Fern Budget is boosted.')).toBeOnTheScreen();
});

test('offers no boost that the balance cannot pay for', async () => {
  await renderCredits({ member: { credits: 9 }, data: { overviews: [buildAppOverview()] } });
  await screen.findByText('1 more for a boost');
  await advanceTime(SETTLE_MS);

  expect(screen.queryByRole('button', { name: /^Boost/ })).toBeNull();
});

test('describes a ledger entry with its app and signed amount', async () => {
  const entry = { id: 'entry', memberId: MEMBER_ID, createdAt: getTimeInHours(-2.5) };
  await renderCredits({
    data: {
      creditTransactions: [{ ...entry, reason: 'drop_penalty', delta: -6, appName: 'Trail Log' }],
    },
  });

  expect(await screen.findByText('Test ended early')).toBeOnTheScreen();
  expect(screen.getByText('Trail Log · 2 h ago')).toBeOnTheScreen();
  expect(screen.getByText('−6')).toBeOnTheScreen();
});

describe('packs', () => {
  test('are not available without Billing', async () => {
    await renderCredits({ services: { billing: undefined } });

    expect(await screen.findByText('Packs are not available')).toBeOnTheScreen();
  });

  test('are not available when the server has purchases off', async () => {
    await renderCredits({ data: { creditCatalog: { ...CATALOG, packs: [] } } });

    expect(await screen.findByText('Packs are not available')).toBeOnTheScreen();
  });

  test('load on a retry after the store was unreachable', async () => {
    const { user, phone } = await renderCredits({ phone: { isStoreUnreachable: true } });
    await screen.findByText('We couldn’t load the packs.');

    phone.setState({ isStoreUnreachable: false });
    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByRole('button', { name: /Buy 30/ })).toBeOnTheScreen();
  });

  test('cannot be bought offline', async () => {
    const { setOffline } = await renderCredits();
    await screen.findByRole('button', { name: /Buy 30/ });

    await setOffline(true);

    expect(screen.getByRole('button', { name: /Buy 30/ })).toBeDisabled();
  });
});

describe('a purchase', () => {
  test('that is credited raises the balance and is finished', async () => {
    const { phone } = await buyPack();

    expect(await screen.findByRole('heading', { name: '30 credits' })).toBeOnTheScreen();
    expect(phone.getState().unfinishedPurchases).toEqual([]);
  });

  test.each([
    ['cancelled', /Purchase cancelled/],
    ['failed', /didn’t go through/],
  ] as const)('that is %s sends nothing to the server', async (purchaseOutcome, message) => {
    const { server } = await buyPack({ phone: { purchaseOutcome } });

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(server.getRequests(VERIFY_ROUTE)).toEqual([]);
  });

  test.each([
    ['pending', 'Payment pending'],
    ['confirming', 'Confirming your purchase'],
  ] as const)('that is %s stays unfinished', async (state, title) => {
    const { phone } = await buyPack({ setUp: (server) => answerVerification(server, state) });

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(phone.getState().unfinishedPurchases).toHaveLength(1);
  });

  test('with an invalid receipt is explained and stays unfinished', async () => {
    const { phone } = await buyPack({
      setUp: (server) => server.refuse(VERIFY_ROUTE, 409, 'invalid_receipt'),
    });

    expect(await screen.findByText('We couldn’t confirm this purchase')).toBeOnTheScreen();
    expect(phone.getState().unfinishedPurchases).toHaveLength(1);
  });

  test('that could not reach the server is credited once it can', async () => {
    const { server } = await buyPack({
      setUp: (server) => server.refuse(VERIFY_ROUTE, 503, 'unavailable'),
    });
    await screen.findByText('Confirming your purchase');

    answerVerification(server, 'credited');
    await advanceTime(5 * SETTLE_MS);

    expect(await screen.findByRole('heading', { name: '30 credits' })).toBeOnTheScreen();
    expect(screen.queryByText('Confirming your purchase')).toBeNull();
  });
});

describe('an unfinished purchase', () => {
  test('is recovered at start', async () => {
    const { phone } = await renderCredits({
      phone: { unfinishedPurchases: [UNFINISHED_PURCHASE] },
    });

    expect(await screen.findByText('30 credits added.')).toBeOnTheScreen();
    expect(phone.getState().unfinishedPurchases).toEqual([]);
  });

  test('is recovered on the return to the foreground', async () => {
    const { phone, returnToForeground } = await renderCredits();
    await advanceTime(SETTLE_MS);

    phone.setState({ unfinishedPurchases: [UNFINISHED_PURCHASE] });
    await returnToForeground();

    await waitFor(() => expect(phone.getState().unfinishedPurchases).toEqual([]));
  });
});

test('retries a history that failed to load', async () => {
  const { server, pressButton } = await renderCredits({
    setUp: (fake) => fake.refuse('GET /credits/transactions', 429, 'rate_limited'),
  });
  await screen.findByText('We couldn’t load this');
  server.override('GET /credits/transactions', () => ({ items: [], nextCursor: null }));

  await pressButton('Try again');

  expect(await screen.findByText('No credits yet')).toBeOnTheScreen();
});
