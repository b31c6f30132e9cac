import { z } from 'zod';

const environmentSchema = z.object({
  EXPO_PUBLIC_API_URL: z.url({ protocol: /^https?$/ }),
  EXPO_PUBLIC_GOOGLE_CLIENT_ID: z.string().trim().optional(),
});

export interface Config {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  /** The Android OAuth client. Without it, the app does not offer Google sign-in. */
  googleClientId: string | undefined;
}

/** Throws an error that names each missing or invalid variable. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  return {
    apiUrl: result.data.EXPO_PUBLIC_API_URL.replace(/\/+$/, ''),
    googleClientId: result.data.EXPO_PUBLIC_GOOGLE_CLIENT_ID || undefined,
  };
}
