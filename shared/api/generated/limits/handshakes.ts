/**
 * Generated from server/openapi.yaml by `npm run generate`. Do not edit.
 */
import * as zod from 'zod';



/**
 * @summary The member's handshakes, newest first
 */
export const listHandshakesQueryCursorMax = 512;

export const listHandshakesQueryLimitDefault = 20;
export const listHandshakesQueryLimitMin = 1;
export const listHandshakesQueryLimitMax = 100;



export const ListHandshakesQueryParams = zod.object({
  "box": zod.enum(['incoming', 'outgoing', 'past']).optional(),
  "cursor": zod.string().max(listHandshakesQueryCursorMax).optional(),
  "limit": zod.int().min(listHandshakesQueryLimitMin).max(listHandshakesQueryLimitMax).default(listHandshakesQueryLimitDefault)
})

/**
 * 409 `handshake_exists`, `recently_declined`, `own_app`, `app_not_live`, `own_app_not_live`, `app_at_capacity`, `own_app_at_capacity`, `already_testing`, `partner_already_testing`, `previously_dropped`, `partner_previously_dropped`, `proposal_limit_reached`, `assignment_limit_reached`, `partner_assignment_limit_reached`, `consent_required`, `country_mismatch`, `partner_country_mismatch`, `android_version_mismatch`, `partner_android_version_mismatch`. The app of a blocked or suspended member is 404.
 * @summary Offer to test another member's app in return for their test
 */
export const ProposeHandshakeBody = zod.object({
  "fromAppId": zod.uuid(),
  "toAppId": zod.uuid()
})

/**
 * Each proposal succeeds or is refused by itself.
 * @summary Propose to several apps in one step
 */
export const proposeHandshakesBodyToAppIdsMin = 1;
export const proposeHandshakesBodyToAppIdsMax = 20;



export const ProposeHandshakesBody = zod.object({
  "fromAppId": zod.uuid(),
  "toAppIds": zod.array(zod.uuid()).min(proposeHandshakesBodyToAppIdsMin).max(proposeHandshakesBodyToAppIdsMax)
})

