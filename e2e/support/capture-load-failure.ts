import type { AppDriver } from './app-driver';
import { captureScreen } from './capture-screen';

interface LoadFailureScene {
  name: string;
  route: string;
  /** Matches the request that first stays unanswered and then fails. */
  urlPattern: string | RegExp;
}

/**
 * Captures `<name>-loading` and `<name>-error` of a screen that has no cached data.
 * One `app` can capture several scenes in turn. Each later restart of it discards its stored data.
 */
export async function captureLoadFailure(app: AppDriver, scene: LoadFailureScene) {
  const { page } = app;
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(scene.urlPattern, (request) => failure.then(() => request.abort()));
  await page.addInitScript(() => localStorage.clear());

  const pendingRequest = page.waitForRequest(scene.urlPattern);
  await app.restart(scene.route);
  const apiPattern = `${new URL((await pendingRequest).url()).origin}/**`;
  await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
  await captureScreen(page, `${scene.name}-loading`, { isLoading: true });

  // Any answered request would remove the offline bar between two of the screenshots.
  await page.route(apiPattern, (request) => request.abort());
  failRequests();
  await page.getByText('We couldn’t load this').last().waitFor();
  await captureScreen(page, `${scene.name}-error`);
  await page.unroute(apiPattern);
  await page.unroute(scene.urlPattern);
}
