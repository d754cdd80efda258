import { t } from '@lingui/core/macro';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';

import { formatXof } from '../../utils/format-values';

const getRoute = ({ subjectId }) => ['MoneyRequest', { moneyRequestId: subjectId }];

/** The notification types whose subject is a money request. */
export const REQUEST_ITEMS = {
  money_requested: {
    getRoute,
    describeParams({ counterparty: name, amountXof }) {
      const amount = formatXof(amountXof);
      const text = t`${name} asks you for ${amount}.`;
      return { icon: HandCoins, tone: 'primary', title: t`Money request`, text };
    },
  },
  return_requested: {
    getRoute,
    describeParams({ counterparty: name, amountXof }) {
      const amount = formatXof(amountXof);
      const text = t`${name} asks you to return ${amount} sent by mistake.`;
      return { icon: Undo2, tone: 'warning', title: t`Return request`, text };
    },
  },
  request_declined: {
    getRoute,
    describeParams({ counterparty: name, amountXof, requestType }) {
      const amount = formatXof(amountXof);
      const text =
        requestType === 'return'
          ? t`${name} declined to return ${amount}.`
          : t`${name} declined to pay ${amount}.`;
      return { icon: X, tone: 'error', title: t`Request declined`, text };
    },
  },
};
