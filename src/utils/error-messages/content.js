import { t } from '@lingui/core/macro';

import { formatDate } from '../format-dates';

export default {
  ECARD_UNAVAILABLE: () => t`This card is no longer on sale. Choose another one.`,
  TV_PLAN_UNAVAILABLE: () => t`This plan is no longer on sale. Choose another one.`,
  TV_RENEWAL_TOO_EARLY({ retryAt }) {
    const date = formatDate(retryAt);
    return t`More than a year is already paid. You can renew from ${date}.`;
  },
};
