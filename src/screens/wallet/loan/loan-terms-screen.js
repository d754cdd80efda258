import { t } from '@lingui/core/macro';
import { getLoanDueAt, getRepaymentXof } from '@tama/functions/domain/lending-policy';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import ConnectionNotice from '../../../components/connection-notice';
import ActionButton from '../../../components/ui/action-button';
import IconBadge from '../../../components/ui/icon-badge';
import ListRow from '../../../components/ui/list-row';
import PressableArea from '../../../components/ui/pressable-area';
import ScreenLayout from '../../../components/ui/screen-layout';
import StyledText from '../../../components/ui/styled-text';
import SurfaceCard from '../../../components/ui/surface-card';
import ThemedIcon from '../../../components/ui/themed-icon';
import { SPACE, TOUCH_TARGET } from '../../../constants/design-tokens';
import { useIsOnline, useRuntime } from '../../../hooks/use-runtime';
import { formatDate } from '../../../utils/format-dates';
import { formatXof } from '../../../utils/format-values';
import { createApplicationIntent } from './loan-intents';
import StepHeading from './step-heading';

// A change to the meaning of these terms requires a new LOAN_TERMS_VERSION.
function listTerms(offer, dueAt) {
  const total = formatXof(getRepaymentXof(offer));
  const fee = formatXof(offer.feeXof);
  const date = formatDate(dueAt);
  return [
    {
      icon: HandCoins,
      title: t`You repay ${total}`,
      subtitle: t`In one payment. This includes the ${fee} fee, even if you repay early.`,
    },
    {
      icon: CalendarClock,
      title: t`By ${date}`,
      subtitle: t`You have until midnight, Abidjan time.`,
    },
    {
      icon: BellRing,
      title: t`No automatic debit`,
      subtitle: t`We remind you by SMS, and you repay from your wallet.`,
    },
    {
      icon: TriangleAlert,
      title: t`If you are late`,
      subtitle: t`There is no penalty, but you cannot borrow until you repay, and your limit does not rise.`,
    },
  ];
}

/** Route params: `offer`, `{ principalXof, feeXof }`. */
export default function LoanTermsScreen({ route }) {
  const { clock, payments } = useRuntime();
  const isOnline = useIsOnline();
  const [isAccepted, setIsAccepted] = useState(false);
  const { offer } = route.params;
  const dueAt = getLoanDueAt(clock.now());
  const amount = formatXof(offer.principalXof);

  const footer = (
    <>
      <PressableArea
        role="checkbox"
        label={t`I have read and accept these terms`}
        aria-checked={isAccepted}
        onPress={() => setIsAccepted(!isAccepted)}
        style={styles.checkbox}
      >
        <ThemedIcon
          icon={isAccepted ? SquareCheck : Square}
          color={isAccepted ? 'primary' : 'textSecondary'}
          size={26}
        />
        <StyledText variant="bodyStrong" style={styles.checkboxLabel}>
          {t`I have read and accept these terms`}
        </StyledText>
      </PressableArea>
      <ActionButton
        label={t`Borrow ${amount}`}
        isDisabled={!isAccepted || !isOnline}
        onPress={() => payments.requestPayment(createApplicationIntent(offer, dueAt))}
      />
    </>
  );
  return (
    <ScreenLayout title={t`Apply for a loan`} footer={footer}>
      <ConnectionNotice />
      <StepHeading stepNumber={2} title={t`The terms of your loan`} />
      <SurfaceCard isList>
        {listTerms(offer, dueAt).map(({ icon, ...text }) => (
          <ListRow
            key={text.title}
            leading={<IconBadge icon={icon} />}
            style={styles.term}
            {...text}
          />
        ))}
      </SurfaceCard>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  term: { paddingVertical: SPACE.md },
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: TOUCH_TARGET },
  checkboxLabel: { flex: 1 },
});
