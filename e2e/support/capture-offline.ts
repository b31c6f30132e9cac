import type { AppDriver } from './app-driver';
import { captureScreen } from './capture-screen';

/** Captures the current screen and its cached data as `<name>-offline`, then reconnects. */
export async function captureOffline({ page, setOffline }: AppDriver, name: string) {
  const offlineBar = page.getByText(/^Offline/).last();
  await page.waitForFunction(() => !globalThis.dozenDev.hasPendingRequests());
  await setOffline(true);
  await offlineBar.waitFor();
  await captureScreen(page, `${name}-offline`);

  await setOffline(false);
  await offlineBar.waitFor({ state: 'hidden' });
}
