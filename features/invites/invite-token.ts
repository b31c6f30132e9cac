import { z } from 'zod';

const LINK_PATTERN = /\/invite\/([a-z0-9]+)/i;
/** The server's tokens are base32, with at least 128 bits. */
const TOKEN_PATTERN = /^[a-z2-7]{26,}$/i;

/** Finds the token in a link, in a message that holds a link, or on its own. */
export function parseInviteToken(text: string): string | undefined {
  const token = LINK_PATTERN.exec(text)?.[1] ?? TOKEN_PATTERN.exec(text.replace(/\s/g, ''))?.[0];
  return token?.toUpperCase();
}

/** Turns the pasted text into its token. */
export const joinSchema = z.object({
  invite: z
    .string()
    .trim()
    .min(1, 'required')
    .transform(parseInviteToken)
    .pipe(z.string('invalid')),
});
