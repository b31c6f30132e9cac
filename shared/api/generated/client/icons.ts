/**
 * Generated from server/openapi.yaml by `npm run generate`. Do not edit.
 */
import { sendRequest } from '../../http-client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary An app's icon, by the random key in its `iconUrl`
 */
export const getIcon = (
    key: string,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/icons/${key}`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  export type GetIconResult = NonNullable<Awaited<ReturnType<typeof getIcon>>>
