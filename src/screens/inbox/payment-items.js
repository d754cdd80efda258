import { t } from '@lingui/core/macro';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';

import { formatDataVolume, formatXof } from '../../utils/format-values';
import { getCounterpartyName } from '../../utils/transaction-labels';

const WALLET_CREDIT_KINDS = ['bank_topup', 'loan_credit'];

/** Formats what the payer spent: francs, or the volume of a transfer from their own data. */
function formatPaidValue({ amountXof, dataMb }) {
  return amountXof === 0 && dataMb ? formatDataVolume(dataMb) : formatXof(amountXof);
}

function describeReceived(params) {
  const name = getCounterpartyName(params);
  const value = params.dataMb ? formatDataVolume(params.dataMb) : formatXof(params.amountXof);
  const gift = { icon: Gift, tone: 'success', text: t`From ${name}` };
  const money = { ...gift, icon: ArrowDownLeft };
  switch (params.kind) {
    case 'airtime':
      return { ...gift, title: t`${value} of airtime received` };
    case 'data':
      return { ...gift, title: t`${value} of data received` };
    case 'purchase':
      return { ...gift, title: t`You were given a pass` };
    case 'bank_topup':
      return { ...money, title: t`${value} deposited`, text: t`At ${name}` };
    default:
      return { ...money, title: t`${value} received` };
  }
}

function describeSettled(params) {
  const subject = `${getCounterpartyName(params)} · ${formatPaidValue(params)}`;
  const isCredit = WALLET_CREDIT_KINDS.includes(params.kind);
  if (params.state === 'succeeded') {
    const title = isCredit ? t`Wallet credited` : t`Payment confirmed`;
    return { icon: Check, tone: 'success', title, text: subject };
  }
  const title = isCredit ? t`Wallet not credited` : t`Payment failed`;
  return { icon: X, tone: 'error', title, text: `${subject}. ${t`Nothing was charged.`}` };
}

function describeReversed(params) {
  const name = getCounterpartyName(params);
  const value = formatPaidValue(params);
  if (WALLET_CREDIT_KINDS.includes(params.kind)) {
    const text = t`${name} took this amount back from your wallet.`;
    return { icon: Undo2, tone: 'warning', title: t`Credit of ${value} reversed`, text };
  }
  const text = t`Your payment to ${name} was reversed.`;
  const title = params.isRefundPending ? t`Refund of ${value} on its way` : t`${value} refunded`;
  return { icon: Undo2, tone: 'primary', title, text };
}

function describeLateCharge(params) {
  const name = getCounterpartyName(params);
  const value = formatPaidValue(params);
  return {
    icon: Undo2,
    tone: 'primary',
    title: t`Refund of ${value} on its way`,
    text: t`${name}: the payment came through too late, and goes back to your bank or card.`,
  };
}

const getReceiptRoute = ({ subjectId }) => ['Receipt', { transactionId: subjectId }];

/** The notification types whose subject is a Transaction. */
export const PAYMENT_ITEMS = {
  payment_received: { describeParams: describeReceived, getRoute: getReceiptRoute },
  payment_settled: { describeParams: describeSettled, getRoute: getReceiptRoute },
  payment_reversed: { describeParams: describeReversed, getRoute: getReceiptRoute },
  late_charge_refund: { describeParams: describeLateCharge, getRoute: getReceiptRoute },
};
