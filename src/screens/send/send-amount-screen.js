import { t } from '@lingui/core/macro';
import {
  getMaxSendAmount,
  getRemainingDailyCap,
  getSendFee,
  MIN_TRANSFER_XOF,
} from '@tama/functions/domain/fees';

import { isTransientError } from '../../api/errors';
import AmountForm from '../../components/amount-form';
import { useBalanceQuery } from '../../hooks/use-account';
import { useLookup } from '../../hooks/use-lookup';
import { useRuntime } from '../../hooks/use-runtime';
import { getErrorMessage } from '../../utils/error-messages';
import { formatXof } from '../../utils/format-values';
import { findFundingError } from '../../utils/funding-checks';
import { createSendIntent } from './create-send-intent';
import RecipientCard from './recipient-card';
import RecipientMark from './recipient-mark';
import RefusedRecipient from './refused-recipient';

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

/**
 * Route params: `msisdn` or the `alias` of a personal code, and optionally `amountXof`. The name comes
 * from the server while the user types the amount.
 */
export default function SendAmountScreen({ route }) {
  const { clock, payments } = useRuntime();
  const { msisdn, alias, amountXof: initialAmountXof } = route.params;
  const balance = useBalanceQuery().data;
  const lookup = useLookup('lookUpRecipient', { msisdn, alias });
  const { data: recipient, error } = lookup;

  function findError(amountXof) {
    const payment = { fundingSource: 'wallet', amountXof, feeXof: getSendFee(amountXof) };
    const fundingError = findFundingError(payment, balance, clock.now());
    return fundingError && getErrorMessage(fundingError);
  }

  if (error && !isTransientError(error)) {
    return <RefusedRecipient title={t`Send money`} msisdn={msisdn} error={error} />;
  }
  return (
    <AmountForm
      initialAmountXof={initialAmountXof}
      presets={listPresets(balance, clock.now())}
      findError={findError}
      getNote={describeFee}
      isDisabled={!recipient}
      onSubmit={(amountXof) => payments.requestPayment(createSendIntent(recipient, amountXof))}
    >
      <RecipientCard
        lookup={lookup}
        msisdn={msisdn}
        trailing={recipient && <RecipientMark isFirstTime={recipient.isFirstTime} />}
      />
    </AmountForm>
  );
}
