import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { View } from 'react-native';

import IconButton from '../../../components/ui/icon-button';
import StyledText from '../../../components/ui/styled-text';
import { RADIUS, SPACE } from '../../../constants/design-tokens';
import { createThemedStyles } from '../../../hooks/use-theme-tokens';
import { countUnits, describeItemCount } from './order-labels';

/** The header button that opens the cart and counts its `items`. */
export default function CartButton({ items }) {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <IconButton
      icon={ShoppingCart}
      label={`${t`Cart`}, ${describeItemCount(items)}`}
      onPress={() => navigation.navigate('Cart')}
    >
      {items.length > 0 && (
        <View style={styles.badge}>
          <StyledText variant="captionStrong" color="onAccent" allowFontScaling={false}>
            {countUnits(items)}
          </StyledText>
        </View>
      )}
    </IconButton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: SPACE.xs,
    right: 2,
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
