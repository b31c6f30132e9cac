import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@/dev/testing';

describe('device sync', () => {
  test('sends nothing while the phone matches the member', async () => {
    const { server } = await renderApp('/profile');

    await screen.findByText('Sam Rivera');

    expect(server.getRequests('PATCH /me')).toEqual([]);
  });

  test('reports a time zone that changed while the app was in the background', async () => {
    const { server, phone, returnToForeground } = await renderApp('/profile');
    await screen.findByText('Sam Rivera');
    phone.setState(({ deviceInfo }) => ({
      deviceInfo: { ...deviceInfo, timeZone: 'Pacific/Kiritimati' },
    }));

    await returnToForeground();
    await advanceTime(0);

    expect(server.data.member.timeZone).toBe('Pacific/Kiritimati');
  });

  test('reports a newer Android version at start', async () => {
    const { server } = await renderApp('/profile', { member: { androidApiLevel: 30 } });

    await screen.findByText('Sam Rivera');
    await advanceTime(0);

    expect(server.data.member.androidApiLevel).toBe(34);
  });
});
