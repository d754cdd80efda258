import { useNavigation } from '@react-navigation/native';

import ActionButton from '../../components/ui/action-button';
import { SPACE } from '../../constants/design-tokens';

/** A link to `routeName`, for ScreenLayout's `headerAction`. */
export default function HeaderLink({ icon, label, routeName }) {
  const navigation = useNavigation();
  return (
    <ActionButton
      variant="link"
      icon={icon}
      label={label}
      onPress={() => navigation.navigate(routeName)}
      style={{ marginHorizontal: SPACE.sm }}
    />
  );
}
