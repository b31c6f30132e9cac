/**
 * Generated from server/openapi.yaml by `npm run generate`. Do not edit.
 */
import * as zod from 'zod';



/**
 * @summary The member's apps that are not archived, newest first, with all that My App shows
 */
export const listOwnAppsQueryCursorMax = 512;

export const listOwnAppsQueryLimitDefault = 20;
export const listOwnAppsQueryLimitMin = 1;
export const listOwnAppsQueryLimitMax = 100;



export const ListOwnAppsQueryParams = zod.object({
  "cursor": zod.string().max(listOwnAppsQueryCursorMax).optional(),
  "limit": zod.int().min(listOwnAppsQueryLimitMin).max(listOwnAppsQueryLimitMax).default(listOwnAppsQueryLimitDefault)
})

