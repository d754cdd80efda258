import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';

import IconBadge from '../../../components/ui/icon-badge';
import ListRow from '../../../components/ui/list-row';
import SectionTitle from '../../../components/ui/section-title';
import SurfaceCard from '../../../components/ui/surface-card';
import { formatDate } from '../../../utils/format-dates';
import { formatXof } from '../../../utils/format-values';

function describeRepayment({ repaidAt, dueAt }) {
  const date = formatDate(repaidAt);
  return repaidAt > dueAt ? t`Repaid late on ${date}` : t`Repaid on ${date}`;
}

/** The repaid ones of `loans`. Each opens the receipt of its repayment. */
export default function PastLoans({ loans = [] }) {
  const navigation = useNavigation();
  const repaidLoans = loans.filter(({ state }) => state === 'repaid');
  if (repaidLoans.length === 0) return null;
  return (
    <>
      <SectionTitle title={t`Past loans`} />
      <SurfaceCard isList>
        {repaidLoans.map((loan) => (
          <ListRow
            key={loan.id}
            leading={<IconBadge icon={Check} tone="success" />}
            title={formatXof(loan.principalXof)}
            subtitle={describeRepayment(loan)}
            onPress={() => navigation.navigate('Receipt', { transactionId: loan.repaymentId })}
          />
        ))}
      </SurfaceCard>
    </>
  );
}
