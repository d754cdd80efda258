import CatalogImage from '../../components/catalog-image';
import ListRow from '../../components/ui/list-row';
import { RADIUS, SPACE } from '../../constants/design-tokens';
import { createThemedStyles } from '../../hooks/use-theme-tokens';

/** The row of a receipt that opens what was bought. Other props go to ListRow. */
export default function PurchaseLink({ imageUrl, icon, ...rowProps }) {
  const styles = useStyles();
  const image = (
    <CatalogImage imageUrl={imageUrl} icon={icon} contentPosition="right" style={styles.image} />
  );
  return <ListRow leading={image} style={styles.row} {...rowProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primarySurface,
  },
  image: { width: 52, height: 52, borderRadius: 10 },
}));
