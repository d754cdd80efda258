import Package from 'lucide-react-native/icons/package';

import CatalogImage from '../../../components/catalog-image';
import { SPACE } from '../../../constants/design-tokens';

/** The thumbnail of an item of a cart or an order. */
export default function ItemImage({ item, size = 48 }) {
  const style = { width: size, height: size, borderRadius: SPACE.md };
  return <CatalogImage imageUrl={item.imageUrl} icon={Package} style={style} />;
}
