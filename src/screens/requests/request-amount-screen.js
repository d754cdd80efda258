import { t } from '@lingui/core/macro';
import { useRef } from 'react';

import { isTransientError } from '../../api/errors';
import AmountForm from '../../components/amount-form';
import ErrorNotice from '../../components/error-notice';
import { useAction } from '../../hooks/use-action';
import { useLookup } from '../../hooks/use-lookup';
import { useRuntime } from '../../hooks/use-runtime';
import { resetToScreen } from '../../navigation/reset-to-screen';
import { formatXof } from '../../utils/format-values';
import RecipientCard from '../send/recipient-card';
import RefusedRecipient from '../send/refused-recipient';
import { findExcessError, PRESET_AMOUNTS } from './requested-amount';
import { useRequestCall } from './use-request-call';

function getSubmitLabel(amountXof) {
  if (!amountXof) return t`Send the request`;
  const amount = formatXof(amountXof);
  return t`Request ${amount}`;
}

/** Route params: the payer's `msisdn`. */
export default function RequestAmountScreen({ navigation, route }) {
  const { device } = useRuntime();
  const { msisdn } = route.params;
  const lookup = useLookup('lookUpRecipient', { msisdn });
  const callRequestFunction = useRequestCall();
  // One id for each amount, so that a retry after a lost reply does not ask twice.
  const requestIdsRef = useRef({});

  const submission = useAction(async (amountXof) => {
    const requestId = requestIdsRef.current[amountXof] ?? device.createUuid();
    requestIdsRef.current[amountXof] = requestId;
    const payload = { requestId, payerMsisdn: msisdn, amountXof };
    const { id } = await callRequestFunction('requestMoney', payload);
    if (!navigation.isFocused()) return;
    device.haptics.signalSuccess();
    resetToScreen(navigation, 'MoneyRequest', { moneyRequestId: id });
  });

  if (lookup.error && !isTransientError(lookup.error)) {
    return <RefusedRecipient title={t`Request money`} msisdn={msisdn} error={lookup.error} />;
  }
  return (
    <AmountForm
      title={t`Request money`}
      presets={PRESET_AMOUNTS}
      findError={findExcessError}
      getNote={() => t`Free for you. The request is valid for 7 days.`}
      getSubmitLabel={getSubmitLabel}
      isDisabled={!lookup.data}
      isLoading={submission.isRunning}
      onSubmit={submission.run}
    >
      <RecipientCard lookup={lookup} msisdn={msisdn} />
      <ErrorNotice error={submission.error} />
    </AmountForm>
  );
}
