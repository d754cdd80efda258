import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { getTotalXof } from '@tama/functions/domain/fees';

import SupportButton from '../../components/support-button';
import ActionButton from '../../components/ui/action-button';
import { useLookup } from '../../hooks/use-lookup';
import { useIsOnline, useRuntime } from '../../hooks/use-runtime';
import { formatXof } from '../../utils/format-values';
import CloseRequestButton from './close-request-button';
import { createRequestPaymentIntent, createReturnIntent } from './request-intents';

function AcceptButton({ label, intent, isLoading }) {
  const { payments } = useRuntime();
  const isOnline = useIsOnline();
  return (
    <ActionButton
      label={label}
      isDisabled={!isOnline || isLoading}
      isLoading={isLoading}
      onPress={() => payments.requestPayment(intent)}
    />
  );
}

function PayButton({ moneyRequest }) {
  // The lookup only supplies the first-time mark, so its failure does not block the payment.
  const { data, error } = useLookup('lookUpRecipient', { msisdn: moneyRequest.requesterMsisdn });
  const intent = createRequestPaymentIntent(moneyRequest, data?.isFirstTime);
  const total = formatXof(getTotalXof(intent));
  return <AcceptButton label={t`Pay ${total}`} intent={intent} isLoading={!data && !error} />;
}

function ReturnButton({ moneyRequest }) {
  const amount = formatXof(moneyRequest.amountXof);
  return <AcceptButton label={t`Return ${amount}`} intent={createReturnIntent(moneyRequest)} />;
}

/** The buttons that fit the state of `moneyRequest` and the user's role in it. */
export default function RequestActions({ moneyRequest, description }) {
  const navigation = useNavigation();
  const { state, isPayer, isReturn, transactionId } = description;
  const isOpen = state === 'open';
  const hasReceipt = Boolean(transactionId) && (state === 'paid' || state === 'paying');
  const isUnreturned = isReturn && !isPayer && (state === 'declined' || state === 'expired');
  const PayerButton = isReturn ? ReturnButton : PayButton;

  return (
    <>
      {isOpen && <CloseRequestButton moneyRequestId={moneyRequest.id} description={description} />}
      {isUnreturned && <SupportButton />}
      {hasReceipt && (
        <ActionButton
          variant="secondary"
          label={t`See the receipt`}
          onPress={() => navigation.navigate('Receipt', { transactionId })}
        />
      )}
      {isOpen && isPayer ? (
        <PayerButton moneyRequest={moneyRequest} />
      ) : (
        <ActionButton label={t`Done`} onPress={navigation.goBack} />
      )}
    </>
  );
}
