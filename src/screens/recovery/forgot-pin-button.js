import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import ActionButton from '../../components/ui/action-button';
import { SPACE } from '../../constants/design-tokens';

export default function ForgotPinButton({ isInHeader }) {
  const navigation = useNavigation();
  return (
    <ActionButton
      variant={isInHeader ? 'link' : 'secondary'}
      label={t`Forgot your PIN?`}
      onPress={() => navigation.navigate('ForgotPin')}
      style={isInHeader && { marginRight: SPACE.sm }}
    />
  );
}
