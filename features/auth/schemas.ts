import { z } from 'zod';

import {
  requestEmailCodeBodyEmailMax,
  updateMeBodyDisplayNameMax,
} from '@/shared/api/generated/limits/account';
import { createRequiredTextSchema } from '@/shared/forms';

export const CODE_LENGTH = 6;

/** Catches typos only. The server decides which addresses are valid. */
const emailSchema = createRequiredTextSchema(requestEmailCodeBodyEmailMax).regex(
  /^[^\s@]+@[^\s@]+\.[^\s@]+$/,
  'invalid_email',
);

export const signInSchema = z.object({ email: emailSchema });

export const profileSchema = z.object({
  displayName: createRequiredTextSchema(updateMeBodyDisplayNameMax),
  testerEmail: emailSchema,
  country: z.string().min(1, 'required'),
});

export type ProfileValues = z.infer<typeof profileSchema>;

export const profileSetupSchema = profileSchema.extend({
  termsAccepted: z.boolean().refine((isAccepted) => isAccepted, 'required'),
});

/** Keeps the digits of typed or pasted text: `012 345` gives `012345`. */
export function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}
