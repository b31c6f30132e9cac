import { DEFAULT_PHONE_STATE } from '@/dev/fakes/phone-state';
import type { MemberUpdate } from '@/shared/api/generated/client';

import { createApiClient, type ApiClient } from './api-client';
import { createDatabase } from './database';
import { findFreePort, startServerProcess } from './server-process';
import type { Templates } from './templates';

export interface TestMember {
  id: string;
  email: string;
  /** One auth session, and so one phone: `api` and `openApp` share it. */
  token: string;
  api: ApiClient;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** A server process with a database and a clock of its own. */
export async function startTestServer(templates: Templates, isSeeded: boolean) {
  const database = await createDatabase(await templates.getDatabase(isSeeded));
  const options = {
    databaseUrl: database.url,
    workingDirectory: templates.workingDirectory,
    port: await findFreePort(),
  };
  let serverProcess = await startServerProcess(options);
  const { url, devApi } = serverProcess;

  /** Signs in a seeded or earlier member, or creates one who has no profile yet. */
  async function signIn(email: string): Promise<TestMember> {
    const { token, member } = await devApi.signIn(email);
    return { id: member.id, email, token, api: createApiClient(url, token) };
  }

  return {
    ...devApi,
    url,
    signIn,
    getLog: () => serverProcess.getLog(),

    /** Creates a member who has set up the profile and consented to the installed check. */
    async signUp(displayName: string, profile?: MemberUpdate): Promise<TestMember> {
      const email = `${displayName.toLowerCase().replace(/[^a-z0-9]+/g, '.')}@example.com`;
      const member = await signIn(email);
      const { timeZone, country, androidApiLevel } = DEFAULT_PHONE_STATE.deviceInfo;
      await member.api.updateMe({
        displayName,
        testerEmail: email,
        timeZone,
        country,
        androidApiLevel,
        termsAccepted: true,
        installCheckConsent: true,
        ...profile,
      });
      return member;
    },

    async readEmailCode(email: string): Promise<string> {
      const code = await devApi.findEmailCode(email);
      if (!code) throw new Error(`No sign-in code was sent to ${email}.`);
      return code;
    },

    /** Kills the process, as a crash would. */
    stop: () => serverProcess.stop(),

    /** Starts a stopped server again, at the same address. */
    async start(): Promise<void> {
      serverProcess = await startServerProcess(options);
    },

    async dispose(): Promise<void> {
      await serverProcess.stop();
      await database.drop();
    },
  };
}
