import { t } from '@lingui/core/macro';

import { formatXof } from '../../utils/format-values';

/** Returns "From" and the lowest `priceXof` on sale, or "Sold out" if it is null. */
export function formatLowestPrice(priceXof) {
  if (priceXof === null) return t`Sold out`;
  const price = formatXof(priceXof);
  return t`From ${price}`;
}
