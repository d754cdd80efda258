import { StyleSheet } from 'react-native';

import CatalogImage from '../../components/catalog-image';
import ListRow from '../../components/ui/list-row';
import SurfaceCard from '../../components/ui/surface-card';
import { SPACE } from '../../constants/design-tokens';

/** The card above a receipt that opens what was bought. Other props go to ListRow. */
export default function PurchaseLink({ imageUrl, icon, ...rowProps }) {
  const image = (
    <CatalogImage imageUrl={imageUrl} icon={icon} contentPosition="right" style={styles.image} />
  );
  return (
    <SurfaceCard isList style={styles.card}>
      <ListRow leading={image} {...rowProps} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: SPACE.sm },
  image: { width: 56, height: 56, borderRadius: 10 },
});
