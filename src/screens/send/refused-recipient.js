import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { formatMobileNumber } from '@tama/functions/domain/mobile-number';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import ScreenLayout from '../../components/ui/screen-layout';
import StateMessage from '../../components/ui/state-message';
import { getErrorMessage } from '../../utils/error-messages';

/** A whole screen for a refused `lookUpRecipient`. `msisdn` is absent when the lookup is by alias. */
export default function RefusedRecipient({ title, msisdn, error }) {
  const navigation = useNavigation();
  return (
    <ScreenLayout variant="form" title={title}>
      <StateMessage
        icon={UserRoundX}
        tone="warning"
        title={msisdn ? formatMobileNumber(msisdn) : t`This code cannot be used`}
        message={getErrorMessage(error)}
        action={{ label: t`Choose someone else`, onPress: navigation.goBack }}
      />
    </ScreenLayout>
  );
}
