/**
 * Generated from server/openapi.yaml by `npm run generate`. Do not edit.
 */
import type {
  AppOverviewPage,
  ListOwnAppsParams
} from './api.schemas';

import { sendRequest } from '../../http-client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary The member's apps that are not archived, newest first, with all that My App shows
 */
export const listOwnApps = (
    params?: ListOwnAppsParams,
 options?: SecondParameter<typeof sendRequest<AppOverviewPage>>,) => {
      return sendRequest<AppOverviewPage>(
      {url: `/me/apps`, method: 'GET',
        params
    },
      options);
    }
  export type ListOwnAppsResult = NonNullable<Awaited<ReturnType<typeof listOwnApps>>>
