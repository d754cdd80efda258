import { t } from '@lingui/core/macro';
import { DAY_MS, getDayKey } from '@tama/functions/domain/time';

import { formatDay, formatTime } from '../../../utils/format-dates';

/** Returns the minute of a live match, the kick-off time of a scheduled one, or "Full time". */
export function formatMatchStatus({ state, isHalfTime, minute, startsAt }) {
  if (state === 'scheduled') return formatTime(startsAt);
  if (state === 'finished') return t`Full time`;
  return isHalfTime ? t`Half-time` : `${minute}’`;
}

export function formatMatchDay({ startsAt }, nowMs) {
  const isTomorrow = getDayKey(startsAt) === getDayKey(nowMs + DAY_MS);
  return isTomorrow ? t`Tomorrow` : formatDay(startsAt, nowMs);
}

export function formatScore({ scoreHome, scoreAway }) {
  return `${scoreHome} – ${scoreAway}`;
}

/** Returns the whole of `match` as one text, for a screen reader. */
export function describeMatch(match) {
  const separator = match.state === 'scheduled' ? '–' : formatScore(match);
  return `${match.home} ${separator} ${match.away}, ${formatMatchStatus(match)}`;
}
