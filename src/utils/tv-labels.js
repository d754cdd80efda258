import { plural } from '@lingui/core/macro';
import { DAY_MS, HOUR_MS } from '@tama/functions/domain/time';

export function formatDayCount(dayCount) {
  return plural(dayCount, { one: '# day', other: '# days' });
}

/** Formats `remainingMs` in days, or in hours during the last day. */
export function formatRemainingTime(remainingMs) {
  if (remainingMs >= DAY_MS) {
    const dayCount = Math.round(remainingMs / DAY_MS);
    return plural(dayCount, { one: '# day left', other: '# days left' });
  }
  const hourCount = Math.ceil(remainingMs / HOUR_MS);
  return plural(hourCount, { one: '# hour left', other: '# hours left' });
}
