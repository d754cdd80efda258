import { t } from '@lingui/core/macro';
import { getTotalXof } from '@tama/functions/domain/fees';
import { formatMobileNumber } from '@tama/functions/domain/mobile-number';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Banknote from 'lucide-react-native/icons/banknote';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import Wifi from 'lucide-react-native/icons/wifi';

import { BILL_CATEGORIES } from './bill-categories';
import { formatDataVolume, formatXof, localizeText } from './format-values';

/** The icon and label of each value of a Transaction's `kind`. */
export const TRANSACTION_KINDS = {
  send: { icon: ArrowDownLeft, getLabel: () => t`Transfer` },
  merchant: { icon: Store, getLabel: () => t`Payment` },
  bill: { icon: ReceiptText, getLabel: () => t`Bill` },
  airtime: { icon: Smartphone, getLabel: () => t`Airtime` },
  data: { icon: Wifi, getLabel: () => t`Data` },
  bank_topup: { icon: Landmark, getLabel: () => t`Deposit` },
  loan_credit: { icon: HandCoins, getLabel: () => t`Loan` },
  loan_repay: { icon: HandCoins, getLabel: () => t`Repayment` },
  purchase: { icon: ShoppingBag, getLabel: () => t`Purchase` },
};

/** Returns the icon of a Transaction or an intent: that of its kind, a pass or a bill's category. */
export function getTransactionIcon({ kind, operation, details }) {
  if (operation === 'cashDeposit') return Banknote;
  if (details?.pass) return Wifi;
  const category = kind === 'bill' ? BILL_CATEGORIES[details?.category ?? details?.service] : null;
  return (category ?? TRANSACTION_KINDS[kind]).icon;
}

export const TRANSACTION_STATES = {
  pending: { tone: 'warning', getLabel: () => t`Pending` },
  succeeded: { tone: 'success', getLabel: () => t`Succeeded` },
  failed: { tone: 'error', getLabel: () => t`Failed` },
  reversed: { tone: 'neutral', getLabel: () => t`Reversed` },
};

const FUNDING_LABELS = {
  wallet: () => t`Wallet`,
  airtime: () => t`Airtime`,
  data: () => t`Data`,
  card: () => t`Card`,
};

export function getFundingLabel(fundingSource) {
  return FUNDING_LABELS[fundingSource]?.();
}

/**
 * Returns the other party's name. `purchaseName` is `counterparty` in each language, if it has
 * several. A party without a registered name is shown by number.
 */
export function getCounterpartyName({ counterparty, purchaseName }) {
  const name = localizeText(purchaseName ?? counterparty);
  return name.startsWith('+225') ? formatMobileNumber(name) : name;
}

/** Reports whether `transaction` moved a data volume and no francs for its owner. */
export function isMeasuredInData({ dataMb, fundingSource, direction }) {
  return Boolean(dataMb) && (fundingSource === 'data' || direction === 'in');
}

/** Returns the amount plus the fee, or the volume of a data transfer. */
export function formatTransactionTotal(transaction) {
  return isMeasuredInData(transaction)
    ? formatDataVolume(transaction.dataMb)
    : formatXof(getTotalXof(transaction));
}
