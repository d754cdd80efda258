import { plural, t } from '@lingui/core/macro';
import { DAILY_OUTFLOW_CAP_XOF, MIN_TRANSFER_XOF } from '@tama/functions/domain/fees';

import { formatRecentInstant } from '../format-dates';
import { formatXof } from '../format-values';

export default {
  NETWORK_ERROR: () => t`No connection. Check your network and try again.`,
  TIMEOUT: () => t`The network is too slow. Try again in a moment.`,
  SERVER_ERROR: () => t`Something went wrong on our side. Try again in a moment.`,
  BUSY: () => t`The service is busy. Try again in a moment.`,
  PARTNER_UNAVAILABLE: () => t`This service is not answering. Try again in a moment.`,
  UNAUTHENTICATED: () => t`Your session has ended. Sign in again.`,
  PIN_NOT_VERIFIED: () => t`Your session has ended. Sign in again.`,
  INVALID_INPUT: () => t`Some details are not valid. Check them and try again.`,
  RATE_LIMITED({ retryAt, serverTimeMs }) {
    const time = formatRecentInstant(retryAt, serverTimeMs);
    return t`Too many attempts. Try again after ${time}.`;
  },

  INVALID_NUMBER: () => t`Enter a mobile number that starts with 01, 05 or 07.`,
  INVALID_NUMBER_LENGTH: () => t`A mobile number has 10 digits.`,
  LANDLINE_NUMBER: () => t`This is a landline. Enter a mobile number.`,
  FOREIGN_NUMBER: () => t`Only Côte d’Ivoire numbers (+225) are accepted.`,
  INVALID_AMOUNT: () => t`Enter an amount in francs, such as 2000.`,
  FRACTIONAL_AMOUNT: () => t`Enter whole francs, with no decimals.`,
  AMOUNT_TOO_LARGE: () => t`This amount is too large.`,
  AMOUNT_BELOW_MINIMUM({ minXof = MIN_TRANSFER_XOF }) {
    const minimum = formatXof(minXof);
    return t`The minimum is ${minimum}.`;
  },

  INVALID_CODE: () => t`Code incorrect or expired`,
  WRONG_PIN: ({ remainingAttempts }) =>
    plural(remainingAttempts, {
      one: 'Wrong PIN. # attempt left.',
      other: 'Wrong PIN. # attempts left.',
    }),
  PIN_REQUIRED: () => t`Enter your PIN`,
  WALLET_LOCKED: () => t`Your wallet is locked after three wrong PINs.`,
  INVALID_DEVICE_CREDENTIAL: () => t`Biometrics are no longer set up. Enter your PIN.`,
  WALLET_FROZEN: () => t`Your account is suspended. Contact support to restore it.`,
  NO_WALLET: () => t`You need a wallet for this. Register your SIM card to open one.`,
  SIM_NOT_REGISTERED: () => t`Your SIM card is not registered yet.`,

  SELF_TRANSFER: () => t`This is your own number. Choose someone else.`,
  RECIPIENT_HAS_NO_WALLET: () => t`This number has no Tama wallet yet.`,
  PRICE_CHANGED: () => t`The price has changed. Check the new total and confirm again.`,
  REQUEST_ID_REUSED: () => t`This payment was already sent. Check your history.`,
  DECLINED: () => t`The payment was declined.`,
  INSUFFICIENT_FUNDS({ missingXof, feeXof }) {
    const missing = formatXof(missingXof);
    if (!feeXof) return t`Your wallet is ${missing} short.`;
    const fee = formatXof(feeXof);
    return t`With the ${fee} fee, your wallet is ${missing} short.`;
  },
  INSUFFICIENT_AIRTIME({ missingXof }) {
    if (!missingXof) return t`You do not have enough airtime.`;
    const missing = formatXof(missingXof);
    return t`Your airtime is ${missing} short.`;
  },
  DAILY_CAP_EXCEEDED({ remainingXof }) {
    const cap = formatXof(DAILY_OUTFLOW_CAP_XOF);
    const remaining = formatXof(remainingXof);
    return t`The daily limit is ${cap}. You can still spend ${remaining} today.`;
  },
};
