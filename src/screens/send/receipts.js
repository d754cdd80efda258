import { t } from '@lingui/core/macro';

import { getCounterpartyName } from '../../utils/transaction-labels';
import ReturnOffer from '../requests/return-offer';

function getSendTitle(transaction) {
  const name = getCounterpartyName(transaction);
  return transaction.direction === 'in' ? t`Received from ${name}` : t`Sent to ${name}`;
}

export default {
  transfer: { getTitle: getSendTitle, Actions: ReturnOffer },
  payMoneyRequest: { getTitle: getSendTitle },
  returnPayment: {
    getTitle(transaction) {
      const name = getCounterpartyName(transaction);
      return t`Returned to ${name}`;
    },
  },
};
