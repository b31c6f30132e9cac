import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';

import { advanceTime, buildAssignment, renderApp } from '@/dev/testing';

async function openApp(route: string) {
  const assignment = buildAssignment();
  const app = await renderApp(route, { data: { assignments: [assignment] } });
  await screen.findByRole('heading', { name: /^(Profile|Unsent items)$/ });

  async function enqueueSession() {
    await act(() =>
      app.getRuntime().queue.enqueue({
        kind: 'session',
        appName: 'Tide Notes',
        body: {
          id: randomUUID(),
          assignmentId: assignment.id,
          openedAt: new Date().toISOString(),
          timeZone: 'UTC',
          installed: true,
        },
      }),
    );
    await advanceTime(0);
  }

  return { ...app, assignment, enqueueSession };
}

describe('the offline bar', () => {
  test('says only "Offline" while nothing is queued', async () => {
    const { setOffline } = await openApp('/profile');

    await setOffline(true);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test('counts the pending items and opens the queue', async () => {
    const { setOffline, enqueueSession, pressButton } = await openApp('/profile');
    await setOffline(true);
    await enqueueSession();
    await enqueueSession();

    await pressButton('Offline · 2 items will send when you reconnect');

    expect(await screen.findAllByText('Waiting')).toHaveLength(2);
  });

  test('points to a refused item while online', async () => {
    const { server, enqueueSession } = await openApp('/profile');
    server.refuse('POST /sessions', 404, 'not_found');

    await enqueueSession();

    expect(await screen.findByText('1 item could not be sent · Review')).toBeOnTheScreen();
  });
});

describe('the queue screen', () => {
  async function openWithRefusedItem() {
    const app = await openApp('/queue');
    const restoreRoute = app.server.refuse('POST /sessions', 404, 'not_found');
    await app.enqueueSession();
    return { ...app, restoreRoute };
  }

  test('says why an item was refused', async () => {
    await openWithRefusedItem();

    expect(await screen.findByText(/This no longer exists/)).toBeOnTheScreen();
  });

  test('sends a refused item again', async () => {
    const { server, restoreRoute, pressButton } = await openWithRefusedItem();
    restoreRoute();

    await pressButton('Try again');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
    expect(server.getRequests('POST /sessions')).toHaveLength(2);
  });

  test('discards a refused item after confirmation', async () => {
    const { pressButton } = await openWithRefusedItem();

    await pressButton('Discard');
    await pressButton('Discard item');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });

  test('opens a refused report in the form', async () => {
    const { server, assignment, getRuntime, pressButton } = await openApp('/queue');
    server.refuse('POST /bugs', 400, 'invalid_request');
    const body = {
      id: randomUUID(),
      assignmentId: assignment.id,
      type: 'bug',
      title: 'Crash on save',
      steps: 'Tap Save.',
      createdAt: new Date().toISOString(),
    } as const;
    await act(() =>
      getRuntime().queue.enqueue({ kind: 'bugReport', appName: 'Tide Notes', body, images: [] }),
    );

    await pressButton('Edit report');

    expect(await screen.findByDisplayValue('Crash on save')).toBeOnTheScreen();
  });

  test('says when sending now left items pending', async () => {
    const { setOffline, enqueueSession, pressButton } = await openApp('/queue');
    await setOffline(true);
    await enqueueSession();

    await pressButton('Send now');

    expect(await screen.findByText(/Not everything could be sent yet/)).toBeOnTheScreen();
  });
});

test('warns about unsent items before signing out', async () => {
  const { setOffline, enqueueSession, pressButton } = await openApp('/profile');
  await setOffline(true);
  await enqueueSession();

  await pressButton('Sign out');

  expect(screen.getByText(/1 item has not been sent yet/)).toBeOnTheScreen();
});

describe('an unsent installed check', () => {
  async function openWithUnsentCheck(route: string) {
    const app = await openApp(route);
    await app.setOffline(true);
    await app.returnToForeground();
    await advanceTime(0);
    expect(app.getRuntime().queue.store.getState().items).toMatchObject([{ kind: 'installCheck' }]);
    return app;
  }

  test('causes no warning before signing out', async () => {
    const { pressButton } = await openWithUnsentCheck('/profile');

    await pressButton('Sign out');

    expect(screen.getByText(/Your tests go on while you are signed out/)).toBeOnTheScreen();
  });

  test('is not counted in Profile', async () => {
    await openWithUnsentCheck('/profile');

    expect(screen.queryByText('Unsent items')).toBeNull();
  });

  test('is not listed on the queue screen', async () => {
    await openWithUnsentCheck('/queue');

    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  });
});
