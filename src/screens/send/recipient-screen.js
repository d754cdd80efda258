import { t } from '@lingui/core/macro';

import RecipientPicker from '../../components/recipient-picker/recipient-picker';

export default function RecipientScreen({ navigation }) {
  return (
    <RecipientPicker
      title={t`Send money`}
      onSelect={({ msisdn }) => navigation.navigate('SendAmount', { msisdn })}
    />
  );
}
