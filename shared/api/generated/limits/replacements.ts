/**
 * Generated from server/openapi.yaml by `npm run generate`. Do not edit.
 */
import * as zod from 'zod';



/**
 * @summary Offers that the member can accept now
 */
export const listReplacementOffersQueryCursorMax = 512;

export const listReplacementOffersQueryLimitDefault = 20;
export const listReplacementOffersQueryLimitMin = 1;
export const listReplacementOffersQueryLimitMax = 100;



export const ListReplacementOffersQueryParams = zod.object({
  "cursor": zod.string().max(listReplacementOffersQueryCursorMax).optional(),
  "limit": zod.int().min(listReplacementOffersQueryLimitMin).max(listReplacementOffersQueryLimitMax).default(listReplacementOffersQueryLimitDefault)
})

/**
 * @summary The replacement requests of the member's own app, newest first
 */
export const listReplacementRequestsQueryCursorMax = 512;

export const listReplacementRequestsQueryLimitDefault = 20;
export const listReplacementRequestsQueryLimitMin = 1;
export const listReplacementRequestsQueryLimitMax = 100;



export const ListReplacementRequestsQueryParams = zod.object({
  "cursor": zod.string().max(listReplacementRequestsQueryCursorMax).optional(),
  "limit": zod.int().min(listReplacementRequestsQueryLimitMin).max(listReplacementRequestsQueryLimitMax).default(listReplacementRequestsQueryLimitDefault)
})

