import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/shared/runtime';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
/** The longest deadline of the rules is 72 h, and it reads best in hours. */
const MAX_DEADLINE_HOURS = 72;
const MAX_RELATIVE_DAYS = 7;
const CALENDAR_DAY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** An RFC 3339 time or a `Date`. */
type Instant = string | Date;

/** Formats times relative to `now`, in the phone's time zone. */
export function createFormatters(t: TFunction, now: Date) {
  const locale = t('dateLocale');

  function getMillisecondsUntil(instant: Instant): number {
    return new Date(instant).getTime() - now.getTime();
  }

  /** Rounds down, so that a deadline is never overstated. */
  function formatDuration(durationMs: number, maxHours: number): string {
    const hours = Math.floor(durationMs / HOUR_MS);
    if (hours > maxHours) return t('time.days', { count: Math.floor(durationMs / DAY_MS) });
    if (hours >= 1) return t('time.hours', { count: hours });
    return t('time.minutes', { count: Math.max(1, Math.floor(durationMs / MINUTE_MS)) });
  }

  /** "21 h", for use inside a sentence. At least "1 min". */
  function formatTimeUntil(deadline: Instant): string {
    return formatDuration(getMillisecondsUntil(deadline), MAX_DEADLINE_HOURS);
  }

  /** "21 h left", or "Time is up". */
  function formatTimeLeft(deadline: Instant): string {
    if (getMillisecondsUntil(deadline) <= 0) return t('time.elapsed');
    return t('time.left', { duration: formatTimeUntil(deadline) });
  }

  /** "24 January", with the year unless it is this one. Also takes a day such as `2027-01-24`. */
  function formatDate(instant: Instant): string {
    const isCalendarDay = typeof instant === 'string' && CALENDAR_DAY_PATTERN.test(instant);
    // Without a time, `Date` parses a day as UTC, which is the day before west of Greenwich.
    const date = new Date(isCalendarDay ? `${instant}T12:00:00` : instant);
    const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
    return date.toLocaleDateString(locale, { day: 'numeric', month: 'long', year });
  }

  /** "18:30". */
  function formatTime(instant: Instant): string {
    return new Date(instant).toLocaleTimeString(locale, { hour: '2-digit', minute: '2-digit' });
  }

  /** "24 January, 18:30". */
  function formatDateTime(instant: Instant): string {
    return t('time.dateTime', { date: formatDate(instant), time: formatTime(instant) });
  }

  /** "Just now", "5 min ago", "2 days ago", and the date after a week. */
  function formatRelativeTime(instant: Instant): string {
    const elapsedMs = -getMillisecondsUntil(instant);
    if (elapsedMs < MINUTE_MS) return t('time.justNow');
    if (elapsedMs >= MAX_RELATIVE_DAYS * DAY_MS) return formatDate(instant);
    return t('time.ago', { duration: formatDuration(elapsedMs, DAY_MS / HOUR_MS - 1) });
  }

  return {
    formatTimeUntil,
    formatTimeLeft,
    formatDate,
    formatTime,
    formatDateTime,
    formatRelativeTime,
  };
}

/** Formatters on the server's clock. The caller renders again as time passes. */
export function useFormatters() {
  const { t } = useTranslation();
  return createFormatters(t, useNow());
}
