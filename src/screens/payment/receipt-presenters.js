import { t } from '@lingui/core/macro';
import { formatMobileNumber } from '@tama/functions/domain/mobile-number';

import { getCounterpartyName } from '../../utils/transaction-labels';
import checkoutReceipts from '../checkout/receipts';
import lineReceipts from '../line/receipts';
import contentReceipts from '../marketplace/content-receipts';
import shopReceipts from '../marketplace/shop-receipts';
import sendReceipts from '../send/receipts';
import walletReceipts from '../wallet/receipts';

const DEFAULT_PRESENTER = {
  /** The heading of a succeeded receipt. */
  getTitle(transaction) {
    const name = getCounterpartyName(transaction);
    return transaction.direction === 'in' ? t`Received from ${name}` : t`Paid to ${name}`;
  },

  getFailureTitle: () => t`Payment failed`,

  /** Whether a failed receipt offers to submit the same intent again. */
  isRetryable: true,

  /** The rows, `{ label, value }`, above the date and the reference. */
  getRows(transaction) {
    const { direction, counterpartyMsisdn } = transaction;
    return [
      {
        label: direction === 'in' ? t`From` : t`Recipient`,
        value: getCounterpartyName(transaction),
      },
      counterpartyMsisdn && { label: t`Number`, value: formatMobileNumber(counterpartyMsisdn) },
    ].filter(Boolean);
  },

  /** The label of `feeXof`, for a receipt whose rows name another fee. */
  getFeeLabel: () => t`Fee`,

  /** A component inside the card of a succeeded receipt, given `{ transaction, isNew }`. */
  Highlight: null,
  /** Like Highlight, but above the card, so that the shared image leaves it out. */
  PrivateHighlight: null,
  /** A component below the card of a settled receipt, given `{ transaction, isNew }`. */
  Actions: null,
};

const PRESENTERS = {
  ...sendReceipts,
  ...lineReceipts,
  ...walletReceipts,
  ...checkoutReceipts,
  ...shopReceipts,
  ...contentReceipts,
};

/** Returns what is particular to the receipt of `transaction`, by its `operation`. */
export function getReceiptPresenter({ operation }) {
  return { ...DEFAULT_PRESENTER, ...PRESENTERS[operation] };
}
