import { formatMobileNumber } from '@tama/functions/domain/mobile-number';
import { getPassPrice } from '@tama/functions/domain/passes';

import { BILL_CATEGORIES } from '../../utils/bill-categories';
import { formatXof, localizeText } from '../../utils/format-values';
import { CATEGORY_PRESENTATION, formatValidity, getPassHeadline } from '../line/passes/pass-labels';

// An entry is `{ id, title, keywords, route, icon?, subtitle?, price? }`. `route` holds the arguments
// of `navigate`, and an entry without `icon` is a person.

const PASS_KEYWORDS = {
  mixed: 'mixte appels minutes sms mixed calls',
  internet: 'internet connexion data mégas gigas',
  roaming: 'roaming voyage étranger international travel abroad',
  unlimited: 'illimité unlimited',
};

export function createServiceEntry({ route, icon, getLabel, keywords }) {
  return { id: route, icon, title: getLabel(), keywords, route: [route] };
}

export function createBillerEntry({ id, name, category, keywords, location }) {
  return {
    id,
    icon: BILL_CATEGORIES[category].icon,
    title: name,
    subtitle: location?.address,
    keywords: [...keywords, location?.address].join(' '),
    route: ['BillerPayment', { billerId: id }],
  };
}

export function createPassEntry(pass, nowMs) {
  const { id, name, category } = pass;
  const subtitle = `${getPassHeadline(pass)} · ${formatValidity(pass)}`;
  const priceXof = getPassPrice(pass, nowMs);
  return {
    id,
    icon: CATEGORY_PRESENTATION[category].icon,
    title: localizeText(name),
    subtitle,
    price: formatXof(priceXof),
    keywords: `pass forfait bundle ${name.fr} ${name.en} ${PASS_KEYWORDS[category]} ${subtitle} ${priceXof}`,
    route: ['Passes', { passId: id }],
  };
}

export function createFavoriteEntry({ id, name, msisdn }) {
  const number = formatMobileNumber(msisdn);
  return {
    id,
    title: name,
    subtitle: number,
    keywords: `${number} ${number.replace(/\D/g, '')} ${msisdn}`,
    route: ['SendAmount', { msisdn }],
  };
}
