import { screen } from '@testing-library/react-native';

import { advanceTime, buildAssignment, getTimeInHours, renderApp } from '@/dev/testing';
import type { Assignment, FeatureSuggestion, TesterGuidance } from '@/shared/api';

const TICK_LABEL = 'I tried: Search your notes';

function buildSuggestion(overrides?: Partial<FeatureSuggestion>): FeatureSuggestion {
  return { featureId: 'search', title: 'Search your notes', isTicked: false, ...overrides };
}

async function renderGuidance(
  screenName: 'list' | 'detail',
  guidance: TesterGuidance,
  overrides?: Partial<Assignment>,
) {
  const assignment = buildAssignment({ guidance, ...overrides });
  const route = screenName === 'list' ? '/testing' : `/assignments/${assignment.id}`;
  const view = await renderApp(route, { data: { assignments: [assignment] } });

  return { ...view, assignment };
}

function renderCompleted(guidance: TesterGuidance) {
  return renderGuidance('detail', guidance, { state: 'completed', endedAt: getTimeInHours(-1) });
}

test('suggests today’s feature on the Testing card', async () => {
  await renderGuidance('list', { suggestion: buildSuggestion() });

  expect(await screen.findByText('Try today: Search your notes')).toBeOnTheScreen();
});

test('offers the tick on return, without a time limit', async () => {
  const suggestion = buildSuggestion();
  const { user, pressButton, returnToForeground } = await renderGuidance('list', { suggestion });
  await pressButton(/^Open app/);
  await returnToForeground();
  await advanceTime(10_000);

  await user.press(screen.getByRole('checkbox', { name: TICK_LABEL }));
  await advanceTime(0);

  expect(suggestion.isTicked).toBe(true);
});

test('ticks the feature when a note is saved', async () => {
  const suggestion = buildSuggestion();
  const { user, pressButton } = await renderGuidance(
    'detail',
    { suggestion },
    { isTodayCounted: true },
  );
  await pressButton('Add a note');

  await user.paste(screen.getByLabelText('Search your notes'), 'Skips checklists');
  await pressButton('Save');

  expect(
    await screen.findByRole('checkbox', { name: TICK_LABEL, checked: true }),
  ).toBeOnTheScreen();
  expect(suggestion.note).toBe('Skips checklists');
});

describe('a note written offline', () => {
  const TICK_ROUTE = 'PUT /assignments/{id}/feature-ticks/{featureId}';

  async function writeNoteOffline() {
    const view = await renderGuidance(
      'detail',
      { suggestion: buildSuggestion() },
      { isTodayCounted: true },
    );
    await view.pressButton('Add a note');
    await view.setOffline(true);
    await view.user.paste(screen.getByLabelText('Search your notes'), 'Skips checklists');
    await view.pressButton('Save');
    return view;
  }

  test('ticks the feature at once', async () => {
    await writeNoteOffline();

    expect(screen.getByRole('checkbox', { name: TICK_LABEL, checked: true })).toBeOnTheScreen();
  });

  test('arrives after a restart with its original time', async () => {
    const { server, restart, setOffline } = await writeNoteOffline();
    const writtenBy = new Date();
    await advanceTime(60_000);

    await restart();
    await setOffline(false);
    await advanceTime(0);

    const [request] = server.getRequests(TICK_ROUTE);
    expect(request?.body).toEqual({ note: 'Skips checklists' });
    expect(Date.parse(String(request?.query.changedAt))).toBeLessThanOrEqual(writtenBy.getTime());
  });

  test('stays readable among the unsent items when the server refuses it', async () => {
    const { server, setOffline, pressButton } = await writeNoteOffline();
    server.refuse(TICK_ROUTE, 404, 'not_found');
    await setOffline(false);

    await pressButton(/1 item could not be sent/);

    expect(await screen.findByText('Skips checklists')).toBeOnTheScreen();
  });
});

test('does not show the cached tick of an earlier day', async () => {
  const suggestion = buildSuggestion({ isTicked: true, note: 'Fast' });
  const { pressButton, setOffline, returnToForeground } = await renderGuidance(
    'list',
    { suggestion },
    { todayEndsAt: getTimeInHours(-1) },
  );
  await screen.findByText('Try today: Search your notes');
  await setOffline(true);

  await pressButton(/^Open app/);
  await returnToForeground();

  expect(screen.getByRole('checkbox', { name: TICK_LABEL, checked: false })).toBeOnTheScreen();
});

test('asks before an untick removes a note', async () => {
  const suggestion = buildSuggestion({ isTicked: true, note: 'Fast' });
  const { user } = await renderGuidance('detail', { suggestion }, { isTodayCounted: true });

  await user.press(await screen.findByRole('checkbox', { name: TICK_LABEL }));

  expect(await screen.findByText('Your note is removed with it.')).toBeOnTheScreen();
});

test('leads a tester on an old version to Play', async () => {
  const newerRelease = { versionCode: 12, notes: 'Faster search' };
  const { assignment, phone, pressButton } = await renderGuidance('list', { newerRelease });
  await screen.findByText('Version 12 is out: Faster search');

  await pressButton('Update');

  expect(phone.getState().openedUrls).toEqual([assignment.storeUrl]);
});

test('leads to the opt-in page for a recheck', async () => {
  const { assignment, phone, pressButton } = await renderGuidance('list', {
    isOptInRecheckRequested: true,
  });

  await pressButton('Check my opt-in');

  expect(phone.getState().openedUrls).toEqual([assignment.optInUrl]);
});

test('asks a completed tester to stay opted in, and until when', async () => {
  await renderCompleted({ followUp: 'stay_opted_in', stayOptedInUntil: '2099-01-24T12:00:00Z' });

  expect(await screen.findByText(/until Google answers, or 24 January 2099/)).toBeOnTheScreen();
});

test('thanks a completed tester after an approval', async () => {
  await renderCompleted({ followUp: 'approved' });

  expect(await screen.findByText('Google approved it. Thank you!')).toBeOnTheScreen();
});

test('offers a new round on the Testing tab', async () => {
  await renderGuidance(
    'list',
    { followUp: 'new_round_offered' },
    { state: 'completed', endedAt: getTimeInHours(-1) },
  );

  expect(await screen.findByRole('button', { name: 'Join the new round' })).toBeOnTheScreen();
});

test('offers a new round whose test is not on the first page', async () => {
  const offer = buildAssignment({
    state: 'completed',
    guidance: { followUp: 'new_round_offered' },
  });

  await renderApp('/testing', {
    setUp: (server) =>
      server.override('GET /assignments', () => ({
        items: [],
        nextCursor: null,
        roundOffers: [offer],
      })),
  });

  expect(await screen.findByRole('button', { name: 'Join the new round' })).toBeOnTheScreen();
});

test('removes a declined new round from the Testing tab', async () => {
  const { pressButton } = await renderGuidance(
    'list',
    { followUp: 'new_round_offered' },
    { state: 'completed', endedAt: getTimeInHours(-1) },
  );

  await pressButton('No, thanks');

  await screen.findByText('We won’t ask again this round.');
  expect(screen.queryByText('Join the new round?')).toBeNull();
});

test('explains why a new round cannot be joined', async () => {
  const { server, pressButton } = await renderCompleted({ followUp: 'new_round_offered' });
  server.refuse('POST /assignments/{id}/next-round', 409, 'country_mismatch');

  await pressButton('Join the new round');

  expect(await screen.findByText(/isn’t open to your country/)).toBeOnTheScreen();
});
