import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { MERCHANT_CODE_LENGTH, parseMerchantCode } from '@tama/functions/domain/merchant-code';
import Store from 'lucide-react-native/icons/store';

import ThemedIcon from '../../../components/ui/themed-icon';
import { useRuntime } from '../../../hooks/use-runtime';
import ReferenceForm from '../reference-form';
import MerchantSignIllustration from './merchant-sign-illustration';

/** Also replaces the scanner when the camera is unavailable, with a `notice` that says why. */
export default function MerchantCodeScreen({ notice }) {
  const navigation = useNavigation();
  const { api } = useRuntime();
  return (
    <ReferenceForm
      title={t`Pay a merchant`}
      header={notice}
      field={{
        label: t`Merchant code`,
        hint: t`The ${MERCHANT_CODE_LENGTH} digits shown with the merchant’s QR code.`,
        keyboardType: 'number-pad',
        autoFocus: !notice,
        leading: <ThemedIcon icon={Store} color="textSecondary" size={20} />,
      }}
      parseText={parseMerchantCode}
      fetchRecord={({ shortCode }) => api.callFunction('lookUpMerchant', { shortCode })}
      onFound={(merchant) =>
        navigation.navigate('MerchantAmount', { merchant, code: { shortCode: merchant.shortCode } })
      }
    >
      <MerchantSignIllustration />
    </ReferenceForm>
  );
}
