import { render, screen, userEvent } from '@testing-library/react-native';
import Bug from 'lucide-react-native/icons/bug';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import {
  AppIcon,
  BottomSheet,
  Button,
  confirm,
  CopyField,
  DailyProgressBar,
  DesignProvider,
  EmptyState,
  MemberLine,
  PagedList,
  TesterProgressRing,
  Text,
  TextField,
  useOpenUrl,
} from '.';

import { advanceTime, buildMemberSummary, startTestRuntime, type TestOptions } from '@/dev/testing';
import { RuntimeProvider } from '@/shared/runtime';
import { themes } from '@/shared/theme';

const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

async function renderComponent(element: ReactElement, options?: TestOptions) {
  const { runtime, phone } = await startTestRuntime(options);
  render(
    <RuntimeProvider runtime={runtime}>
      <DesignProvider>{element}</DesignProvider>
    </RuntimeProvider>,
  );
  await advanceTime(0);
  return { phone };
}

function pressButton(name: string) {
  return user.press(screen.getByRole('button', { name }));
}

describe('Button', () => {
  test('ignores a press while loading', async () => {
    const onPress = jest.fn();
    await renderComponent(<Button label="Send" loading onPress={onPress} />);

    await pressButton('Send');

    expect(onPress).not.toHaveBeenCalled();
  });

  test('is disabled by a reason, and shows it', async () => {
    await renderComponent(<Button label="Offer" disabledReason="Your app" onPress={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Offer' })).toBeDisabled();
    expect(screen.getByText('Your app')).toBeOnTheScreen();
  });
});

test('TextField counts code points', async () => {
  await renderComponent(<TextField label="Name" value="Marée 🌊" characterLimit={50} />);

  expect(screen.getByText('7/50')).toBeOnTheScreen();
});

test.each([
  [9, themes.light.colors.primary, 9],
  [15, themes.light.colors.success, 12],
])('TesterProgressRing with %d testers fills in %s', async (testerCount, color, expectedCount) => {
  await renderComponent(<TesterProgressRing testerCount={testerCount} />);

  const segments = screen.UNSAFE_getAllByType(Path);

  expect(segments.filter(({ props }) => props.stroke === color)).toHaveLength(expectedCount);
});

test('DailyProgressBar summarises its cells for screen readers', async () => {
  await renderComponent(<DailyProgressBar days={['counted', 'missed', 'counted', 'today']} />);

  expect(screen.getByLabelText('2 days counted, 1 missed')).toBeOnTheScreen();
});

test('AppIcon keeps an emoji initial whole', async () => {
  await renderComponent(<AppIcon app={{ name: '🌊 Tide', packageId: 'com.example.tide' }} />);

  expect(screen.getByText('🌊', { includeHiddenElements: true })).toBeOnTheScreen();
});

test.each([
  [{ rank: 2, completedTestCount: 17, endedTestCount: 18 }, 'Rank #2 · Finished 17 of 18 tests'],
  [{ rank: 9, completedTestCount: 0, endedTestCount: 0 }, 'Rank #9 · New member'],
  [{ displayName: '' }, 'Deleted member'],
])('MemberLine describes %j', async (fields, expectedText) => {
  await renderComponent(<MemberLine member={buildMemberSummary(fields)} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('CopyField copies the whole value, not the shortened one', async () => {
  const { phone } = await renderComponent(
    <CopyField label="Copy link" value="https://dozen.test/invite/abc" displayValue="…/abc" />,
  );

  await pressButton('Copy link');

  expect(phone.getState().clipboardText).toBe('https://dozen.test/invite/abc');
});

test('a snackbar shows once while a sheet is open', async () => {
  await renderComponent(
    <BottomSheet visible title="Invite" onClose={jest.fn()}>
      <CopyField label="Copy link" value="abc" />
    </BottomSheet>,
  );

  await pressButton('Copy link');

  expect(await screen.findAllByText('Copied')).toHaveLength(1);
});

test('useOpenUrl offers to copy a link that no app opens', async () => {
  function SupportButton() {
    const openUrl = useOpenUrl();
    return <Button label="Email" onPress={() => openUrl('mailto:support@dozen.test')} />;
  }
  const { phone } = await renderComponent(<SupportButton />, {
    services: { openUrl: () => Promise.reject(new Error('No activity handles the intent.')) },
  });

  await pressButton('Email');
  await pressButton('Copy link');

  expect(phone.getState().clipboardText).toBe('mailto:support@dozen.test');
});

test.each([
  ['Archive app', true],
  ['Cancel', false],
])('confirm resolves after "%s" to %s', async (label, expectedAnswer) => {
  const onAnswer = jest.fn();
  const options = { title: 'Archive?', message: 'Tests end.', confirmLabel: 'Archive app' };
  await renderComponent(<Button label="Ask" onPress={() => confirm(options).then(onAnswer)} />);

  await pressButton('Ask');
  await pressButton(label);

  expect(onAnswer).toHaveBeenCalledWith(expectedAnswer);
});

describe('PagedList', () => {
  const pendingQuery = {
    data: undefined as unknown,
    items: [] as { id: string }[],
    error: null as unknown,
    isError: false,
    isPaused: false,
    isFetching: false,
    hasNextPage: false,
    isFetchNextPageError: false,
    refetch: async () => {},
    loadMore() {},
  };
  const loaded = { data: {}, items: [{ id: 'First row' }] };
  const failed = { isError: true, error: new Error('Request failed.') };

  function renderList(state: Partial<typeof pendingQuery>) {
    return renderComponent(
      <PagedList
        query={{ ...pendingQuery, ...state }}
        renderItem={({ id }) => <Text>{id}</Text>}
        empty={<EmptyState icon={Bug} title="No reports" />}
      />,
    );
  }

  test('shows a skeleton before the first page', async () => {
    await renderList({});

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('shows the empty state after an empty page', async () => {
    await renderList({ data: {} });

    expect(screen.getByText('No reports')).toBeOnTheScreen();
  });

  test('retries a failed first page', async () => {
    const refetch = jest.fn(async () => {});
    await renderList({ ...failed, refetch });

    await pressButton('Try again');

    expect(refetch).toHaveBeenCalledTimes(1);
  });

  test('keeps cached rows after a failed refetch', async () => {
    await renderList({ ...loaded, ...failed });

    expect(await screen.findByText('First row')).toBeOnTheScreen();
  });

  test('offers a retry for a failed next page', async () => {
    await renderList({ ...loaded, ...failed, hasNextPage: true, isFetchNextPageError: true });

    expect(screen.getByText('We couldn’t load more.')).toBeOnTheScreen();
  });
});

test('a field error is a live region on Android, so that TalkBack announces it', async () => {
  await renderComponent(<TextField label="Name" value="" error="Enter a name." />);

  expect(screen.getByText('Enter a name.')).toHaveProp('accessibilityLiveRegion', 'polite');
});
