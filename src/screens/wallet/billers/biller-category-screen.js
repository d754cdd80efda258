import { t } from '@lingui/core/macro';

import { getBillersQuery } from '../../../api/queries/billers';
import ScreenLayout from '../../../components/ui/screen-layout';
import { useQuery } from '../../../hooks/use-query';
import { BILL_CATEGORIES } from '../../../utils/bill-categories';
import BillerList from './biller-list';

/** Route params: `category`. */
export default function BillerCategoryScreen({ navigation, route }) {
  const { category } = route.params;
  const { icon, getLabel } = BILL_CATEGORIES[category];
  const catalog = useQuery(getBillersQuery());
  return (
    <ScreenLayout variant="list" title={getLabel()}>
      <BillerList
        query={catalog}
        billers={catalog.data?.filter((biller) => biller.category === category)}
        empty={{
          icon,
          title: t`No billers yet`,
          message: t`No biller of this category accepts Tama for now.`,
          action: { label: t`See all billers`, onPress: navigation.goBack },
        }}
      />
    </ScreenLayout>
  );
}
