import { writeFile } from 'node:fs/promises';

import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

import type { PhoneState } from '@/dev/fakes/phone-state';

import { launchApp, type AppDriver } from './app-driver';
import { startPreviewServer } from './preview-server';
import { createTemplates, type Templates } from './templates';
import { startTestServer, type TestMember, type TestServer } from './test-server';

const SERVER_SETUP_TIMEOUT_MS = 180_000;

interface OpenAppOptions {
  route?: string;
  phone?: Partial<PhoneState>;
}

interface TestFixtures {
  /** `test.use({ isSeeded: true })` starts from the dev entry's seed data, not an empty exchange. */
  isSeeded: boolean;
  server: TestServer;
  /** Opens the app on a new phone, signed in as `member`, or signed out with null. */
  openApp(member: TestMember | null, options?: OpenAppOptions): Promise<AppDriver>;
}

interface WorkerFixtures {
  templates: Templates;
  previewUrl: string;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  isSeeded: [false, { option: true }],

  templates: [
    async ({}, use) => {
      const templates = await createTemplates();
      await use(templates);
      await templates.dispose();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({}, use) => {
      const previewServer = await startPreviewServer();
      await use(previewServer.url);
      previewServer.stop();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ templates, isSeeded }, use, testInfo) => {
      const server = await startTestServer(templates, isSeeded);
      await use(server);
      if (testInfo.status !== testInfo.expectedStatus) {
        await writeFile(testInfo.outputPath('server.log'), server.getLog());
      }
      await server.dispose();
    },
    { timeout: SERVER_SETUP_TIMEOUT_MS },
  ],

  openApp: async ({ browser, previewUrl, server }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];

    await use(async (member, { route = '/', phone } = {}) => {
      const context = await browser.newContext({ baseURL: previewUrl });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
      const storedToken = member && JSON.stringify({ token: member.token, memberId: member.id });
      return launchApp(page, route, {
        apiUrl: server.url,
        phone: { storedToken, isDevPanelHidden: true, notificationPermission: 'granted', ...phone },
      });
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});
