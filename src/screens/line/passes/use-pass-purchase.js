import { t } from '@lingui/core/macro';
import { getPassPrice } from '@tama/functions/domain/passes';
import { useState } from 'react';

import { useIsOperatorLine, useUser } from '../../../hooks/use-account';
import { useIsOnline, useRuntime } from '../../../hooks/use-runtime';
import { localizeText } from '../../../utils/format-values';
import { describeRecipient } from '../recipient-labels';
import { listPassRows } from './pass-labels';
import UssdSheet from './ussd-sheet';

function createPassReview(pass, recipient) {
  const review = {
    title: t`Confirm the purchase`,
    name: localizeText(pass.name),
    subtitle: pass.description && localizeText(pass.description),
    rows: listPassRows(pass),
  };
  if (!recipient) return review;
  const { name, subtitle } = describeRecipient(recipient);
  const value = subtitle ? `${name}\n${subtitle}` : name;
  return {
    ...review,
    title: t`Confirm the gift`,
    rows: [{ label: t`Recipient`, value }, ...review.rows],
  };
}

/**
 * `buyPass(pass)` opens the payment sheet for the user's line or for `recipient`. Offline it shows
 * the USSD code of the pass instead, in `ussdSheet`, which the caller renders.
 */
export function usePassPurchase(recipient) {
  const { clock, payments } = useRuntime();
  const isOnline = useIsOnline();
  const hasWallet = useUser()?.hasWallet !== false;
  const isOperatorLine = useIsOperatorLine();
  const [ussdPass, setUssdPass] = useState(null);

  function listFundingSources() {
    if (!isOperatorLine) return ['wallet'];
    return hasWallet ? ['airtime', 'wallet'] : ['airtime'];
  }

  function requestPassPayment(pass) {
    payments.requestPayment({
      callable: 'buyPass',
      payload: { passId: pass.id, recipientMsisdn: recipient?.msisdn },
      kind: 'purchase',
      details: { pass },
      amountXof: getPassPrice(pass, clock.now()),
      fundingSources: listFundingSources(),
      review: createPassReview(pass, recipient),
    });
  }

  return {
    buyPass: isOnline ? requestPassPayment : setUssdPass,
    ussdSheet: ussdPass && <UssdSheet pass={ussdPass} onClose={() => setUssdPass(null)} />,
  };
}
