import { t } from '@lingui/core/macro';
import { formatMobileNumber } from '@tama/functions/domain/mobile-number';

import { formatXof } from '../../utils/format-values';
import { createSendIntent } from '../send/create-send-intent';

/** Returns the intent that pays a request of type 'payment'. It is a send to the requester. */
export function createRequestPaymentIntent(moneyRequest, isFirstTime) {
  const { id, requesterName: name, requesterMsisdn: msisdn, amountXof } = moneyRequest;
  return {
    ...createSendIntent({ name, msisdn, isFirstTime }, amountXof),
    callable: 'payMoneyRequest',
    payload: { moneyRequestId: id },
    counterpartyMsisdn: msisdn,
  };
}

/** Returns the intent that accepts a request of type 'return'. */
export function createReturnIntent({ id, requesterName, requesterMsisdn, amountXof }) {
  return {
    callable: 'returnPayment',
    payload: { moneyRequestId: id },
    counterpartyMsisdn: requesterMsisdn,
    kind: 'send',
    amountXof,
    review: {
      title: t`Return the money`,
      name: requesterName,
      subtitle: formatMobileNumber(requesterMsisdn),
      isPerson: true,
      rows: [{ label: t`Fee`, value: formatXof(0) }],
      totalLabel: t`Total to return`,
    },
  };
}
