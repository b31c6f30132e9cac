import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAssignment, buildMessage, renderApp } from '@/dev/testing';
import type { Message, MessagePage, MessageSubmission } from '@/shared/api';

const assignment = buildAssignment();
const ROUTE = `/assignments/${assignment.id}/thread`;
const SEND_ROUTE = 'POST /assignments/{id}/messages';

async function openThread(messages: Message[] = []) {
  const app = await renderApp(ROUTE, { data: { assignments: [assignment], messages } });
  await screen.findByLabelText('Message');
  return app;
}

function enterText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

test('shows a sent message as typed', async () => {
  const { pressButton } = await openThread();
  enterText('<b>hi</b> {{count}} $t(x)');

  await pressButton('Send');

  expect(await screen.findByLabelText('You: <b>hi</b> {{count}} $t(x)')).toBeOnTheScreen();
});

test('empties the field after sending', async () => {
  const { pressButton } = await openThread();
  enterText('Hello');

  await pressButton('Send');

  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
});

test('keeps the text after a failure, and resends it with the same id', async () => {
  const { pressButton, server } = await openThread();
  const restoreRoute = server.refuse(SEND_ROUTE, 429, 'rate_limited');
  enterText('Hello');
  await pressButton('Send');
  expect(await screen.findByText(/^Not sent/)).toBeOnTheScreen();
  restoreRoute();

  await pressButton('Send');

  const [first, second] = server.getRequests<MessageSubmission>(SEND_ROUTE);
  expect(second?.body).toEqual(first?.body);
});

test('keeps what is typed while a message is being sent', async () => {
  const { pressButton, server } = await openThread();
  let respond = () => {};
  server.override(SEND_ROUTE, () => new Promise<void>((resolve) => (respond = resolve)));
  enterText('First.');
  await pressButton('Send');
  enterText('First.Second');

  await act(async () => respond());

  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue('Second'));
});

test('restores unsent text after a restart', async () => {
  const { restart } = await openThread();
  enterText('Half a thought');

  await restart(ROUTE);

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('says by how much a message is too long', async () => {
  await openThread();

  enterText('🌊'.repeat(2001));

  expect(screen.getByText('That is 1 character too long for one message.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('marks messages as read up to the newest received one', async () => {
  const newest = buildMessage(assignment, { isUnread: true });

  const { server } = await openThread([newest, buildMessage(assignment, { isUnread: true })]);

  await waitFor(() =>
    expect(server.getRequests('POST /assignments/{id}/messages/read')).toMatchObject([
      { body: { lastMessageId: newest.id } },
    ]),
  );
});

test('replaces the field with an explanation in a closed thread', async () => {
  await renderApp(ROUTE, {
    setUp: (server) =>
      server.override<MessagePage>('GET /assignments/{id}/messages', () => ({
        thread: { app: assignment.app, counterpart: assignment.owner, isClosed: true },
        items: [],
        nextCursor: null,
      })),
  });

  expect(await screen.findByText(/can’t send messages/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
