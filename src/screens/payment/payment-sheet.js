import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { requiresAuthorization } from '@tama/functions/domain/pin-policy';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import ConnectionNotice from '../../components/connection-notice';
import ErrorNotice from '../../components/error-notice';
import LockMessage from '../../components/lock-message';
import PinPad from '../../components/pin-pad';
import ActionButton from '../../components/ui/action-button';
import BottomSheet from '../../components/ui/bottom-sheet';
import NoticeBanner from '../../components/ui/notice-banner';
import { useBalanceQuery, useUser } from '../../hooks/use-account';
import { useLockedUntil } from '../../hooks/use-deadline';
import { useIsOnline, useRuntime, useSession } from '../../hooks/use-runtime';
import { getErrorMessage } from '../../utils/error-messages';
import { formatXof } from '../../utils/format-values';
import { findFundingError } from '../../utils/funding-checks';
import { formatTransactionTotal } from '../../utils/transaction-labels';
import PaymentSummary from './payment-summary';
import { usePaymentSubmission } from './use-payment-submission';

const CREDENTIAL_REASONS = ['WRONG_PIN', 'INVALID_DEVICE_CREDENTIAL'];
const TOP_UP_ROUTES = { INSUFFICIENT_FUNDS: 'FinancialServices', INSUFFICIENT_AIRTIME: 'TopUp' };

/** Returns the refusal that is certain before any request, or null. */
function usePredictedError(payment, isRetry) {
  const { clock } = useRuntime();
  const balance = useBalanceQuery().data;
  const hasWallet = useUser()?.hasWallet;

  if (payment.fundingSource === 'wallet' && hasWallet === false) return { reason: 'NO_WALLET' };
  return isRetry ? null : findFundingError(payment, balance, clock.now());
}

function TopUpOffer({ payment, error }) {
  const navigation = useNavigation();
  const { payments, statusStore } = useRuntime();
  const { missingXof } = error.details;
  const missing = formatXof(missingXof);

  function openTopUp() {
    statusStore.setState(({ suspendedIntents }) => ({
      suspendedIntents: [...suspendedIntents, payment],
    }));
    payments.closePrompt();
    navigation.navigate(TOP_UP_ROUTES[error.reason], { amountXof: missingXof });
  }
  return <ActionButton label={t`Top up ${missing}`} onPress={openTopUp} />;
}

/** The review and authorization step of every payment. `payments.requestPayment` opens it. */
export default function PaymentSheet({ intent }) {
  const { payments } = useRuntime();
  const isOnline = useIsOnline();
  const lockedUntil = useLockedUntil();
  const hasDeviceCredential = useSession((session) => session.hasDeviceCredential);
  const { payment, selectFundingSource, submit, isSubmitting, error } =
    usePaymentSubmission(intent);
  // An earlier attempt may have been debited already; only the server can tell.
  const isRetry = useSession(({ intents }) => payment.requestId in intents);
  const predictedError = usePredictedError(payment, isRetry);
  useEffect(() => Keyboard.dismiss(), []);

  const isCredentialError = CREDENTIAL_REASONS.includes(error?.reason);
  const refusal = isCredentialError ? null : error;
  const shortfall = [refusal, predictedError].find(
    (candidate) => candidate?.reason in TOP_UP_ROUTES,
  );

  function renderConfirmation() {
    if (shortfall?.details.missingXof) return <TopUpOffer payment={payment} error={shortfall} />;
    if (predictedError) return null;
    if (!requiresAuthorization(payment.fundingSource)) {
      const total = formatTransactionTotal(payment);
      return (
        <ActionButton
          label={t`Confirm · ${total}`}
          isDisabled={!isOnline}
          isLoading={isSubmitting}
          onPress={() => submit({})}
        />
      );
    }
    if (lockedUntil) return <LockMessage isCompact lockedUntil={lockedUntil} />;
    return (
      <PinPad
        prompt={isSubmitting ? t`Processing…` : t`Enter your PIN`}
        errorMessage={isCredentialError ? getErrorMessage(error) : null}
        isBusy={isSubmitting}
        isDisabled={!isOnline}
        onComplete={(pin) => submit({ pin })}
        onBiometrics={hasDeviceCredential ? () => submit({ usesBiometrics: true }) : null}
      />
    );
  }

  const footer = (
    <>
      <ConnectionNotice />
      {refusal ? (
        <NoticeBanner tone="error" title={getErrorMessage(refusal)}>
          {isRetry ? null : t`Nothing was charged.`}
        </NoticeBanner>
      ) : (
        <ErrorNotice error={predictedError} />
      )}
      {renderConfirmation()}
    </>
  );
  return (
    <BottomSheet
      title={payment.review.title}
      isBusy={isSubmitting}
      onClose={() => payments.closePrompt()}
      footer={footer}
    >
      <PaymentSummary payment={payment} onSelectFundingSource={selectFundingSource} />
    </BottomSheet>
  );
}
