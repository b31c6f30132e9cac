import { screen } from '@testing-library/react-native';

import {
  buildAssignment,
  buildFlag,
  buildMemberSummary,
  buildModerationAction,
  buildModerationCase,
  renderApp,
  type FakeData,
} from '@/dev/testing';

const DECISION_ROUTE = 'POST /admin/cases/{id}/decision';
const DISMISSAL_ROUTE = 'POST /admin/dismissals';
const tester = buildMemberSummary({ displayName: 'Elif' });

async function renderAdmin(route: string, data: Partial<FakeData>) {
  const app = await renderApp(route, { member: { isModerator: true }, data });
  return {
    ...app,
    async pressControl(role: 'radio' | 'checkbox' | 'tab', name: string | RegExp) {
      await app.user.press(await screen.findByRole(role, { name }));
    },
  };
}

async function renderCase() {
  const item = buildModerationCase();
  return renderAdmin(`/admin/cases/${item.id}`, { moderationCases: [item] });
}

describe('case', () => {
  test('opens from the queue with its evidence and note', async () => {
    const { pressButton } = await renderAdmin('/admin', {
      moderationCases: [buildModerationCase()],
    });

    await pressButton(/Message from Omar/);

    expect(await screen.findByText('He sends this to everyone.')).toBeOnTheScreen();
    expect(screen.getByText('I sell 5-star reviews.')).toBeOnTheScreen();
  });

  test('is decided with a preset reason', async () => {
    const { pressButton, pressControl, server } = await renderCase();

    await pressButton(/Remove content/);
    await pressControl('radio', 'Spam or scam');
    await pressButton('Remove');

    expect(server.getRequestBodies(DECISION_ROUTE)).toEqual([
      { action: 'remove_content', reason: 'Spam or scam' },
    ]);
  });

  test('is not decided without a reason', async () => {
    const { pressButton, server } = await renderCase();

    await pressButton(/Dismiss case/);
    await pressButton('Dismiss');

    expect(await screen.findByText('Pick a reason, or write your own.')).toBeOnTheScreen();
    expect(server.getRequestBodies(DECISION_ROUTE)).toEqual([]);
  });

  test('keeps the typed reason when the decision is refused', async () => {
    const { pressButton, server, user } = await renderCase();
    server.refuse(DECISION_ROUTE, 409, 'case_closed');

    await pressButton(/Dismiss case/);
    await user.paste(screen.getByLabelText('Reason'), 'A joke between friends');
    await pressButton('Dismiss');

    expect(await screen.findByText(/already decided this case/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('A joke between friends');
  });

  test('shows its decision instead of actions once decided', async () => {
    const item = buildModerationCase({ allowedActions: [], decision: buildModerationAction() });

    await renderAdmin(`/admin/cases/${item.id}`, { moderationCases: [item] });

    expect(await screen.findByText('Member suspended')).toBeOnTheScreen();
    expect(screen.queryByText('Dismiss case')).not.toBeOnTheScreen();
  });
});

describe('queue', () => {
  test('says when a filter hides every case', async () => {
    const { pressControl } = await renderAdmin('/admin', {
      moderationCases: [buildModerationCase()],
    });

    await pressControl('checkbox', 'Disputes');

    expect(await screen.findByText(/Nothing matches this filter/)).toBeOnTheScreen();
  });

  test('dismisses only the selected cases', async () => {
    const selected = buildModerationCase({ category: 'harassment' });
    const { pressButton, pressControl, server } = await renderAdmin('/admin', {
      moderationCases: [buildModerationCase(), selected],
    });

    await pressButton('Select several to dismiss');
    await pressControl('checkbox', /Harassment/);
    await pressButton('Dismiss 1');
    await pressControl('radio', 'Already handled');
    await pressButton('Dismiss');

    expect(server.getRequestBodies(DISMISSAL_ROUTE)).toEqual([
      { caseIds: [selected.id], reason: 'Already handled' },
    ]);
  });

  test('clears the selection when the filter changes', async () => {
    const { pressButton, pressControl, user } = await renderAdmin('/admin', {
      moderationCases: [buildModerationCase({ category: 'harassment' })],
    });
    await pressButton('Select several to dismiss');
    await pressControl('checkbox', /Harassment/);

    await user.press(screen.getByText('Disputes'));

    expect(screen.queryByRole('button', { name: 'Dismiss 1' })).toBeNull();
  });

  test('dismisses all flags of one tester', async () => {
    const flags = [buildFlag(), buildFlag()];
    const { pressButton, pressControl, server } = await renderAdmin('/admin', {
      assignments: flags.map((flag) => buildAssignment({ tester, state: 'flagged', flag })),
    });

    await pressControl('tab', 'Flags · 2');
    await pressButton('Dismiss all: Elif');
    await pressControl('radio', 'The owner agreed');
    await pressButton('Dismiss');

    expect(server.getRequestBodies(DISMISSAL_ROUTE)).toEqual([
      { flagIds: flags.map(({ id }) => id), reason: 'The owner agreed' },
    ]);
  });

  test('suspends a flagged tester', async () => {
    const { pressButton, pressControl, pressDialogButton, server } = await renderAdmin('/admin', {
      assignments: [buildAssignment({ tester, state: 'flagged', flag: buildFlag() })],
    });

    await pressControl('tab', 'Flags · 1');
    await pressButton('Suspend: Elif');
    await pressControl('radio', 'Faking test activity');
    await pressDialogButton('Suspend');

    expect(server.getRequestBodies('POST /admin/members/{id}/suspend')).toEqual([
      { reason: 'Faking test activity' },
    ]);
  });

  test('reinstates a dropped test', async () => {
    const dropped = buildAssignment({ tester, state: 'dropped', dropReason: 'inactive' });
    const { pressButton, pressControl, server } = await renderAdmin('/admin', {
      assignments: [dropped],
    });

    await pressControl('tab', 'Dropped');
    await pressButton(/Reinstate test: Elif/);
    await pressControl('radio', 'Dropped by mistake');
    await pressButton('Reinstate');

    expect(server.getRequestBodies(`POST /admin/assignments/${dropped.id}/reinstate`)).toEqual([
      { reason: 'Dropped by mistake' },
    ]);
  });

  test('tells a member without the role why it is unavailable', async () => {
    await renderApp('/admin', {
      setUp: (server) => server.refuse('GET /admin/cases', 403, 'moderator_required'),
    });

    expect(await screen.findByText('Only moderators can do this.')).toBeOnTheScreen();
  });
});

test('lifts a suspension from the list of suspended members', async () => {
  const { pressButton, pressControl, server } = await renderAdmin('/admin/suspended', {
    suspendedMembers: [{ id: tester.id, displayName: 'Elif', reason: 'Faking test activity' }],
  });

  await pressButton(/Elif/);
  await pressButton('Lift suspension');
  await pressControl('radio', 'Appeal accepted');
  await pressButton('Unsuspend');

  expect(server.getRequestBodies(`POST /admin/members/${tester.id}/unsuspend`)).toEqual([
    { reason: 'Appeal accepted' },
  ]);
});

test('the audit log explains a reason that a deletion erased', async () => {
  const member = { id: tester.id, displayName: '' };

  await renderAdmin('/admin/audit-log', {
    moderationActions: [buildModerationAction({ member, reason: undefined })],
  });

  expect(await screen.findByText(/erased with a deleted account/)).toBeOnTheScreen();
});

test('leads from a filter without matches back to all cases', async () => {
  const { pressButton, pressControl } = await renderAdmin('/admin', {
    moderationCases: [buildModerationCase({ kind: 'abuse' })],
  });
  await pressControl('checkbox', 'Disputes');

  await pressButton('Show all');

  expect(await screen.findByText('Message from Omar')).toBeOnTheScreen();
});
