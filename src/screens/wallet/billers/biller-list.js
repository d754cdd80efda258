import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { getDistanceKm, sortBillers } from '@tama/functions/domain/billers';

import QueryList from '../../../components/query-list';
import CardSegment from '../../../components/ui/card-segment';
import IconBadge from '../../../components/ui/icon-badge';
import ListRow from '../../../components/ui/list-row';
import StatusPill from '../../../components/ui/status-pill';
import { BILL_CATEGORIES } from '../../../utils/bill-categories';
import { formatDecimal } from '../../../utils/format-values';
import SortControl from './sort-control';
import { usePosition } from './use-position';

function formatKilometers(distanceKm) {
  const kilometers = formatDecimal(distanceKm < 10 ? distanceKm : Math.round(distanceKm));
  return t`${kilometers} km`;
}

function BillerRow({ biller, position }) {
  const navigation = useNavigation();
  const { id, name, category, location } = biller;
  const { icon, getLabel } = BILL_CATEGORIES[category];
  const subtitle = location?.address ?? getLabel();
  const distance = position && location && formatKilometers(getDistanceKm(position, location));
  return (
    <ListRow
      leading={<IconBadge icon={icon} />}
      title={name}
      subtitle={subtitle}
      label={[name, subtitle, distance].filter(Boolean).join(', ')}
      trailing={distance && <StatusPill tone="neutral" label={distance} />}
      onPress={() => navigation.navigate('BillerPayment', { billerId: id })}
    />
  );
}

/** The `billers` that a screen selected from the catalog `query`, by distance or by name. */
export default function BillerList({ query, billers, header, empty }) {
  const positioning = usePosition();
  const { position } = positioning;
  const sortedBillers = billers && sortBillers(billers, position);

  function renderItem({ item, index }) {
    return (
      <CardSegment isFirst={index === 0} isLast={index === billers.length - 1}>
        <BillerRow biller={item} position={position} />
      </CardSegment>
    );
  }
  return (
    <QueryList
      query={query}
      items={sortedBillers}
      renderItem={renderItem}
      empty={empty}
      header={
        <>
          {header}
          {billers?.some(({ location }) => location) && <SortControl {...positioning} />}
        </>
      }
    />
  );
}
