import { formatMobileNumber } from '@tama/functions/domain/mobile-number';
import MapPin from 'lucide-react-native/icons/map-pin';

import IconBadge from '../../../components/ui/icon-badge';
import ListRow from '../../../components/ui/list-row';

/** A parsed delivery `address`. Other props go to ListRow. */
export default function AddressRow({ address, ...rowProps }) {
  const { commune, neighborhood, landmark, phone } = address;
  return (
    <ListRow
      leading={<IconBadge icon={MapPin} />}
      title={`${commune}, ${neighborhood}`}
      subtitle={`${landmark}\n${formatMobileNumber(phone)}`}
      {...rowProps}
    />
  );
}
