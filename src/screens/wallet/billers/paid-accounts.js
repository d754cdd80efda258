import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import IconBadge from '../../../components/ui/icon-badge';
import ListRow from '../../../components/ui/list-row';
import SectionTitle from '../../../components/ui/section-title';
import SurfaceCard from '../../../components/ui/surface-card';
import { BILL_CATEGORIES } from '../../../utils/bill-categories';
import { formatReference } from './format-reference';

/** The `accounts` that the user paid before, up to `maxCount`, if their biller is in `billers`. */
export default function PaidAccounts({ accounts = [], billers = [], maxCount }) {
  const navigation = useNavigation();
  const entries = accounts
    .map((account) => ({ account, biller: billers.find(({ id }) => id === account.billerId) }))
    .filter(({ biller }) => biller)
    .slice(0, maxCount);
  if (entries.length === 0) return null;

  return (
    <>
      <SectionTitle title={t`Pay again`} />
      <SurfaceCard isList>
        {entries.map(({ account, biller }) => (
          <ListRow
            key={account.id}
            leading={<IconBadge icon={BILL_CATEGORIES[biller.category].icon} />}
            title={biller.name}
            subtitle={[formatReference(account.reference), account.holderName]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => navigation.navigate('BillerAmount', { biller, account })}
          />
        ))}
      </SurfaceCard>
    </>
  );
}
