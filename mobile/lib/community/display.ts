import type { Post } from '@pawmanac/core/community/post';
import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pawmanac/core/limits';
import { formatRelativeDay, joinDetails } from '../format';
import { i18n } from '../i18n';

export function formatMemberName(displayName: string): string {
  return displayName || i18n.t('community.unnamed');
}

function formatAge(createdAt: string, now: number): string {
  const ageMs = now - Date.parse(createdAt);
  if (ageMs < MINUTE_MS) return i18n.t('community.age.now');
  if (ageMs < HOUR_MS) return i18n.t('community.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return i18n.t('community.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
  return formatRelativeDay(toCalendarDate(createdAt), toCalendarDate(now));
}

/** The time since publication, followed by a mark if the post was edited. */
export function formatPostAge({ createdAt, editedAt }: Post, now: number): string {
  return joinDetails([formatAge(createdAt, now), editedAt && i18n.t('community.edited')]);
}
