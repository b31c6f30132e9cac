/**
 * Generated from server/openapi.yaml by `npm run generate`. Do not edit.
 */
import type {
  CreditCatalog,
  CreditTxPage,
  ListCreditTransactionsParams,
  PurchaseReceipt,
  PurchaseResult
} from './api.schemas';

import { sendRequest } from '../../http-client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary The member's ledger, newest first
 */
export const listCreditTransactions = (
    params?: ListCreditTransactionsParams,
 options?: SecondParameter<typeof sendRequest<CreditTxPage>>,) => {
      return sendRequest<CreditTxPage>(
      {url: `/credits/transactions`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary The packs on sale and the purchases being confirmed
 */
export const getCreditCatalog = (

 options?: SecondParameter<typeof sendRequest<CreditCatalog>>,) => {
      return sendRequest<CreditCatalog>(
      {url: `/credits/packs`, method: 'GET'
    },
      options);
    }
  /**
 * 409 `invalid_receipt`, `purchases_disabled`.
 * @summary Verify a store receipt and credit it once
 */
export const verifyPurchase = (
    purchaseReceipt: PurchaseReceipt,
 options?: SecondParameter<typeof sendRequest<PurchaseResult>>,) => {
      return sendRequest<PurchaseResult>(
      {url: `/purchases/verify`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: purchaseReceipt
    },
      options);
    }
  export type ListCreditTransactionsResult = NonNullable<Awaited<ReturnType<typeof listCreditTransactions>>>
export type GetCreditCatalogResult = NonNullable<Awaited<ReturnType<typeof getCreditCatalog>>>
export type VerifyPurchaseResult = NonNullable<Awaited<ReturnType<typeof verifyPurchase>>>
