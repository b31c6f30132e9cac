import axios from 'axios';

import type { SignInResult } from '@/shared/api/generated/client';

export interface TestLogin {
  email: string;
  displayName: string;
  isModerator: boolean;
}

export interface SentEmail {
  to: string;
  subject: string;
  text: string;
}

export type DevApi = ReturnType<typeof createDevApi>;

/** The routes that only the server's dev entry has. They work while the fake phone is offline. */
export function createDevApi(apiUrl: string) {
  const client = axios.create({ baseURL: `${apiUrl}/dev`, proxy: false });

  return {
    /** The code in the latest email, to anyone unless `to` is given. */
    async findEmailCode(to?: string): Promise<string | undefined> {
      const { data } = await client.get<{ items: SentEmail[] }>('/emails', { params: { to } });
      return data.items[0]?.text.match(/\b\d{6}\b/)?.[0];
    },

    async listTestLogins(): Promise<TestLogin[]> {
      return (await client.get<{ items: TestLogin[] }>('/members')).data.items;
    },

    /** Starts a new auth session, and creates the member if the address is new. */
    async signIn(email: string): Promise<SignInResult> {
      return (await client.post<SignInResult>('/sign-in', { email })).data;
    },

    /** The fake store completes the pending and unreachable purchases that the server was sent. */
    async completePurchases(): Promise<void> {
      await client.post('/purchases/complete');
    },

    async grantModerator(email: string): Promise<void> {
      await client.post('/moderators', { email });
    },

    async getNow(): Promise<Date> {
      return new Date((await client.get<{ now: string }>('/clock')).data.now);
    },

    /** With `keepTesting`, the seeded members go on logging their daily Sessions. */
    async advanceClock({ days = 0, hours = 0, seconds = 0, keepTesting = false }): Promise<void> {
      const totalSeconds = (days * 24 + hours) * 3600 + seconds;
      await client.post('/clock/advance', { seconds: totalSeconds, keepTesting });
    },
  };
}
