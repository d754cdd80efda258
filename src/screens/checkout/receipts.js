import { t } from '@lingui/core/macro';

import { getCounterpartyName } from '../../utils/transaction-labels';
import RetryTopupButton from './retry-topup-button';

export default {
  bankTopup: {
    getTitle: () => t`Wallet topped up`,
    getFailureTitle: () => t`Wallet not credited`,
    isRetryable: false,
    getRows: (transaction) => [{ label: t`Bank`, value: getCounterpartyName(transaction) }],
    Actions: RetryTopupButton,
  },
  cashDeposit: {
    getTitle: () => t`Cash deposited`,
    getRows: (transaction) => [{ label: t`Agent`, value: getCounterpartyName(transaction) }],
  },
};
