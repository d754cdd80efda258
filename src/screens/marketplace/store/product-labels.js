import { t } from '@lingui/core/macro';
import { getProductPrice } from '@tama/functions/domain/store';
import Headphones from 'lucide-react-native/icons/headphones';
import Phone from 'lucide-react-native/icons/phone';
import Router from 'lucide-react-native/icons/router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';

import { formatXof, localizeText } from '../../../utils/format-values';

const LOW_STOCK_COUNT = 5;

export const CATEGORY_DETAILS = {
  smartphone: { icon: Smartphone, getLabel: () => t`Smartphones` },
  tablet: { icon: Tablet, getLabel: () => t`Tablets` },
  fiber_box: { icon: Router, getLabel: () => t`Fiber boxes` },
  accessory: { icon: Headphones, getLabel: () => t`Accessories` },
  landline: { icon: Phone, getLabel: () => t`Landline phones` },
};

/** Returns the discount of `product` as "−15%", rounded down, or null if it has no offer. */
export function describeDiscount({ priceXof, offerPriceXof }) {
  if (!offerPriceXof) return null;
  const percent = Math.floor((100 * (priceXof - offerPriceXof)) / priceXof);
  return t`−${percent}%`;
}

/** Returns `{ tone, label, isScarce }` for the stock of `product`. */
export function describeStock({ stock }) {
  if (stock === 0) return { tone: 'neutral', label: t`Out of stock`, isScarce: true };
  if (stock <= LOW_STOCK_COUNT)
    return { tone: 'warning', label: t`Only ${stock} left`, isScarce: true };
  return { tone: 'success', label: t`In stock`, isScarce: false };
}

/** Returns the accessible name of a card that opens `product`. */
export function describeProduct(product) {
  const price = formatXof(getProductPrice(product));
  return [
    localizeText(product.name),
    price,
    describeDiscount(product),
    describeStock(product).label,
  ]
    .filter(Boolean)
    .join(', ');
}
