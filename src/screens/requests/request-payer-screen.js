import { t } from '@lingui/core/macro';

import RecipientPicker from '../../components/recipient-picker/recipient-picker';

export default function RequestPayerScreen({ navigation }) {
  return (
    <RecipientPicker
      title={t`Request money`}
      emptyTitle={t`Who do you want to ask?`}
      onSelect={({ msisdn }) => navigation.navigate('RequestAmount', { msisdn })}
    />
  );
}
