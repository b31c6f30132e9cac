import { screen } from '@testing-library/react-native';

import { buildReceivedInvite, FAKE_INVITE_TOKEN, renderApp } from '@/dev/testing';

test('opens the invite on the clipboard, starting from sign-in', async () => {
  const { user } = await renderApp('/sign-in', {
    signedOut: true,
    data: { receivedInvites: [buildReceivedInvite()] },
    phone: { clipboardText: `https://dozen.test/invite/${FAKE_INVITE_TOKEN}?utm_source=chat` },
  });
  await user.press(await screen.findByRole('button', { name: 'Join with an invite' }));

  await user.press(await screen.findByRole('button', { name: 'Paste from clipboard' }));

  expect(await screen.findByRole('heading', { name: 'Trail Log' })).toBeOnTheScreen();
});

test.each([
  ['  ', /Paste the link or the code first/],
  ['https://example.com/tide', /That isn’t a Dozen invite/],
])('explains why %j is refused, and keeps it', async (text, expectedMessage) => {
  const { user } = await renderApp('/join');
  await user.paste(await screen.findByLabelText('Invite link or code'), text);

  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite link or code').props.value).toBe(text);
});

test('says that the clipboard is empty', async () => {
  const { user } = await renderApp('/join');

  await user.press(await screen.findByRole('button', { name: 'Paste from clipboard' }));

  expect(await screen.findByText(/Nothing is copied yet/)).toBeOnTheScreen();
});
