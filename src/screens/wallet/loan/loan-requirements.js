import { t } from '@lingui/core/macro';
import { MIN_PAYMENT_COUNT, MIN_WALLET_AGE_DAYS } from '@tama/functions/domain/lending-policy';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';

import IconBadge from '../../../components/ui/icon-badge';
import ListRow from '../../../components/ui/list-row';
import SurfaceCard from '../../../components/ui/surface-card';
import { formatDate } from '../../../utils/format-dates';

function RequirementRow({ isMet, title, progressText }) {
  return (
    <ListRow
      leading={<IconBadge icon={isMet ? Check : Hourglass} tone={isMet ? 'success' : 'warning'} />}
      title={title}
      subtitle={isMet ? t`Condition met` : progressText}
    />
  );
}

/** The two conditions of the lending policy, and how far the user is from each. */
export default function LoanRequirements({ eligibility: { reason, eligibleAt, paymentCount } }) {
  const date = formatDate(eligibleAt);
  return (
    <SurfaceCard isList>
      <RequirementRow
        isMet={reason !== 'WALLET_TOO_RECENT'}
        title={t`A wallet open for ${MIN_WALLET_AGE_DAYS} days`}
        progressText={t`You reach this on ${date}`}
      />
      <RequirementRow
        isMet={paymentCount >= MIN_PAYMENT_COUNT}
        title={t`${MIN_PAYMENT_COUNT} payments or transfers`}
        progressText={t`${paymentCount} of ${MIN_PAYMENT_COUNT} so far`}
      />
    </SurfaceCard>
  );
}
