/**
 * Generated from server/openapi.yaml by `npm run generate`. Do not edit.
 */
import type {
  Assignment,
  Invite,
  InviteEligibility,
  InvitePreview
} from './api.schemas';

import { sendRequest } from '../../http-client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * 409 `app_not_live`.
 * @summary The valid invite of the member's own app, created if there is none
 */
export const createInvite = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Invite>>,) => {
      return sendRequest<Invite>(
      {url: `/apps/${id}/invites`, method: 'POST'
    },
      options);
    }
  /**
 * Testers who already joined stay. Succeeds also when there is no invite.
 * @summary Revoke the invite of the member's own app
 */
export const revokeInvite = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/apps/${id}/invites`, method: 'DELETE'
    },
      options);
    }
  /**
 * 404 when the token is expired, revoked or unknown, or the app is no longer live.
 * @summary The app that an invite leads to
 */
export const getInvite = (
    token: string,
 options?: SecondParameter<typeof sendRequest<InvitePreview>>,) => {
      return sendRequest<InvitePreview>(
      {url: `/invites/${token}`, method: 'GET'
    },
      options);
    }
  /**
 * 404 as for the invite, and when the member or the owner blocked the other.
 * @summary What accepting the invite would mean for the member
 */
export const getInviteEligibility = (
    token: string,
 options?: SecondParameter<typeof sendRequest<InviteEligibility>>,) => {
      return sendRequest<InviteEligibility>(
      {url: `/invites/${token}/eligibility`, method: 'GET'
    },
      options);
    }
  /**
 * A member who already tests the app gets that assignment. 409 `own_app`, `previously_dropped`, `external_tester_limit_reached`, `assignment_limit_reached`, `profile_incomplete`, `consent_required`.
 * @summary Join the app as an external tester
 */
export const acceptInvite = (
    token: string,
 options?: SecondParameter<typeof sendRequest<Assignment>>,) => {
      return sendRequest<Assignment>(
      {url: `/invites/${token}/accept`, method: 'POST'
    },
      options);
    }
  export type CreateInviteResult = NonNullable<Awaited<ReturnType<typeof createInvite>>>
export type RevokeInviteResult = NonNullable<Awaited<ReturnType<typeof revokeInvite>>>
export type GetInviteResult = NonNullable<Awaited<ReturnType<typeof getInvite>>>
export type GetInviteEligibilityResult = NonNullable<Awaited<ReturnType<typeof getInviteEligibility>>>
export type AcceptInviteResult = NonNullable<Awaited<ReturnType<typeof acceptInvite>>>
