import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/design-tokens';
import { createThemedStyles } from '../../hooks/use-theme-tokens';

/** A bordered card. With `isList`, its children are rows with dividers between them. */
export default function SurfaceCard({ isList, style, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, !isList && styles.padded, style]} {...props}>
      {isList
        ? Children.toArray(children).map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={styles.divider} />}
              {row}
            </Fragment>
          ))
        : children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { paddingVertical: SPACE.lg, gap: SPACE.md },
  divider: { height: 1, backgroundColor: colors.border },
}));
