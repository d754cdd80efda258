import { t } from '@lingui/core/macro';

import { getCounterpartyName } from '../../utils/transaction-labels';

export default {
  transfer: {
    getTitle(transaction) {
      const name = getCounterpartyName(transaction);
      return transaction.direction === 'in' ? t`Received from ${name}` : t`Sent to ${name}`;
    },
  },
};
