import type { AppDriver } from './app-driver';
import { captureLoadFailure } from './capture-load-failure';
import { captureOffline } from './capture-offline';
import type { TestServer } from './test-server';

/** `loadedText` is on the screen only once its data has loaded. */
type Scene = readonly [name: string, route: string, loadedText: string];

/** Captures `<name>-offline`, `<name>-loading` and `<name>-error` of each scene. */
export async function captureRequestStates(server: TestServer, app: AppDriver, scenes: Scene[]) {
  for (const [name, route, loadedText] of scenes) {
    await app.restart(route);
    await app.page.getByText(loadedText).last().waitFor();
    await captureOffline(app, name);
  }

  // The app needs the member and the settings before it shows any screen.
  const urlPattern = new RegExp(`^${server.url}/(?!me$|config$)`);
  for (const [name, route] of scenes) await captureLoadFailure(app, { name, route, urlPattern });
}
