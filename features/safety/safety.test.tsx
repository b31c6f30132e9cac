import { screen } from '@testing-library/react-native';

import {
  buildApp,
  buildAssignment,
  buildBugReport,
  buildMember,
  buildMemberSummary,
  buildMessage,
  buildOwnApp,
  getTimeInHours,
  renderApp,
} from '@/dev/testing';

const ABUSE_REPORT_ROUTE = 'POST /abuse-reports';

async function renderAppDetail() {
  const app = buildApp({ owner: buildMemberSummary({ displayName: 'Omar' }) });
  const view = await renderApp(`/apps/${app.id}`, { data: { apps: [app] } });
  await view.pressButton('More actions');
  return { ...view, app };
}

describe('reporting', () => {
  test('sends the category and the note about an app', async () => {
    const { app, pressButton, user, server } = await renderAppDetail();

    await pressButton('Report app');
    await user.press(await screen.findByRole('radio', { name: /Harmful app/ }));
    await user.paste(screen.getByLabelText(/Details/), ' It asks for my password. ');
    await pressButton('Send to moderators');

    expect(server.getRequests(ABUSE_REPORT_ROUTE)[0]?.body).toEqual({
      subjectType: 'app',
      subjectId: app.id,
      category: 'malware',
      note: 'It asks for my password.',
    });
  });

  test('asks for a category before sending', async () => {
    const { pressButton, server } = await renderAppDetail();

    await pressButton('Report app');
    await pressButton('Send to moderators');

    expect(await screen.findByText('Choose what’s wrong.')).toBeOnTheScreen();
    expect(server.getRequests(ABUSE_REPORT_ROUTE)).toEqual([]);
  });

  test('is offered on a received message only', async () => {
    const assignment = buildAssignment();
    const received = buildMessage(assignment, { isOwn: false });
    const { pressButton, getSearchParams } = await renderApp(
      `/assignments/${assignment.id}/thread`,
      {
        data: {
          assignments: [assignment],
          messages: [buildMessage(assignment, { isOwn: true }), received],
        },
      },
    );

    await pressButton('Report message');

    expect(getSearchParams()).toMatchObject({ subjectType: 'message', subjectId: received.id });
  });

  test('is not offered on the member’s own app', async () => {
    const app = buildOwnApp({ name: 'Tide Notes' });

    await renderApp(`/apps/${app.id}`, { data: { apps: [app] } });

    await screen.findByText('Tide Notes');
    expect(screen.queryByRole('button', { name: 'More actions' })).not.toBeOnTheScreen();
  });
});

describe('blocking', () => {
  test('blocks an app’s owner after a confirmation', async () => {
    const { app, pressButton, server } = await renderAppDetail();

    await pressButton('Block Omar');
    expect(server.getRequests('PUT /blocks/{id}')).toEqual([]);
    await pressButton('Block');

    expect(await screen.findByText('Omar is blocked.')).toBeOnTheScreen();
    expect(server.getRequests(`PUT /blocks/${app.owner.id}`)).toHaveLength(1);
  });

  test('unblocking removes the member from the list', async () => {
    const blockedMembers = [{ id: 'omar', displayName: 'Omar', blockedAt: getTimeInHours(-1) }];
    const { pressButton } = await renderApp('/settings/blocked', { data: { blockedMembers } });

    await pressButton('Unblock Omar');

    expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
  });
});

describe('a bug report’s menu', () => {
  const testersAssignment = buildAssignment({
    owner: buildMemberSummary({ id: buildMember().id }),
    tester: buildMemberSummary({ displayName: 'Ravi' }),
  });

  async function openReportMenu(...[assignment, fields]: Parameters<typeof buildBugReport>) {
    const report = buildBugReport(assignment, fields);
    const view = await renderApp(`/reports/${report.id}`, {
      data: { assignments: [assignment], reports: [report] },
    });
    await view.pressButton('More actions');
    return view;
  }

  test('lets the owner dispute it with a note', async () => {
    const { pressButton, user, server } = await openReportMenu(testersAssignment);

    await pressButton(/Dispute this report/);
    await user.paste(await screen.findByLabelText('Why is it invalid?'), 'It is empty.');
    await pressButton('Send to moderators');

    expect(server.getRequests('POST /bugs/{id}/dispute')[0]?.body).toEqual({
      note: 'It is empty.',
    });
  });

  test('offers no second dispute', async () => {
    await openReportMenu(testersAssignment, { disputeState: 'rejected' });

    await screen.findByRole('button', { name: 'Report as abuse' });
    expect(screen.queryByText('Dispute this report')).not.toBeOnTheScreen();
  });

  test('lets the tester ask for a start failure to be confirmed', async () => {
    const { pressButton, user, server } = await openReportMenu(buildAssignment(), {
      type: 'session_failed',
    });

    await pressButton(/Ask a moderator to confirm/);
    await user.paste(await screen.findByLabelText('What have you tried?'), 'Reinstalled twice.');
    await pressButton('Send to moderators');

    expect(server.getRequests('POST /bugs/{id}/start-failure-review')).toHaveLength(1);
  });
});

test('shows progress on the menu while a block is sent', async () => {
  const { pressButton, server } = await renderAppDetail();
  server.override('PUT /blocks/{id}', () => new Promise(() => {}));

  await pressButton('Block Omar');
  await pressButton('Block');

  expect(await screen.findByRole('button', { name: 'More actions', busy: true })).toBeDisabled();
});
