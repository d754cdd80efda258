import { t } from '@lingui/core/macro';
import QrCode from 'lucide-react-native/icons/qr-code';

import FlexBox from '../../../components/ui/flex-box';
import SkeletonBlock from '../../../components/ui/skeleton-block';
import ThemedIcon from '../../../components/ui/themed-icon';
import DocumentIllustration from '../document-illustration';

/** Shows where the short code is on a merchant's sign. */
export default function MerchantSignIllustration() {
  return (
    <DocumentIllustration label={t`Merchant code`} identifier="123 456">
      <FlexBox align="center" gap="xs">
        <SkeletonBlock width="60%" height={8} />
        <ThemedIcon icon={QrCode} color="text" size={88} strokeWidth={1.6} />
      </FlexBox>
    </DocumentIllustration>
  );
}
