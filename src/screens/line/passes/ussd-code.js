import { t } from '@lingui/core/macro';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { useState } from 'react';
import { Platform } from 'react-native';

import CodePanel from '../../../components/code-panel';
import ActionButton from '../../../components/ui/action-button';
import FlexBox from '../../../components/ui/flex-box';
import NoticeBanner from '../../../components/ui/notice-banner';
import { useRuntime } from '../../../hooks/use-runtime';

// iOS does not open a tel: URL that contains * or #.
const CAN_DIAL_USSD = Platform.OS !== 'ios';

/** A USSD `code` to dial or copy. It buys a pass without a data connection. */
export default function UssdCode({ label, code }) {
  const { device } = useRuntime();
  const [hasDialFailed, setHasDialFailed] = useState(false);

  async function dialCode() {
    const isOpened = await device.links.openUrl(`tel:${encodeURIComponent(code)}`);
    setHasDialFailed(!isOpened);
  }
  return (
    <FlexBox gap="sm">
      <CodePanel label={label} code={code} />
      {CAN_DIAL_USSD && !hasDialFailed ? (
        <ActionButton icon={PhoneCall} label={t`Dial ${code}`} onPress={dialCode} />
      ) : (
        <NoticeBanner>{t`Copy the code, then paste it in your Phone app and call.`}</NoticeBanner>
      )}
    </FlexBox>
  );
}
