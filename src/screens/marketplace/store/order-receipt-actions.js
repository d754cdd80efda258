import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';

import ActionButton from '../../../components/ui/action-button';
import { resetToScreen } from '../../../navigation/reset-to-screen';

/** After a failed payment, leads back to the cart, which still holds the items. */
export default function OrderReceiptActions({ transaction, isNew }) {
  const navigation = useNavigation();
  if (!isNew || transaction.state !== 'failed') return null;
  return (
    <ActionButton
      variant="secondary"
      icon={ShoppingCart}
      label={t`Back to my cart`}
      onPress={() => resetToScreen(navigation, 'Cart')}
    />
  );
}
