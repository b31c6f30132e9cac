import type { Member } from '@/shared/api';
import { createRuntime, type AuthSession, type Runtime } from '@/shared/runtime';
import type { Services } from '@/shared/services';

import { createFakePhone, createFakeServices, type PhoneState, type PhoneStore } from '../fakes';
import { createHttpFake, type FakeData, type HttpFake } from '../http-fake';
import { FAKE_TOKEN } from '../http-fake/routes/account';

export interface TestOptions {
  /** Fields of the signed-in member. */
  member?: Partial<Member>;
  signedOut?: boolean;
  /** What the fake server holds. */
  data?: Partial<FakeData>;
  phone?: Partial<PhoneState>;
  /** Replaces fakes, as `{ billing: undefined }` does. */
  services?: Partial<Services>;
  /** Runs before the app starts, to script routes. */
  setUp?(server: HttpFake): void;
}

export interface TestEnvironment {
  server: HttpFake;
  phone: PhoneStore;
  /** Starts a new process on the same phone: only what was stored survives. */
  startRuntime(): Promise<Runtime>;
}

export function createTestEnvironment(options: TestOptions = {}): TestEnvironment {
  const server = createHttpFake();
  Object.assign(server.data, options.data);
  Object.assign(server.data.member, options.member);
  options.setUp?.(server);

  const session: AuthSession = { token: FAKE_TOKEN, memberId: server.data.member.id };
  const phone = createFakePhone({
    storedToken: options.signedOut ? null : JSON.stringify(session),
    // Otherwise the permission prompt would cover the screen under test.
    notificationPermission: 'granted',
    ...options.phone,
  });

  async function startRuntime() {
    const runtime = createRuntime({ ...createFakeServices(phone, server), ...options.services });
    await runtime.restored;
    return runtime;
  }

  return { server, phone, startRuntime };
}

/** The app without screens, as the background task runs it. Turns on fake timers. */
export async function startTestRuntime(options?: TestOptions) {
  jest.useFakeTimers();
  const environment = createTestEnvironment(options);
  return { ...environment, runtime: await environment.startRuntime() };
}
