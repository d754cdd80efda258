import { plural, t } from '@lingui/core/macro';
import { getLowestTicketPrice, getTierAvailability } from '@tama/functions/domain/events';

import { formatInstant } from '../../../utils/format-dates';
import { localizeText } from '../../../utils/format-values';
import { formatLowestPrice } from '../price-labels';

export const EVENT_CATEGORY_LABELS = {
  festival: () => t`Festivals`,
  concert: () => t`Concerts`,
  show: () => t`Shows`,
};

export const TICKET_STATES = {
  valid: { tone: 'success', getLabel: () => t`Valid` },
  used: { tone: 'neutral', getLabel: () => t`Used` },
  refunded: { tone: 'warning', getLabel: () => t`Refunded` },
};

/** Formats `timeMs` as "Sat 13 Feb", or with `isLong` as "Saturday 13 February". */
export function formatEventDay(timeMs, { isLong } = {}) {
  const text = formatInstant(timeMs, isLong ? 'EEEE d MMMM' : 'EEE d MMM');
  return text[0].toUpperCase() + text.slice(1);
}

export function describeLowestPrice(event) {
  return formatLowestPrice(getLowestTicketPrice(event));
}

export function describeAvailability(tier) {
  const { remaining } = tier;
  return {
    available: t`Available`,
    low: plural(remaining, { one: 'Only # seat left', other: 'Only # seats left' }),
    sold_out: t`Sold out`,
  }[getTierAvailability(tier)];
}

/** Returns the accessible name of a card that opens `event`. */
export function describeEvent(event) {
  const { title, startsAt, venue } = event;
  return [localizeText(title), formatEventDay(startsAt), venue, describeLowestPrice(event)].join(
    ', ',
  );
}
