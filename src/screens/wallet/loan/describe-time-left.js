import { plural, t } from '@lingui/core/macro';
import { getDaysUntilDue } from '@tama/functions/domain/lending-policy';

export function describeTimeLeft(loan, nowMs) {
  const daysUntilDue = getDaysUntilDue(loan, nowMs);
  const dayCount = Math.abs(daysUntilDue);
  if (daysUntilDue === 0) return t`Due today`;
  return daysUntilDue > 0
    ? plural(dayCount, { one: '# day left', other: '# days left' })
    : plural(dayCount, { one: '# day late', other: '# days late' });
}
