import { useNavigation } from '@react-navigation/native';
import { parsePaymentQr } from '@tama/functions/domain/payment-qr';
import { RequestError } from '@tama/functions/domain/request-error';
import { useEffect, useRef, useState } from 'react';

import { useAction } from '../../../hooks/use-action';
import { useIsOnline, useRuntime } from '../../../hooks/use-runtime';
import { createMerchantIntent } from './merchant-intent';

function parseScannedCode(qrPayload) {
  const qr = parsePaymentQr(qrPayload);
  if (qr.ok) return qr;
  // The message of INVALID_AMOUNT asks the user to correct what they typed.
  const reason = qr.reason === 'INVALID_AMOUNT' ? 'INVALID_QR_AMOUNT' : qr.reason;
  throw new RequestError(reason, 'qrPayload is not a payable code');
}

/**
 * Turns scan events into one payment. The camera repeats a code while it is in view, so
 * `handleScan` ignores the payload that it handled last, and only `retryScan` handles it again.
 * `cancelledMerchant` is the merchant whose review sheet the user closed.
 */
export function useQrPayment() {
  const navigation = useNavigation();
  const { api, device, payments } = useRuntime();
  const isOnline = useIsOnline();
  const lastPayloadRef = useRef(null);
  const [cancelledMerchant, setCancelledMerchant] = useState(null);

  async function openMerchantPayment(code) {
    const merchant = await api.callFunction('lookUpMerchant', code);
    if (!navigation.isFocused()) return;
    const { amountXof } = merchant;
    if (amountXof === null) {
      navigation.navigate('MerchantAmount', { merchant, code });
      return;
    }
    const intent = createMerchantIntent({ merchant, code, amountXof });
    if (!(await payments.requestPayment(intent))) setCancelledMerchant(merchant);
  }

  const scan = useAction(async (qrPayload) => {
    lastPayloadRef.current = qrPayload;
    setCancelledMerchant(null);
    try {
      const { payeeType, payeeId, amountXof } = parseScannedCode(qrPayload);
      if (payeeType === 'person') navigation.navigate('SendAmount', { alias: payeeId, amountXof });
      else await openMerchantPayment({ qrPayload });
    } catch (error) {
      device.haptics.signalError();
      throw error;
    }
  });

  // Each visit starts afresh, so that the same code can be scanned again.
  const { clearError } = scan;
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        lastPayloadRef.current = null;
        setCancelledMerchant(null);
        clearError();
      }),
    [navigation, clearError],
  );

  return {
    isChecking: scan.isRunning,
    error: scan.error,
    cancelledMerchant,
    handleScan(qrPayload) {
      if (isOnline && qrPayload !== lastPayloadRef.current) scan.run(qrPayload);
    },
    retryScan: () => scan.run(lastPayloadRef.current),
  };
}
