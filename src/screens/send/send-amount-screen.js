import { t } from '@lingui/core/macro';
import {
  getMaxSendAmount,
  getRemainingDailyCap,
  getSendFee,
  MIN_TRANSFER_XOF,
} from '@tama/functions/domain/fees';
import { formatMobileNumber } from '@tama/functions/domain/mobile-number';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { isOutcomeUnknown } from '../../api/errors';
import AmountForm from '../../components/amount-form';
import ErrorNotice from '../../components/error-notice';
import PayeeCard from '../../components/payee-card';
import ScreenLayout from '../../components/ui/screen-layout';
import StateMessage from '../../components/ui/state-message';
import { useBalanceQuery } from '../../hooks/use-account';
import { useLookup } from '../../hooks/use-lookup';
import { useRuntime } from '../../hooks/use-runtime';
import { getErrorMessage } from '../../utils/error-messages';
import { formatXof, getGivenName } from '../../utils/format-values';
import { findFundingError } from '../../utils/funding-checks';

const PRESET_AMOUNTS = [1000, 2000, 5000];

function describeFee(amountXof) {
  if (!amountXof) return t`Fee: 1% of the amount`;
  const fee = formatXof(getSendFee(amountXof));
  const total = formatXof(amountXof + getSendFee(amountXof));
  return t`Fee ${fee} · Total ${total}`;
}

function listPresets(balance, nowMs) {
  if (!balance) return PRESET_AMOUNTS;
  const maxXof = getMaxSendAmount(
    Math.min(balance.walletXof, getRemainingDailyCap(balance, nowMs)),
  );
  return maxXof < MIN_TRANSFER_XOF
    ? PRESET_AMOUNTS
    : [...PRESET_AMOUNTS, { value: maxXof, label: t`Max` }];
}

function createTransferIntent({ name, msisdn }, amountXof) {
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
      amountLabel: t`${givenName} receives`,
      feeLabel: t`Fee (1%)`,
    },
  };
}

/** Route params: `msisdn`. The name comes from the server while the user types the amount. */
export default function SendAmountScreen({ navigation, route }) {
  const { clock, payments } = useRuntime();
  const { msisdn } = route.params;
  const balance = useBalanceQuery().data;
  const { data: recipient, error, refresh } = useLookup('lookUpRecipient', { msisdn });

  function findError(amountXof) {
    const payment = { fundingSource: 'wallet', amountXof, feeXof: getSendFee(amountXof) };
    const fundingError = findFundingError(payment, balance, clock.now());
    return fundingError && getErrorMessage(fundingError);
  }

  if (error && !isOutcomeUnknown(error)) {
    return (
      <ScreenLayout variant="form" title={t`Send money`}>
        <StateMessage
          icon={UserRoundX}
          tone="warning"
          title={formatMobileNumber(msisdn)}
          message={getErrorMessage(error)}
          action={{ label: t`Choose someone else`, onPress: navigation.goBack }}
        />
      </ScreenLayout>
    );
  }
  return (
    <AmountForm
      presets={listPresets(balance, clock.now())}
      findError={findError}
      getNote={describeFee}
      isDisabled={!recipient}
      onSubmit={(amountXof) => payments.requestPayment(createTransferIntent(recipient, amountXof))}
    >
      <PayeeCard
        name={recipient?.name ?? formatMobileNumber(msisdn)}
        subtitle={recipient ? formatMobileNumber(msisdn) : t`Checking the name…`}
      />
      <ErrorNotice error={error} action={{ label: t`Try again`, onPress: refresh }} />
    </AmountForm>
  );
}
