import { t } from '@lingui/core/macro';

import RecipientPicker from '../../../components/recipient-picker/recipient-picker';
import ScreenLayout from '../../../components/ui/screen-layout';
import { useIsOperatorLine } from '../../../hooks/use-account';
import OtherOperatorMessage from '../other-operator-message';

export default function TransferRecipientScreen({ navigation }) {
  const isOperatorLine = useIsOperatorLine();
  const title = t`Transfer airtime or data`;
  if (!isOperatorLine) {
    return (
      <ScreenLayout title={title}>
        <OtherOperatorMessage
          action={{ label: t`Top up a line`, onPress: () => navigation.replace('TopUp') }}
        />
      </ScreenLayout>
    );
  }
  return (
    <RecipientPicker
      title={title}
      onSelect={(recipient) => navigation.navigate('LineTransferAmount', { recipient })}
    />
  );
}
