/**
 * Generated from server/openapi.yaml by `npm run generate`. Do not edit.
 */
import type {
  Handshake,
  HandshakeBatch,
  HandshakeBatchResult,
  HandshakePage,
  HandshakeProposal,
  ListHandshakesParams,
  SuggestedPartners
} from './api.schemas';

import { sendRequest } from '../../http-client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary The member's handshakes, newest first
 */
export const listHandshakes = (
    params?: ListHandshakesParams,
 options?: SecondParameter<typeof sendRequest<HandshakePage>>,) => {
      return sendRequest<HandshakePage>(
      {url: `/handshakes`, method: 'GET',
        params
    },
      options);
    }
  /**
 * 409 `handshake_exists`, `recently_declined`, `own_app`, `app_not_live`, `own_app_not_live`, `app_at_capacity`, `own_app_at_capacity`, `already_testing`, `partner_already_testing`, `previously_dropped`, `partner_previously_dropped`, `proposal_limit_reached`, `assignment_limit_reached`, `partner_assignment_limit_reached`, `consent_required`, `country_mismatch`, `partner_country_mismatch`, `android_version_mismatch`, `partner_android_version_mismatch`. The app of a blocked or suspended member is 404.
 * @summary Offer to test another member's app in return for their test
 */
export const proposeHandshake = (
    handshakeProposal: HandshakeProposal,
 options?: SecondParameter<typeof sendRequest<Handshake>>,) => {
      return sendRequest<Handshake>(
      {url: `/handshakes`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: handshakeProposal
    },
      options);
    }
  /**
 * Each proposal succeeds or is refused by itself.
 * @summary Propose to several apps in one step
 */
export const proposeHandshakes = (
    handshakeBatch: HandshakeBatch,
 options?: SecondParameter<typeof sendRequest<HandshakeBatchResult>>,) => {
      return sendRequest<HandshakeBatchResult>(
      {url: `/handshakes/batch`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: handshakeBatch
    },
      options);
    }
  /**
 * @summary One handshake
 */
export const getHandshake = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Handshake>>,) => {
      return sendRequest<Handshake>(
      {url: `/handshakes/${id}`, method: 'GET'
    },
      options);
    }
  /**
 * Only the recipient. A repeat returns the same result. 409 `handshake_expired`, `handshake_not_proposed`, `partner_consent_required`, and the codes of `POST /handshakes`, where `own_app` is the recipient's app and `partner` is the proposer.
 * @summary Accept, creating both assignments
 */
export const acceptHandshake = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Handshake>>,) => {
      return sendRequest<Handshake>(
      {url: `/handshakes/${id}/accept`, method: 'POST'
    },
      options);
    }
  /**
 * 409 `handshake_expired`, `handshake_not_proposed`.
 * @summary Decline, as the recipient
 */
export const declineHandshake = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Handshake>>,) => {
      return sendRequest<Handshake>(
      {url: `/handshakes/${id}/decline`, method: 'POST'
    },
      options);
    }
  /**
 * 409 `handshake_expired`, `handshake_not_proposed`.
 * @summary Withdraw, as the proposer
 */
export const cancelHandshake = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Handshake>>,) => {
      return sendRequest<Handshake>(
      {url: `/handshakes/${id}/cancel`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Compatible apps that also lack testers, for the member's own app
 */
export const listSuggestedPartners = (
    id: string,
 options?: SecondParameter<typeof sendRequest<SuggestedPartners>>,) => {
      return sendRequest<SuggestedPartners>(
      {url: `/apps/${id}/suggested-partners`, method: 'GET'
    },
      options);
    }
  export type ListHandshakesResult = NonNullable<Awaited<ReturnType<typeof listHandshakes>>>
export type ProposeHandshakeResult = NonNullable<Awaited<ReturnType<typeof proposeHandshake>>>
export type ProposeHandshakesResult = NonNullable<Awaited<ReturnType<typeof proposeHandshakes>>>
export type GetHandshakeResult = NonNullable<Awaited<ReturnType<typeof getHandshake>>>
export type AcceptHandshakeResult = NonNullable<Awaited<ReturnType<typeof acceptHandshake>>>
export type DeclineHandshakeResult = NonNullable<Awaited<ReturnType<typeof declineHandshake>>>
export type CancelHandshakeResult = NonNullable<Awaited<ReturnType<typeof cancelHandshake>>>
export type ListSuggestedPartnersResult = NonNullable<Awaited<ReturnType<typeof listSuggestedPartners>>>
