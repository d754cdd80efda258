import { t } from '@lingui/core/macro';

import { formatXof } from '../../../utils/format-values';

/** `merchant` is the reply of lookUpMerchant to `code`, which is `{ qrPayload }` or `{ shortCode }`. */
export function createMerchantIntent({ merchant, code, amountXof }) {
  const { name, address, saleReference } = merchant;
  const saleRows = saleReference ? [{ label: t`Sale`, value: saleReference }] : [];
  return {
    callable: 'payMerchant',
    payload: { ...code, amountXof },
    kind: 'merchant',
    amountXof,
    review: {
      title: t`Confirm the payment`,
      name,
      subtitle: address,
      rows: [...saleRows, { label: t`Fee`, value: formatXof(0) }],
    },
  };
}
