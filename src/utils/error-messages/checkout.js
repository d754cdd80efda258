import { t } from '@lingui/core/macro';

import { formatXof } from '../format-values';

export default {
  CHECKOUT_CANCELLED: () => t`You cancelled this payment.`,
  CHECKOUT_EXPIRED: () => t`The payment was not authorised in time.`,
  BANK_NOT_FOUND: () => t`This bank is no longer available. Choose another one.`,
  AMOUNT_ABOVE_MAXIMUM({ maxXof }) {
    const maximum = formatXof(maxXof);
    return t`The maximum is ${maximum}.`;
  },
  STATEMENT_CHANGED: () => t`A payment arrived while the statement was being prepared. Try again.`,
  SHARING_FAILED: () => t`The statement could not be shared. Try again.`,
};
