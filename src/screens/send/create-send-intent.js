import { t } from '@lingui/core/macro';
import { getSendFee } from '@tama/functions/domain/fees';
import { formatMobileNumber } from '@tama/functions/domain/mobile-number';

import { getGivenName } from '../../utils/format-values';

/** Returns the intent of a `transfer` to `recipient`, a reply of `lookUpRecipient`. */
export function createSendIntent({ name, msisdn, isFirstTime }, amountXof) {
  const givenName = getGivenName(name);
  return {
    callable: 'transfer',
    payload: { recipientMsisdn: msisdn, amountXof },
    kind: 'send',
    amountXof,
    feeXof: getSendFee(amountXof),
    review: {
      title: t`Confirm the transfer`,
      name,
      subtitle: formatMobileNumber(msisdn),
      isPerson: true,
      isFirstTime,
      amountLabel: t`${givenName} receives`,
      feeLabel: t`Fee (1%)`,
    },
  };
}
