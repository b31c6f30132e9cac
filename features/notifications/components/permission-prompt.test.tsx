import { screen, waitFor } from '@testing-library/react-native';

import type { PhoneState } from '@/dev/fakes';
import {
  advanceTime,
  buildAppOverview,
  buildAssignment,
  renderApp,
  type FakeData,
} from '@/dev/testing';

const SETTLE_MS = 1_000;
const ALLOW_BUTTON = { name: 'Turn on notifications' };

async function renderUnaskedApp(
  route: string,
  data: Partial<FakeData> = { assignments: [buildAssignment()] },
  phone?: Partial<PhoneState>,
) {
  const app = await renderApp(route, {
    data,
    phone: { notificationPermission: 'undetermined', ...phone },
  });
  await advanceTime(SETTLE_MS);
  return app;
}

test('does not ask a member with nothing to be notified of', async () => {
  await renderUnaskedApp('/', {});

  expect(screen.queryByRole('button', ALLOW_BUTTON)).toBeNull();
});

test('explains before Android asks, once the member has a test', async () => {
  const { phone } = await renderUnaskedApp('/testing');

  expect(await screen.findByText('Never miss a day')).toBeOnTheScreen();
  expect(phone.getState().notificationPermission).toBe('undetermined');
});

test('asks once the member has an app that can get proposals', async () => {
  await renderUnaskedApp('/handshakes', { overviews: [buildAppOverview()] });

  expect(await screen.findByText('Don’t miss an offer')).toBeOnTheScreen();
});

test('asks after the first step of a draft, and not during typing', async () => {
  const { user } = await renderUnaskedApp('/register', {});
  await user.paste(screen.getByLabelText('App name'), 'Tide Notes');
  await user.paste(screen.getByLabelText('Package id'), 'com.example.tide');
  expect(screen.queryByText('Want a reminder?')).toBeNull();

  await user.press(screen.getByRole('button', { name: 'Next' }));

  expect(await screen.findByText('Want a reminder?')).toBeOnTheScreen();
});

test('registers the phone when the member allows', async () => {
  const { user, server } = await renderUnaskedApp('/testing');

  await user.press(await screen.findByRole('button', ALLOW_BUTTON));

  await waitFor(() => expect(server.getRequests('POST /devices')).toHaveLength(1));
});

test('points to the inbox when the member denies', async () => {
  const { user, server } = await renderUnaskedApp('/testing', undefined, {
    permissionAnswer: 'denied',
  });

  await user.press(await screen.findByRole('button', ALLOW_BUTTON));

  expect(await screen.findByText(/You’ll find everything in your inbox/)).toBeOnTheScreen();
  expect(server.getRequests('POST /devices')).toEqual([]);
});

test('does not ask again after "Not now"', async () => {
  const { user, restart } = await renderUnaskedApp('/testing');
  await user.press(await screen.findByRole('button', { name: 'Not now' }));

  await restart('/testing');
  await advanceTime(SETTLE_MS);

  expect(screen.queryByRole('button', ALLOW_BUTTON)).toBeNull();
});
