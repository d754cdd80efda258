import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { useRuntime } from '../hooks/use-runtime';
import { maskMobileNumber } from '../utils/number-mask';
import CodePanel from './code-panel';
import ActionButton from './ui/action-button';
import BottomSheet from './ui/bottom-sheet';
import StyledText from './ui/styled-text';

/** Opens the support group. If no app opens it, a sheet offers the link and the phone number. */
export default function SupportButton({ label = t`Contact support`, variant = 'secondary', icon }) {
  const { config, device } = useRuntime();
  const [isFallbackShown, setIsFallbackShown] = useState(false);
  const { supportUrl } = config;
  const supportPhoneNumber = maskMobileNumber(config.supportPhoneNumber);

  async function openSupportGroup() {
    setIsFallbackShown(!(await device.links.openUrl(supportUrl)));
  }
  return (
    <>
      <ActionButton variant={variant} icon={icon} label={label} onPress={openSupportGroup} />
      {isFallbackShown && (
        <BottomSheet title={t`Contact support`} onClose={() => setIsFallbackShown(false)}>
          <StyledText color="textSecondary">
            {t`No app on this phone opens the support group. Copy its link, or call us.`}
          </StyledText>
          <CodePanel label={t`Support group`} code={supportUrl} />
          <ActionButton
            label={t`Call ${supportPhoneNumber}`}
            onPress={() => device.links.openUrl(`tel:${config.supportPhoneNumber}`)}
          />
        </BottomSheet>
      )}
    </>
  );
}
