import { t } from '@lingui/core/macro';

import FlexBox from '../../../components/ui/flex-box';
import ProgressBar from '../../../components/ui/progress-bar';
import StyledText from '../../../components/ui/styled-text';

// The amount, the terms and the PIN.
const STEP_COUNT = 3;

/** The `title` of one step of the loan application. `stepNumber` starts at 1. */
export default function StepHeading({ stepNumber, title }) {
  return (
    <FlexBox gap="md">
      <FlexBox isRow gap="xs">
        {Array.from({ length: STEP_COUNT }, (_, index) => (
          <FlexBox key={index} isFlexible>
            <ProgressBar ratio={index < stepNumber ? 1 : 0} />
          </FlexBox>
        ))}
      </FlexBox>
      <FlexBox>
        <StyledText variant="small" color="textSecondary">
          {t`Step ${stepNumber} of ${STEP_COUNT}`}
        </StyledText>
        <StyledText variant="heading" role="heading">
          {title}
        </StyledText>
      </FlexBox>
    </FlexBox>
  );
}
