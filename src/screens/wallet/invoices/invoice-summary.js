import { t } from '@lingui/core/macro';

import DetailRow from '../../../components/ui/detail-row';
import SurfaceCard from '../../../components/ui/surface-card';
import { formatDate, formatInstant } from '../../../utils/format-dates';
import { formatXof } from '../../../utils/format-values';

/** What the operator says of `invoice`. It can omit the holder's name and the period. */
export default function InvoiceSummary({ invoice }) {
  const { invoiceId, holderName, totalXof, dueXof, pendingXof, periodStartAt, periodEndAt } =
    invoice;
  const paidXof = totalXof - dueXof - pendingXof;
  return (
    <SurfaceCard>
      {holderName && <DetailRow label={t`Account holder`} value={holderName} />}
      <DetailRow label={t`Invoice ID`} value={invoiceId} />
      {periodStartAt && periodEndAt && (
        <DetailRow
          label={t`Period`}
          value={`${formatInstant(periodStartAt, 'd MMM')} – ${formatDate(periodEndAt)}`}
        />
      )}
      <DetailRow label={t`Invoice total`} value={formatXof(totalXof)} />
      {paidXof > 0 && <DetailRow label={t`Already paid`} value={formatXof(paidXof)} />}
      {pendingXof > 0 && <DetailRow label={t`Being paid`} value={formatXof(pendingXof)} />}
    </SurfaceCard>
  );
}
