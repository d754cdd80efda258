import { t } from '@lingui/core/macro';
import { MIN_DATA_TRANSFER_MB } from '@tama/functions/domain/line-amounts';

import { formatDataVolume } from '../format-values';

export default {
  NOT_OPERATOR_NUMBER: () => t`This number is with another operator.`,
  RECIPIENT_NOT_OPERATOR_NUMBER: () => t`The recipient’s number is with another operator.`,
  OFFER_NOT_FOUND: () => t`This offer is no longer on sale.`,
  INSUFFICIENT_DATA({ missingMb }) {
    if (!missingMb) return t`You do not have enough data.`;
    const missing = formatDataVolume(missingMb);
    return t`Your data is ${missing} short.`;
  },
  DATA_BELOW_MINIMUM() {
    const minimum = formatDataVolume(MIN_DATA_TRANSFER_MB);
    return t`The minimum is ${minimum}.`;
  },
};
