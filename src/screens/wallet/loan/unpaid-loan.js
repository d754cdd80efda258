import { t } from '@lingui/core/macro';
import { getLoanState, getRepaymentXof } from '@tama/functions/domain/lending-policy';
import Clock from 'lucide-react-native/icons/clock';

import DetailRow from '../../../components/ui/detail-row';
import NoticeBanner from '../../../components/ui/notice-banner';
import SurfaceCard from '../../../components/ui/surface-card';
import { useRuntime } from '../../../hooks/use-runtime';
import { getErrorMessage } from '../../../utils/error-messages';
import { formatDate, formatInstant } from '../../../utils/format-dates';
import { formatXof } from '../../../utils/format-values';
import AmountCard from '../amount-card';
import { describeTimeLeft } from './describe-time-left';

export default function UnpaidLoan({ loan }) {
  const nowMs = useRuntime().clock.now();
  const { principalXof, feeXof, createdAt, dueAt, repaymentId } = loan;
  const isOverdue = getLoanState(loan, nowMs) === 'overdue';
  const date = formatInstant(createdAt, 'd MMM');
  const status = isOverdue
    ? { tone: 'error', label: t`Overdue` }
    : { tone: 'success', label: t({ message: 'Active', context: 'loan' }) };

  return (
    <>
      <AmountCard
        label={t`To repay`}
        amountXof={getRepaymentXof(loan)}
        status={status}
        progress={(nowMs - createdAt) / (dueAt - createdAt)}
        note={t`Received on ${date}`}
        emphasis={describeTimeLeft(loan, nowMs)}
      />
      <SurfaceCard>
        <DetailRow label={t`Amount borrowed`} value={formatXof(principalXof)} />
        <DetailRow label={t`Fee`} value={formatXof(feeXof)} />
        <DetailRow label={t`Due date`} value={formatDate(dueAt)} />
      </SurfaceCard>
      {repaymentId ? (
        <NoticeBanner tone="warning" icon={Clock}>
          {getErrorMessage({ reason: 'REPAYMENT_PENDING' })}
        </NoticeBanner>
      ) : (
        <NoticeBanner tone={isOverdue ? 'error' : 'primary'}>
          {getErrorMessage({ reason: isOverdue ? 'LOAN_OVERDUE' : 'LOAN_ACTIVE' })}
        </NoticeBanner>
      )}
    </>
  );
}
