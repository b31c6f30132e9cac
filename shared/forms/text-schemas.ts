import { z } from 'zod';

/** Mirrors the server: line ends become LF, and surrounding white space is removed. */
function normalizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').trim();
}

/** The length that the server checks: code points, after normalizing. */
export function countCodePoints(text: string): number {
  return Array.from(normalizeText(text)).length;
}

/** Unlike `slice`, never splits a surrogate pair. */
export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Text of at most `maxLength` code points. Messages are the server's field error codes. */
export function createOptionalTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => !text.includes('\u0000'), 'invalid_character')
    .refine((text) => countCodePoints(text) <= maxLength, 'too_long');
}

export function createRequiredTextSchema(maxLength: number) {
  return createOptionalTextSchema(maxLength).min(1, 'required');
}
