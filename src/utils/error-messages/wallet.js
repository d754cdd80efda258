import { t } from '@lingui/core/macro';
import { MIN_PAYMENT_COUNT, MIN_WALLET_AGE_DAYS } from '@tama/functions/domain/lending-policy';
import { MERCHANT_CODE_LENGTH } from '@tama/functions/domain/merchant-code';

import { formatXof } from '../format-values';

const getDamagedCodeMessage = () => t`This QR code is damaged. Ask for the merchant code instead.`;

export default {
  NOT_EMV: () => t`This is not a payment QR code.`,
  MALFORMED: getDamagedCodeMessage,
  CRC_MISMATCH: getDamagedCodeMessage,
  UNSUPPORTED_CURRENCY: () => t`This QR code is not in CFA francs.`,
  UNSUPPORTED_SCHEME: () => t`This QR code belongs to another payment service.`,
  UNSUPPORTED_FEE: () => t`This QR code adds a tip or a fee, which Tama does not accept.`,
  INVALID_QR_AMOUNT: () => t`The amount in this QR code is not valid. Ask for a new one.`,
  NOT_A_MERCHANT_QR: () => t`This QR code is not a merchant’s.`,
  MERCHANT_NOT_FOUND: () => t`No Tama merchant has this code. Check it with the merchant.`,
  INVALID_MERCHANT_CODE: () => t`A merchant code has ${MERCHANT_CODE_LENGTH} digits.`,
  QR_ALREADY_PAID: () => t`This QR code has already been paid.`,
  QR_PAYMENT_PENDING: () => t`A payment of this QR code is already in progress.`,

  BILLER_NOT_FOUND: () => t`This biller is no longer available.`,
  INVALID_REFERENCE: () => t`This number is incomplete or not valid.`,
  BILLER_ACCOUNT_NOT_FOUND: () => t`No account has this number. Check it and try again.`,

  INVALID_INVOICE_ID: () => t`Enter the letters and digits of the ID on your invoice.`,
  INVOICE_NOT_FOUND: () => t`Invoice not found`,
  NOTHING_DUE: () => t`Nothing due: this invoice is already paid.`,
  INVOICE_PAYMENT_PENDING: () => t`A payment of this invoice is already in progress.`,
  AMOUNT_EXCEEDS_DUE({ dueXof }) {
    const due = formatXof(dueXof);
    return t`Only ${due} is left to pay on this invoice.`;
  },

  LOAN_PENDING: () => t`Your loan request is being processed.`,
  LOAN_ACTIVE: () => t`You can borrow again once your current loan is repaid.`,
  LOAN_OVERDUE: () => t`Your loan is overdue. Repay it to borrow again.`,
  WALLET_TOO_RECENT: () => t`Your wallet must be at least ${MIN_WALLET_AGE_DAYS} days old.`,
  TOO_FEW_PAYMENTS: () => t`Make ${MIN_PAYMENT_COUNT} payments with your wallet first.`,
  LOAN_LIMIT_EXCEEDED({ limitXof }) {
    const limit = formatXof(limitXof);
    return t`You can borrow up to ${limit}.`;
  },
  TERMS_NOT_ACCEPTED: () => t`The loan terms have changed. Update Tama to read them.`,
  LOAN_NOT_FOUND: () => t`This loan no longer exists.`,
  LOAN_ALREADY_REPAID: () => t`This loan is already repaid.`,
  REPAYMENT_PENDING: () => t`Your repayment is being processed.`,
};
