/**
 * Generated from server/openapi.yaml by `npm run generate`. Do not edit.
 */
import * as zod from 'zod';



/**
 * The response is the same for known and unknown addresses.
 * @summary Email a sign-in code
 */
export const requestEmailCodeBodyEmailMax = 320;



export const RequestEmailCodeBody = zod.object({
  "email": zod.string().max(requestEmailCodeBodyEmailMax)
})

/**
 * 400 `invalid_code` for a wrong, used or expired code.
 * @summary Exchange an emailed code for a token
 */
export const verifyEmailCodeBodyEmailMax = 320;

export const verifyEmailCodeBodyCodeMax = 32;

export const verifyEmailCodeBodyGoogleIdTokenMax = 8192;



export const VerifyEmailCodeBody = zod.object({
  "email": zod.string().max(verifyEmailCodeBodyEmailMax),
  "code": zod.string().max(verifyEmailCodeBodyCodeMax).describe('Six digits. Spaces are ignored.'),
  "googleIdToken": zod.string().max(verifyEmailCodeBodyGoogleIdTokenMax).optional().describe('Links this Google account to the member when the code is right.')
})

/**
 * 409 `email_confirmation_required` with `email` when Google is not authoritative for the address. The client then requests an email code and sends it to `/auth/email/verify` together with `googleIdToken`.
 * @summary Exchange a Google ID token for a token
 */
export const signInWithGoogleBodyIdTokenMin = 1;
export const signInWithGoogleBodyIdTokenMax = 8192;



export const SignInWithGoogleBody = zod.object({
  "idToken": zod.string().min(signInWithGoogleBodyIdTokenMin).max(signInWithGoogleBodyIdTokenMax)
})

/**
 * @summary Change the given profile fields
 */
export const updateMeBodyDisplayNameMax = 40;

export const updateMeBodyTesterEmailMax = 320;

export const updateMeBodyTimeZoneMax = 64;

export const updateMeBodyCountryRegExp = new RegExp('^[A-Z]{2}$');
export const updateMeBodyAndroidApiLevelMin = 1;
export const updateMeBodyAndroidApiLevelMax = 100;



export const UpdateMeBody = zod.object({
  "displayName": zod.string().max(updateMeBodyDisplayNameMax).optional().describe('Not empty.'),
  "testerEmail": zod.string().max(updateMeBodyTesterEmailMax).optional(),
  "timeZone": zod.string().max(updateMeBodyTimeZoneMax).optional().describe('An IANA name.'),
  "country": zod.string().regex(updateMeBodyCountryRegExp).optional().describe('ISO 3166-1 alpha-2.'),
  "androidApiLevel": zod.int().min(updateMeBodyAndroidApiLevelMin).max(updateMeBodyAndroidApiLevelMax).optional(),
  "termsAccepted": zod.boolean().optional(),
  "installCheckConsent": zod.boolean().optional(),
  "groupJoined": zod.boolean().optional(),
  "replacementOffersEnabled": zod.boolean().optional()
})

