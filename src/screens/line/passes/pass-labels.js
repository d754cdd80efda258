import { plural, t } from '@lingui/core/macro';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Phone from 'lucide-react-native/icons/phone';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';

import { formatInstant } from '../../../utils/format-dates';
import { formatDataVolume, formatInteger } from '../../../utils/format-values';

const HOURS_PER_DAY = 24;

export const CATEGORY_PRESENTATION = {
  mixed: { icon: Phone, getLabel: () => t`Mix` },
  internet: { icon: Wifi, getLabel: () => t`Internet` },
  roaming: { icon: Plane, getLabel: () => t`Roaming` },
  unlimited: { icon: InfinityIcon, getLabel: () => t`Unlimited` },
};

/** Returns what `pass` includes, one text a service: data, then calls, then SMS. */
function listPassContents({ volumeMb, minutes, smsCount, unlimitedServices }) {
  const isUnlimited = (service) => unlimitedServices.includes(service);
  return [
    isUnlimited('data') ? t`Unlimited data` : volumeMb && formatDataVolume(volumeMb),
    isUnlimited('call') ? t`Unlimited calls` : minutes && `${formatInteger(minutes)}\u00a0min`,
    isUnlimited('sms') ? t`Unlimited SMS` : smsCount && `${formatInteger(smsCount)}\u00a0SMS`,
  ].filter(Boolean);
}

const isFullyUnlimited = ({ unlimitedServices }) =>
  ['data', 'call', 'sms'].every((service) => unlimitedServices.includes(service));

/** Returns the short form of what `pass` includes, such as "8 GB + 400 min". */
export function getPassHeadline(pass) {
  if (isFullyUnlimited(pass)) return t`All unlimited`;
  return listPassContents(pass).slice(0, 2).join(' + ');
}

/** Returns what the headline of `pass` leaves out, or undefined. */
export function getPassExtra(pass) {
  return isFullyUnlimited(pass) ? t`Data, calls and SMS` : listPassContents(pass)[2];
}

export function formatValidity({ validityHours }) {
  const dayCount = validityHours / HOURS_PER_DAY;
  return Number.isInteger(dayCount) && dayCount > 1
    ? plural(dayCount, { one: '# day', other: '# days' })
    : plural(validityHours, { one: '# hour', other: '# hours' });
}

/** Formats the last day of the promotion with a date-fns `pattern`. `promoEndAt` is exclusive. */
export function formatPromotionEnd({ promoEndAt }, pattern) {
  return formatInstant(promoEndAt - 1, pattern);
}

/** Returns the terms of `pass` as `{ label, value }` rows. */
export function listPassRows(pass) {
  const contents = isFullyUnlimited(pass) ? t`All unlimited` : listPassContents(pass).join(', ');
  return [
    { label: t`Includes`, value: contents },
    { label: t`Validity`, value: formatValidity(pass) },
  ];
}
