import { t } from '@lingui/core/macro';
import Lock from 'lucide-react-native/icons/lock';

import { SPACE } from '../constants/design-tokens';
import CountdownText from './countdown-text';
import StateMessage from './ui/state-message';
import StyledText from './ui/styled-text';

export default function LockMessage({ lockedUntil, isCompact }) {
  return (
    <StateMessage
      icon={Lock}
      tone="error"
      isCompact={isCompact}
      title={t`Wallet locked`}
      message={t`Three wrong PINs were entered. Your money is safe.`}
    >
      <StyledText variant="small" color="textSecondary" style={{ marginTop: SPACE.lg }}>
        {t`Try again in`}
      </StyledText>
      <CountdownText variant="hero" deadlineMs={lockedUntil} />
    </StateMessage>
  );
}
