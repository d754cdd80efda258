import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { DAY_MS, getDayStart, SECOND_MS } from '@tama/functions/domain/time';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';

const LOCALES = { en: enUS, fr };

/** Formats `timeMs` with a date-fns `pattern` in Abidjan time, whatever the phone's time zone. */
export function formatInstant(timeMs, pattern) {
  // Without its "Z" suffix, the UTC date and time are parsed as local values.
  const abidjanDate = new Date(new Date(timeMs).toISOString().slice(0, -1));
  // French writes the first day of a month, and no other, as an ordinal: "1er janvier".
  const hasOrdinalDay = i18n.locale === 'fr' && abidjanDate.getDate() === 1;
  const localPattern = hasOrdinalDay ? pattern.replace('d MMM', 'do MMM') : pattern;
  return format(abidjanDate, localPattern, { locale: LOCALES[i18n.locale] });
}

export function formatTime(timeMs) {
  return formatInstant(timeMs, 'HH:mm');
}

export function formatDate(timeMs) {
  return formatInstant(timeMs, 'd MMM yyyy');
}

export function formatDateTime(timeMs) {
  return formatInstant(timeMs, 'd MMM yyyy, HH:mm');
}

function countElapsedDays(timeMs, nowMs) {
  return (getDayStart(nowMs) - getDayStart(timeMs)) / DAY_MS;
}

/** Returns "Today", "Yesterday" or the date, with its year only if that is not the current one. */
export function formatDay(timeMs, nowMs) {
  const elapsedDays = countElapsedDays(timeMs, nowMs);
  if (elapsedDays === 0) return t`Today`;
  if (elapsedDays === 1) return t`Yesterday`;
  const isCurrentYear = new Date(timeMs).getUTCFullYear() === new Date(nowMs).getUTCFullYear();
  return isCurrentYear ? formatInstant(timeMs, 'd MMM') : formatDate(timeMs);
}

/** Returns the time for an instant of today, and the day for any other. */
export function formatTimeOrDay(timeMs, nowMs) {
  return countElapsedDays(timeMs, nowMs) === 0 ? formatTime(timeMs) : formatDay(timeMs, nowMs);
}

/** Returns the time for an instant of today, and the date with the time for any other. */
export function formatRecentInstant(timeMs, nowMs) {
  return formatInstant(timeMs, countElapsedDays(timeMs, nowMs) === 0 ? 'HH:mm' : 'd MMM, HH:mm');
}

/** Formats a duration as `29:42`, or `23:59:42` from one hour. */
export function formatCountdown(durationMs) {
  const totalSeconds = Math.ceil(durationMs / SECOND_MS);
  const hours = Math.floor(totalSeconds / 3600);
  const parts = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60];
  const text = parts.map((part) => String(part).padStart(2, '0')).join(':');
  return hours > 0 ? `${hours}:${text}` : text;
}
