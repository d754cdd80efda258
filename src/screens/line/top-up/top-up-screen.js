import { t } from '@lingui/core/macro';
import { getCoveringTopUpAmount } from '@tama/functions/domain/line-amounts';
import { useState } from 'react';

import AmountForm from '../../../components/amount-form';
import ConnectionNotice from '../../../components/connection-notice';
import ScreenLayout from '../../../components/ui/screen-layout';
import { useIsOperatorLine } from '../../../hooks/use-account';
import { useIsOnline, useRuntime, useSession } from '../../../hooks/use-runtime';
import { formatDataVolume, formatXof } from '../../../utils/format-values';
import BalanceKindPills from '../balance-kind-pills';
import ReceivingLineCard from '../receiving-line-card';
import { describeRecipient } from '../recipient-labels';
import RecipientRequiredNotice from '../recipient-required-notice';
import DataVolumeGrid from './data-volume-grid';

const PRESET_AMOUNTS = [500, 1000, 2000, 5000];

function getSubmitLabel(amountXof) {
  if (!amountXof) return t`Continue`;
  const amount = formatXof(amountXof);
  return t`Buy ${amount} of airtime`;
}

/** Explains the amount: why it exceeds `missingXof`, if the minimum raised it, or how it is paid. */
function describeAmount(amountXof, missingXof) {
  const isRaised = amountXof > missingXof && amountXof === getCoveringTopUpAmount(missingXof);
  if (!isRaised) return t`Paid from your wallet, with no fee`;
  const missing = formatXof(missingXof);
  const minimum = formatXof(amountXof);
  return t`You need ${missing} more, and the smallest top-up is ${minimum}.`;
}

/** Route params, all optional: `amountXof` to cover, the `recipient`, and the initial `kind`. */
export default function TopUpScreen({ route }) {
  const { amountXof: missingXof, recipient, kind: initialKind = 'airtime' } = route.params ?? {};
  const { payments } = useRuntime();
  const isOnline = useIsOnline();
  const ownMsisdn = useSession((session) => session.msisdn);
  const needsRecipient = !useIsOperatorLine() && !recipient;
  const [kind, setKind] = useState(initialKind);
  const title = t`Top up`;

  function requestTopUp({ payload, amountXof, contents }) {
    payments.requestPayment({
      callable: 'topUpLine',
      payload: { ...payload, recipientMsisdn: recipient?.msisdn },
      kind,
      amountXof,
      review: {
        title: t`Confirm the top-up`,
        ...describeRecipient(recipient ?? { name: t`My line`, msisdn: ownMsisdn }),
        rows: [contents, { label: t`Paid with`, value: t`Wallet` }],
      },
    });
  }

  function buyAirtime(amountXof) {
    const contents = { label: t`Airtime`, value: formatXof(amountXof) };
    requestTopUp({ payload: { amountXof }, amountXof, contents });
  }

  function buyVolume({ id, dataMb, priceXof }) {
    const contents = { label: t`Data`, value: formatDataVolume(dataMb) };
    requestTopUp({ payload: { volumeId: id }, amountXof: priceXof, contents });
  }

  const header = (
    <>
      <ReceivingLineCard recipient={recipient} />
      {needsRecipient && <RecipientRequiredNotice />}
      <BalanceKindPills value={kind} onChange={setKind} />
    </>
  );
  if (kind === 'data') {
    return (
      <ScreenLayout variant="form" title={title}>
        <ConnectionNotice />
        {header}
        <DataVolumeGrid isDisabled={needsRecipient || !isOnline} onSelect={buyVolume} />
      </ScreenLayout>
    );
  }
  return (
    <AmountForm
      title={title}
      initialAmountXof={missingXof ? getCoveringTopUpAmount(missingXof) : null}
      presets={PRESET_AMOUNTS}
      getNote={(amountXof) => describeAmount(amountXof, missingXof)}
      getSubmitLabel={getSubmitLabel}
      isDisabled={needsRecipient}
      onSubmit={buyAirtime}
    >
      {header}
    </AmountForm>
  );
}
