import { t } from '@lingui/core/macro';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';

/**
 * Returns History's filters. `kinds` are values of a Transaction's `kind`. `empty` is the filter's
 * empty state, whose button, `actionLabel`, opens `routeName`.
 */
export function listHistoryFilters() {
  return [
    {
      value: 'all',
      label: t`All`,
      empty: {
        icon: ReceiptText,
        title: t`No transactions yet`,
        message: t`Your transfers and payments will appear here, with their receipts.`,
        actionLabel: t`Top up my wallet`,
        routeName: 'FinancialServices',
      },
    },
    {
      value: 'transfers',
      label: t({ message: 'Transfers', context: 'history' }),
      kinds: ['send'],
      empty: {
        icon: ArrowLeftRight,
        title: t`No transfers yet`,
        message: t`The money that you send and receive will appear here.`,
        actionLabel: t`Send money`,
        routeName: 'Send',
      },
    },
    {
      value: 'payments',
      label: t`Payments`,
      kinds: ['merchant'],
      empty: {
        icon: Store,
        title: t`No shop payments yet`,
        message: t`Scan the QR code at the till and pay with no fee.`,
        actionLabel: t`Scan to pay`,
        routeName: 'Scan',
      },
    },
    {
      value: 'bills',
      label: t`Bills`,
      kinds: ['bill'],
      empty: {
        icon: ReceiptText,
        title: t`No bills paid yet`,
        message: t`Pay for water, electricity, TV or school without queuing.`,
        actionLabel: t`Pay a bill`,
        routeName: 'Billers',
      },
    },
    {
      value: 'line',
      label: t`Airtime and data`,
      kinds: ['airtime', 'data'],
      empty: {
        icon: Smartphone,
        title: t`No airtime or data yet`,
        message: t`The airtime and data that you buy, send or receive will appear here.`,
        actionLabel: t`Top up a line`,
        routeName: 'TopUp',
      },
    },
    {
      value: 'deposits',
      label: t`Deposits`,
      kinds: ['bank_topup'],
      empty: {
        icon: Landmark,
        title: t`No deposits yet`,
        message: t`Add money from your bank, or in cash at an agent.`,
        actionLabel: t`Top up my wallet`,
        routeName: 'FinancialServices',
      },
    },
    {
      value: 'loans',
      label: t`Loans`,
      kinds: ['loan_credit', 'loan_repay'],
      empty: {
        icon: HandCoins,
        title: t`No loans yet`,
        message: t`Your loans and repayments will appear here.`,
        actionLabel: t`See what I can borrow`,
        routeName: 'Loan',
      },
    },
    {
      value: 'purchases',
      label: t`Passes and purchases`,
      kinds: ['purchase'],
      empty: {
        icon: ShoppingBag,
        title: t`No passes or purchases yet`,
        message: t`Your passes, tickets, e-cards, subscriptions and orders will appear here.`,
        actionLabel: t`Buy a pass`,
        routeName: 'Passes',
      },
    },
  ];
}
