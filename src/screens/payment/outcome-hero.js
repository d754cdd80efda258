import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';

import AmountText from '../../components/ui/amount-text';
import FlexBox from '../../components/ui/flex-box';
import HeroPanel from '../../components/ui/hero-panel';
import IconBadge from '../../components/ui/icon-badge';
import StyledText from '../../components/ui/styled-text';
import { SPACE } from '../../constants/design-tokens';
import { formatDataVolume } from '../../utils/format-values';
import { isMeasuredInData } from '../../utils/transaction-labels';

const STATE_BADGES = {
  succeeded: { icon: Check, background: 'successOnHeader' },
  pending: { icon: Clock, background: 'accent' },
  failed: { icon: X, background: 'errorOnHeader' },
  reversed: { icon: Undo2, background: 'onHeaderSecondary' },
};

/** The top of a receipt. `payment` is a Transaction or an intent. */
export default function OutcomeHero({ state, title, payment }) {
  return (
    <HeroPanel isCentered overlap={36}>
      <FlexBox align="center" gap="md" style={{ marginTop: SPACE.lg }}>
        <IconBadge size={64} color="onAccent" {...STATE_BADGES[state]} />
        <FlexBox align="center">
          <StyledText
            variant="bodyStrong"
            color="onHeader"
            align="center"
            role="heading"
            aria-live="polite"
          >
            {title}
          </StyledText>
          {isMeasuredInData(payment) ? (
            <StyledText variant="hero" color="onHeader">
              {formatDataVolume(payment.dataMb)}
            </StyledText>
          ) : (
            <AmountText amountXof={payment.amountXof} color="onHeader" />
          )}
        </FlexBox>
      </FlexBox>
    </HeroPanel>
  );
}
