/**
 * Generated from server/openapi.yaml by `npm run generate`. Do not edit.
 */
import type {
  ListMessagesParams,
  Message,
  MessagePage,
  MessageReadReceipt,
  MessageSubmission
} from './api.schemas';

import { sendRequest } from '../../http-client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary The thread between an assignment's tester and the app's owner, newest first
 */
export const listMessages = (
    id: string,
    params?: ListMessagesParams,
 options?: SecondParameter<typeof sendRequest<MessagePage>>,) => {
      return sendRequest<MessagePage>(
      {url: `/assignments/${id}/messages`, method: 'GET',
        params
    },
      options);
    }
  /**
 * A replay returns the stored message. 409 `thread_closed` when either member blocked the other, or the recipient deleted their account.
 * @summary Add a message to the thread
 */
export const sendMessage = (
    id: string,
    messageSubmission: MessageSubmission,
 options?: SecondParameter<typeof sendRequest<Message>>,) => {
      return sendRequest<Message>(
      {url: `/assignments/${id}/messages`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: messageSubmission
    },
      options);
    }
  /**
 * @summary Mark the received messages as read, up to the newest one that was shown
 */
export const markMessagesRead = (
    id: string,
    messageReadReceipt: MessageReadReceipt,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/assignments/${id}/messages/read`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: messageReadReceipt
    },
      options);
    }
  export type ListMessagesResult = NonNullable<Awaited<ReturnType<typeof listMessages>>>
export type SendMessageResult = NonNullable<Awaited<ReturnType<typeof sendMessage>>>
export type MarkMessagesReadResult = NonNullable<Awaited<ReturnType<typeof markMessagesRead>>>
