/**
 * Generated from server/openapi.yaml by `npm run generate`. Do not edit.
 */
import type {
  EmailCodeRequest,
  EmailCodeVerification,
  GoogleSignInRequest,
  Member,
  MemberDeletion,
  MemberUpdate,
  ServerConfig,
  SignInResult
} from './api.schemas';

import { sendRequest } from '../../http-client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary The tester group and the optional features of this server
 */
export const getConfig = (

 options?: SecondParameter<typeof sendRequest<ServerConfig>>,) => {
      return sendRequest<ServerConfig>(
      {url: `/config`, method: 'GET'
    },
      options);
    }
  /**
 * The response is the same for known and unknown addresses.
 * @summary Email a sign-in code
 */
export const requestEmailCode = (
    emailCodeRequest: EmailCodeRequest,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/auth/email/request`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: emailCodeRequest
    },
      options);
    }
  /**
 * 400 `invalid_code` for a wrong, used or expired code.
 * @summary Exchange an emailed code for a token
 */
export const verifyEmailCode = (
    emailCodeVerification: EmailCodeVerification,
 options?: SecondParameter<typeof sendRequest<SignInResult>>,) => {
      return sendRequest<SignInResult>(
      {url: `/auth/email/verify`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: emailCodeVerification
    },
      options);
    }
  /**
 * 409 `email_confirmation_required` with `email` when Google is not authoritative for the address. The client then requests an email code and sends it to `/auth/email/verify` together with `googleIdToken`.
 * @summary Exchange a Google ID token for a token
 */
export const signInWithGoogle = (
    googleSignInRequest: GoogleSignInRequest,
 options?: SecondParameter<typeof sendRequest<SignInResult>>,) => {
      return sendRequest<SignInResult>(
      {url: `/auth/google`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: googleSignInRequest
    },
      options);
    }
  /**
 * @summary Revoke this auth session
 */
export const signOut = (

 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/auth/sign-out`, method: 'POST'
    },
      options);
    }
  /**
 * @summary The signed-in member
 */
export const getMe = (

 options?: SecondParameter<typeof sendRequest<Member>>,) => {
      return sendRequest<Member>(
      {url: `/me`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Change the given profile fields
 */
export const updateMe = (
    memberUpdate: MemberUpdate,
 options?: SecondParameter<typeof sendRequest<Member>>,) => {
      return sendRequest<Member>(
      {url: `/me`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: memberUpdate
    },
      options);
    }
  /**
 * Revokes every auth session. It cannot be undone.
 * @summary Delete the member's account
 */
export const deleteMe = (

 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/me`, method: 'DELETE'
    },
      options);
    }
  /**
 * A phone that no longer has a valid token asks this before it removes the member's drafts and queue. An unknown id is not deleted.
 * @summary Whether a member's account was deleted
 */
export const getMemberDeletion = (
    id: string,
 options?: SecondParameter<typeof sendRequest<MemberDeletion>>,) => {
      return sendRequest<MemberDeletion>(
      {url: `/members/${id}/deletion`, method: 'GET'
    },
      options);
    }
  export type GetConfigResult = NonNullable<Awaited<ReturnType<typeof getConfig>>>
export type RequestEmailCodeResult = NonNullable<Awaited<ReturnType<typeof requestEmailCode>>>
export type VerifyEmailCodeResult = NonNullable<Awaited<ReturnType<typeof verifyEmailCode>>>
export type SignInWithGoogleResult = NonNullable<Awaited<ReturnType<typeof signInWithGoogle>>>
export type SignOutResult = NonNullable<Awaited<ReturnType<typeof signOut>>>
export type GetMeResult = NonNullable<Awaited<ReturnType<typeof getMe>>>
export type UpdateMeResult = NonNullable<Awaited<ReturnType<typeof updateMe>>>
export type DeleteMeResult = NonNullable<Awaited<ReturnType<typeof deleteMe>>>
export type GetMemberDeletionResult = NonNullable<Awaited<ReturnType<typeof getMemberDeletion>>>
