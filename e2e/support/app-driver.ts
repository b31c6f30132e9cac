import type { Page } from '@playwright/test';

import type { LaunchOptions } from '@/dev/dev-handle';
import { INSTALLED_FROM_PLAY, type PhoneState } from '@/dev/fakes/phone-state';
import type { InstallStatus } from '@/shared/services/installed-check';

export type AppDriver = Awaited<ReturnType<typeof launchApp>>;

/** Opens the preview in `page` and returns the controls of its simulated phone. */
export async function launchApp(page: Page, route: string, launchOptions: LaunchOptions) {
  await page.addInitScript((options) => {
    globalThis.dozenLaunchOptions = options;
  }, launchOptions);

  async function openRoute(nextRoute: string) {
    await page.goto(nextRoute);
    await page.locator('#root > *').first().waitFor({ state: 'attached' });
  }

  function getPhone(): Promise<PhoneState> {
    return page.evaluate(() => globalThis.dozenDev.phone.getState());
  }

  function setPhone(changes: Partial<PhoneState>): Promise<void> {
    return page.evaluate((state) => globalThis.dozenDev.phone.setState(state), changes);
  }

  async function setInstallStatus(packageId: string, status: InstallStatus) {
    const { packages } = await getPhone();
    await setPhone({ packages: { ...packages, [packageId]: status } });
  }

  /** React Native for Web derives `AppState` from the document's visibility. */
  function setVisibility(visibilityState: DocumentVisibilityState): Promise<void> {
    return page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }

  await openRoute(route);

  return {
    page,
    /** Holds what the fakes recorded, such as `shownNotices` and `openedUrls`. */
    getPhone,
    /** Scripts the fakes, as `{ purchaseOutcome: 'cancelled' }` does. */
    setPhone,

    installApp: (packageId: string, status = INSTALLED_FROM_PLAY) =>
      setInstallStatus(packageId, status),
    removeApp: (packageId: string) => setInstallStatus(packageId, { status: 'missing' }),
    setOffline: (isOffline: boolean) => setPhone({ isOffline }),

    /** Kills the app and starts it at `nextRoute`. Only stored data survives. */
    restart: (nextRoute = '/') => openRoute(nextRoute),

    moveToBackground: () => setVisibility('hidden'),

    async returnToForeground(): Promise<void> {
      await setVisibility('hidden');
      await setVisibility('visible');
    },

    runBackgroundTask: () => page.evaluate(() => globalThis.dozenDev.runBackgroundTask()),

    /** The query cache is saved with a delay. Call this before a restart that depends on it. */
    async waitUntilStored(text: string): Promise<void> {
      await page.waitForFunction(
        (expectedText) => Object.values(localStorage).some((value) => value.includes(expectedText)),
        text,
      );
    },
  };
}
