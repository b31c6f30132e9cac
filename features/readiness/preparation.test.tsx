import { screen } from '@testing-library/react-native';

import {
  buildApplication,
  buildAppOverview,
  buildOwnApp,
  getTimeInHours,
  renderApp,
  type FakeData,
} from '@/dev/testing';
import type { ApplicationDraft, Feature } from '@/shared/api';

const SEARCH: Feature = { id: 'search', title: 'Search your notes', testerCount: 2 };
const ENGAGEMENT_QUESTION = 'How did testers engage with your app?';
const ENGAGEMENT_TEXT = '7 of 12 testers opened the app on most days.';

async function renderScreen(screenName: string, data?: Partial<FakeData>) {
  const app = buildOwnApp();
  const view = await renderApp(`/my-apps/${app.id}/${screenName}`, {
    data: { overviews: [buildAppOverview({ app })], ...data },
  });

  async function saveText(label: string | RegExp, text: string) {
    await view.user.paste(await screen.findByLabelText(label), text);
    await view.pressButton('Save');
  }
  return { ...view, app, saveText };
}

describe('the test plan', () => {
  test('adds the first feature', async () => {
    const { pressButton, saveText } = await renderScreen('test-plan');
    await pressButton('Add a feature');

    await saveText('What should testers try?', 'Export a note');

    expect(await screen.findByText('Export a note')).toBeOnTheScreen();
    expect(screen.getByText('Nobody has tried this')).toBeOnTheScreen();
  });

  test('keeps the text of a feature that could not be saved', async () => {
    const { setOffline, pressButton, saveText } = await renderScreen('test-plan');
    await pressButton('Add a feature');
    await setOffline(true);

    await saveText('What should testers try?', 'Export a note');

    expect(await screen.findByText(/We can’t reach Dozen/)).toBeOnTheScreen();
    expect(screen.getByLabelText('What should testers try?')).toHaveDisplayValue('Export a note');
  });

  test('asks before closing a sheet with unsaved text', async () => {
    const { user, pressButton } = await renderScreen('test-plan');
    await pressButton('Add a feature');
    await user.paste(screen.getByLabelText('What should testers try?'), 'Export');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('removes a feature after a confirmation', async () => {
    const { pressButton } = await renderScreen('test-plan', { features: [SEARCH] });

    await pressButton('Actions for Search your notes');
    await pressButton('Remove feature');
    await screen.findByText('Remove this feature?');
    await pressButton('Remove feature');

    expect(await screen.findByText('Give testers something to try')).toBeOnTheScreen();
  });

  test('says why a full plan takes no more features', async () => {
    const features = Array.from({ length: 20 }, (_, index) => ({ ...SEARCH, id: `${index}` }));

    await renderScreen('test-plan', { features });

    expect(await screen.findByText(/holds 20 features/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add a feature' })).toBeDisabled();
  });

  test('lists the testers’ notes', async () => {
    const note = {
      id: 'n',
      featureTitle: SEARCH.title,
      testerName: 'Jonas',
      text: 'Skips checklists',
    };

    await renderScreen('test-plan', {
      features: [SEARCH],
      featureNotes: [{ ...note, createdAt: getTimeInHours(0) }],
    });

    expect(await screen.findByText('Skips checklists')).toBeOnTheScreen();
  });
});

describe('releases', () => {
  test('adds notes to a version', async () => {
    const release = { versionCode: 12, isUpdate: true, testerCount: 3, fixCount: 1 };
    const { pressButton, saveText } = await renderScreen('releases', {
      releases: [{ ...release, firstSeenAt: getTimeInHours(-1) }],
    });
    await pressButton('Add notes for version 12');

    await saveText('What changed?', 'Faster search');

    expect(await screen.findByText('Faster search')).toBeOnTheScreen();
  });

  test('explains when a version appears', async () => {
    await renderScreen('releases');

    expect(await screen.findByText('No versions seen yet')).toBeOnTheScreen();
  });
});

describe('application drafts', () => {
  function renderDrafts(...drafts: ApplicationDraft[]) {
    return renderScreen('application', { applications: [buildApplication({ drafts })] });
  }

  test('copies a draft without its gap', async () => {
    const { phone, pressButton } = await renderDrafts({
      question: 'engagement',
      text: ENGAGEMENT_TEXT,
      gaps: ['no_features_tried'],
    });
    await screen.findByText('No feature has been ticked as tried.');

    await pressButton(`Copy: ${ENGAGEMENT_QUESTION}`);

    expect(phone.getState().clipboardText).toBe(ENGAGEMENT_TEXT);
  });

  test('replaces a gap with the owner’s answer', async () => {
    const { pressButton, saveText } = await renderDrafts({
      question: 'audience',
      gaps: ['owner_knowledge'],
    });
    await pressButton(/^Write your answer/);

    await saveText('Who is your app for?', 'Sailors');

    expect(await screen.findByText('Your answer · 7/300')).toBeOnTheScreen();
    expect(screen.queryByText(/Only you know this/)).toBeNull();
  });

  test('does not store an unchanged draft as an answer', async () => {
    const draft: ApplicationDraft = { question: 'engagement', text: ENGAGEMENT_TEXT, gaps: [] };
    const { pressButton } = await renderDrafts(draft);
    await pressButton(`Edit: ${ENGAGEMENT_QUESTION}`);

    await pressButton('Save');

    await screen.findByText('Answer saved');
    expect(screen.getByText(/^Draft ·/)).toBeOnTheScreen();
  });

  test('shares the summary', async () => {
    const { phone, pressButton } = await renderDrafts();

    await pressButton('Share test summary');

    expect(phone.getState().sharedMessages).toEqual([buildApplication().summary]);
  });

  test('shows an earlier round without editing', async () => {
    const drafts: ApplicationDraft[] = [
      { question: 'engagement', text: ENGAGEMENT_TEXT, gaps: [] },
    ];
    const { user } = await renderScreen('application', {
      applications: [
        buildApplication({ currentRound: 2, isSnapshot: true, drafts }),
        buildApplication({ round: 2, currentRound: 2 }),
      ],
    });

    await user.press(await screen.findByText('Round 1'));

    expect(await screen.findByText(ENGAGEMENT_TEXT)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Edit/ })).toBeNull();
  });
});

describe('requirements', () => {
  test('saves the Android version and the price', async () => {
    const { app, user, pressButton, saveText } = await renderScreen('requirements');
    await pressButton(/^Minimum Android version/);
    await user.press(await screen.findByRole('radio', { name: 'Android 10 (API 29)' }));

    await saveText(/^Price/, ' 2.99 USD ');

    await screen.findByText('Requirements saved');
    expect(app.settings?.requirements).toMatchObject({ minApiLevel: 29, price: '2.99 USD' });
  });

  test('refuses a long price at its field', async () => {
    const { saveText } = await renderScreen('requirements');

    await saveText(/^Price/, '9'.repeat(21));

    expect(await screen.findByRole('alert')).toHaveTextContent(/20 characters or fewer/);
  });
});
