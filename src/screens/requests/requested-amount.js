import { t } from '@lingui/core/macro';
import { MAX_REQUEST_XOF } from '@tama/functions/domain/money-requests';

import { formatXof } from '../../utils/format-values';

export const PRESET_AMOUNTS = [1000, 2000, 5000, 10_000];

/** Returns a message if no payer could send `amountXof` within the daily cap, or null. */
export function findExcessError(amountXof) {
  const maximum = formatXof(MAX_REQUEST_XOF);
  return amountXof > MAX_REQUEST_XOF ? t`The maximum is ${maximum}.` : null;
}
