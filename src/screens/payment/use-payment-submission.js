import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { RequestError } from '@tama/functions/domain/request-error';
import { useState } from 'react';

import { useAction } from '../../hooks/use-action';
import { useRuntime } from '../../hooks/use-runtime';
import { resetToScreen } from '../../navigation/reset-to-screen';
import { getOpenCheckout } from '../checkout/checkout-session';

/**
 * Holds the payment on the review sheet and submits it. `payment` is the intent with the selected
 * `fundingSource` and the latest price. `submit` takes `{ pin }`, `{ usesBiometrics: true }` or `{}`.
 */
export function usePaymentSubmission(intent) {
  const navigation = useNavigation();
  const { device, payments, session, statusStore } = useRuntime();
  const [payment, setPayment] = useState({ fundingSource: intent.fundingSources[0], ...intent });

  // A session that ends during the request closes the sheet and removes the screens that it opens.
  const isSheetOpen = () => statusStore.getState().paymentPrompt?.intent === intent;

  async function readCredentials({ pin, usesBiometrics }) {
    if (!usesBiometrics) return { pin };
    const { status, credential } = await device.biometrics.readCredential(t`Confirm the payment`);
    if (status === 'missing') {
      throw new RequestError('INVALID_DEVICE_CREDENTIAL', 'biometric enrolment changed');
    }
    return status === 'granted' ? { deviceCredential: credential } : null;
  }

  async function handleRefusal({ reason, details }) {
    if (reason === 'INVALID_DEVICE_CREDENTIAL') await session.deleteDeviceCredential();
    if (reason === 'PRICE_CHANGED') {
      setPayment({ ...payment, amountXof: details.amountXof, feeXof: details.feeXof });
    }
    if (reason === 'WALLET_LOCKED') {
      device.haptics.signalError();
      payments.closePrompt();
      navigation.navigate('WalletLocked');
    }
  }

  const submission = useAction(async (authorization) => {
    try {
      const credentials = await readCredentials(authorization);
      if (!credentials) return;
      const transaction = await payments.submitPayment(payment, credentials);
      if (!isSheetOpen()) return;
      payments.closePrompt(transaction);
      const params = transaction ? { transaction } : { requestId: payment.requestId };
      if (getOpenCheckout(transaction)) resetToScreen(navigation, 'Checkout', params);
      else
        resetToScreen(navigation, 'Receipt', { ...params, isNew: true, submittedIntent: payment });
    } catch (error) {
      if (isSheetOpen()) await handleRefusal(error);
      throw error;
    }
  });

  function selectFundingSource(fundingSource) {
    if (submission.isRunning) return;
    submission.clearError();
    setPayment({ ...payment, fundingSource });
  }

  const { run: submit, isRunning: isSubmitting, error } = submission;
  return { payment, selectFundingSource, submit, isSubmitting, error };
}
