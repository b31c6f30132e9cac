/**
 * Generated from server/openapi.yaml by `npm run generate`. Do not edit.
 */
import type {
  Assignment,
  ListReplacementOffersParams,
  ListReplacementRequestsParams,
  ReplacementOfferPage,
  ReplacementRequestPage
} from './api.schemas';

import { sendRequest } from '../../http-client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Offers that the member can accept now
 */
export const listReplacementOffers = (
    params?: ListReplacementOffersParams,
 options?: SecondParameter<typeof sendRequest<ReplacementOfferPage>>,) => {
      return sendRequest<ReplacementOfferPage>(
      {url: `/replacement-offers`, method: 'GET',
        params
    },
      options);
    }
  /**
 * A repeat returns the same assignment. 409 `offer_closed`, `consent_required`, `already_testing`, `previously_dropped`, `assignment_limit_reached`, `country_mismatch`, `android_version_mismatch`.
 * @summary Become a replacement tester
 */
export const acceptReplacementOffer = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Assignment>>,) => {
      return sendRequest<Assignment>(
      {url: `/replacement-offers/${id}/accept`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Decline an offer
 */
export const declineReplacementOffer = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/replacement-offers/${id}/decline`, method: 'POST'
    },
      options);
    }
  /**
 * @summary The replacement requests of the member's own app, newest first
 */
export const listReplacementRequests = (
    id: string,
    params?: ListReplacementRequestsParams,
 options?: SecondParameter<typeof sendRequest<ReplacementRequestPage>>,) => {
      return sendRequest<ReplacementRequestPage>(
      {url: `/apps/${id}/replacement-requests`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Stop looking for a replacement
 */
export const cancelReplacementRequest = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/replacement-requests/${id}/cancel`, method: 'POST'
    },
      options);
    }
  export type ListReplacementOffersResult = NonNullable<Awaited<ReturnType<typeof listReplacementOffers>>>
export type AcceptReplacementOfferResult = NonNullable<Awaited<ReturnType<typeof acceptReplacementOffer>>>
export type DeclineReplacementOfferResult = NonNullable<Awaited<ReturnType<typeof declineReplacementOffer>>>
export type ListReplacementRequestsResult = NonNullable<Awaited<ReturnType<typeof listReplacementRequests>>>
export type CancelReplacementRequestResult = NonNullable<Awaited<ReturnType<typeof cancelReplacementRequest>>>
