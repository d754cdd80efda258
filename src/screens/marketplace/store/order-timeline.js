import { t } from '@lingui/core/macro';
import { ORDER_PROGRESS_STATES } from '@tama/functions/domain/store';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import FlexBox from '../../../components/ui/flex-box';
import IconBadge from '../../../components/ui/icon-badge';
import StyledText from '../../../components/ui/styled-text';
import { SPACE } from '../../../constants/design-tokens';
import { createThemedStyles } from '../../../hooks/use-theme-tokens';
import { formatDateTime } from '../../../utils/format-dates';

const MARKER_SIZE = 24;

const STEP_LABELS = {
  placed: () => t`Order placed`,
  paid: () => t`Payment confirmed`,
  shipped: () => t`Handed to the courier`,
  delivered: () => t`Order delivered`,
  cancelled: () => t`Order cancelled`,
};

/** Returns the recorded steps of `order`, `{ state, at }`, then those still ahead, without `at`. */
function listSteps({ state, timeline }) {
  if (state === 'cancelled') return timeline;
  const nextStates = ORDER_PROGRESS_STATES.slice(ORDER_PROGRESS_STATES.indexOf(state) + 1);
  return [...timeline, ...nextStates.map((nextState) => ({ state: nextState }))];
}

function TimelineStep({ step: { state, at }, nextStep }) {
  const styles = useStyles();
  const label = STEP_LABELS[state]();
  const date = at ? formatDateTime(at) : t`Not yet`;
  const badge =
    state === 'cancelled'
      ? { icon: X, background: 'neutral' }
      : { icon: Check, background: 'success' };
  return (
    <FlexBox isRow gap="md" align="stretch" accessible aria-label={`${label}: ${date}`}>
      <FlexBox align="center">
        {at ? (
          <IconBadge size={MARKER_SIZE} color="surface" {...badge} />
        ) : (
          <View style={styles.marker} />
        )}
        {nextStep && <View style={[styles.line, nextStep.at && styles.completedLine]} />}
      </FlexBox>
      <FlexBox isFlexible style={nextStep && styles.text}>
        <StyledText variant={at ? 'bodyStrong' : 'body'} color={at ? 'text' : 'textSecondary'}>
          {label}
        </StyledText>
        {at && (
          <StyledText variant="small" color="textSecondary">
            {date}
          </StyledText>
        )}
      </FlexBox>
    </FlexBox>
  );
}

export default function OrderTimeline({ order }) {
  const steps = listSteps(order);
  return (
    <View>
      {steps.map((step, index) => (
        <TimelineStep key={step.state} step={step} nextStep={steps[index + 1]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  completedLine: { backgroundColor: colors.success },
  text: { paddingBottom: SPACE.lg },
}));
