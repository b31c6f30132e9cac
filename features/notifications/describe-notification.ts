import type { Notification } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { createFormatters } from '@/shared/i18n/formatters';
import type { NoticePayload } from '@/shared/services';

import { buildHref } from './destinations';
import { NOTIFICATION_TYPES } from './notification-types';

interface ViewerContext {
  now: Date;
  /** Such a member is told nothing about credits. */
  isExternalOnly: boolean;
}

/** A newer server can send a type that this version of the app has no text for. */
export function hasKnownType({ type }: Notification): boolean {
  return type in NOTIFICATION_TYPES;
}

/** Names the last minute before `deadlineAt`: "15 January, 00:00" reads as one day more than it is. */
function formatDeadline(deadlineAt: string, now: Date): string {
  return createFormatters(i18n.t, now).formatDateTime(new Date(Date.parse(deadlineAt) - 1));
}

/**
 * The text and route of a notification, for the inbox and for Android's shade. A deadline is
 * written as a date, because the text stays in both long after "21 h left" would be true.
 */
export function describeNotification(
  notification: Notification,
  { now, isExternalOnly }: ViewerContext,
): NoticePayload {
  const t = i18n.getFixedT(null, 'notifications');
  const { id, type, actorName, appName, amount = 0, deadlineAt } = notification;
  const { destination, creditChange } = NOTIFICATION_TYPES[type];

  const sentences: string[] = [
    t(`types.${type}.body`, {
      // A name is empty once its member or app is deleted.
      actor: actorName || t('unnamedActor'),
      app: appName || t('unnamedApp'),
      amount,
      deadline: deadlineAt && formatDeadline(deadlineAt, now),
    }),
  ];
  if (creditChange && amount > 0 && !isExternalOnly) {
    sentences.push(t(`creditChange.${creditChange}`, { count: amount }));
  }

  return {
    id,
    title: t(`types.${type}.title`),
    body: sentences.join(' '),
    href: buildHref(destination, notification),
  };
}
