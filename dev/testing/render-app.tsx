import { act, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { DesignProvider } from '@/shared/components';
import { RuntimeProvider } from '@/shared/runtime';

import { setAppState } from './app-state';
import { createTestEnvironment, type TestOptions } from './test-environment';

/** Long enough for the query cache's throttled save. */
const SAVE_DELAY_MS = 1_000;

/** Advances the fake timers, and lets the promises and renders that they start finish. */
export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the real routes at `route`, with fake services and the in-memory HTTP fake.
 * With a null `route`, the router reads the launch intent asynchronously, as it does on a phone.
 * A member is signed in unless `options.signedOut` is set. Timers are fake.
 */
export async function renderApp(route: string | null, options?: TestOptions) {
  jest.useFakeTimers();
  const { server, phone, startRuntime } = createTestEnvironment(options);

  async function mountApp(initialUrl: string | null) {
    const runtime = await startRuntime();
    function Providers({ children }: { children: ReactNode }) {
      return (
        <RuntimeProvider runtime={runtime}>
          <DesignProvider>{children}</DesignProvider>
        </RuntimeProvider>
      );
    }
    const view = renderRouter('./app', { initialUrl, wrapper: Providers });
    await advanceTime(0);
    return { runtime, view };
  }

  let mounted = await mountApp(route);
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

  async function pressElement(element: Parameters<typeof user.press>[0]) {
    await user.press(element);
    await advanceTime(0);
  }

  return {
    server,
    phone,
    user,
    getRuntime: () => mounted.runtime,
    getPathname: () => mounted.view.getPathname(),
    getSearchParams: () => mounted.view.getSearchParams(),

    setOffline: (isOffline: boolean) => act(async () => phone.setState({ isOffline })),

    /** Waits for the button, presses it, and flushes the promises that the press starts. */
    async pressButton(name: string | RegExp) {
      await pressElement(await screen.findByRole('button', { name }));
    },

    /** For a dialog's button whose name is also on the screen below. The dialog renders last. */
    async pressDialogButton(name: string | RegExp) {
      await pressElement((await screen.findAllByRole('button', { name })).at(-1)!);
    },

    /** Moves the app to the background and back to the foreground. */
    async returnToForeground() {
      await act(async () => setAppState('background'));
      await act(async () => setAppState('active'));
    },

    /** Kills the app and opens it again at `nextRoute`. */
    async restart(nextRoute = '/') {
      await advanceTime(SAVE_DELAY_MS);
      screen.unmount();
      mounted = await mountApp(nextRoute);
    },
  };
}
