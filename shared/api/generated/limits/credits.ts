/**
 * Generated from server/openapi.yaml by `npm run generate`. Do not edit.
 */
import * as zod from 'zod';



/**
 * @summary The member's ledger, newest first
 */
export const listCreditTransactionsQueryCursorMax = 512;

export const listCreditTransactionsQueryLimitDefault = 20;
export const listCreditTransactionsQueryLimitMin = 1;
export const listCreditTransactionsQueryLimitMax = 100;



export const ListCreditTransactionsQueryParams = zod.object({
  "cursor": zod.string().max(listCreditTransactionsQueryCursorMax).optional(),
  "limit": zod.int().min(listCreditTransactionsQueryLimitMin).max(listCreditTransactionsQueryLimitMax).default(listCreditTransactionsQueryLimitDefault)
})

/**
 * 409 `invalid_receipt`, `purchases_disabled`.
 * @summary Verify a store receipt and credit it once
 */
export const verifyPurchaseBodyReceiptMin = 1;
export const verifyPurchaseBodyReceiptMax = 4096;



export const VerifyPurchaseBody = zod.object({
  "receipt": zod.string().min(verifyPurchaseBodyReceiptMin).max(verifyPurchaseBodyReceiptMax)
})

