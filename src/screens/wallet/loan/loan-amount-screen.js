import { t } from '@lingui/core/macro';
import {
  getLoanDueAt,
  getRepaymentXof,
  LOAN_FEE_PERCENT,
} from '@tama/functions/domain/lending-policy';
import { useState } from 'react';
import { View } from 'react-native';

import ActionButton from '../../../components/ui/action-button';
import DashedDivider from '../../../components/ui/dashed-divider';
import DetailRow from '../../../components/ui/detail-row';
import PressableArea from '../../../components/ui/pressable-area';
import ScreenLayout from '../../../components/ui/screen-layout';
import StyledText from '../../../components/ui/styled-text';
import SurfaceCard from '../../../components/ui/surface-card';
import { BUTTON_HEIGHT, RADIUS, SPACE } from '../../../constants/design-tokens';
import { useRuntime } from '../../../hooks/use-runtime';
import { createThemedStyles } from '../../../hooks/use-theme-tokens';
import { formatDate } from '../../../utils/format-dates';
import { formatXof } from '../../../utils/format-values';
import StepHeading from './step-heading';

/** Route params: `offers`, each `{ principalXof, feeXof }`, smallest first. */
export default function LoanAmountScreen({ navigation, route }) {
  const styles = useStyles();
  const { clock } = useRuntime();
  const { offers } = route.params;
  const [offer, setOffer] = useState(offers[0]);

  function renderOption(option) {
    const label = formatXof(option.principalXof);
    const isSelected = option.principalXof === offer.principalXof;
    return (
      <PressableArea
        key={option.principalXof}
        role="radio"
        label={label}
        aria-checked={isSelected}
        onPress={() => setOffer(option)}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        <StyledText variant="title" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </StyledText>
      </PressableArea>
    );
  }

  const footer = (
    <ActionButton label={t`Continue`} onPress={() => navigation.navigate('LoanTerms', { offer })} />
  );
  return (
    <ScreenLayout title={t`Apply for a loan`} footer={footer}>
      <StepHeading stepNumber={1} title={t`How much do you need?`} />
      <View role="radiogroup" style={styles.options}>
        {offers.map(renderOption)}
      </View>
      <SurfaceCard>
        <DetailRow label={t`You receive`} value={formatXof(offer.principalXof)} />
        <DetailRow label={t`Fee (${LOAN_FEE_PERCENT}%)`} value={formatXof(offer.feeXof)} />
        <DetailRow label={t`Due date`} value={formatDate(getLoanDueAt(clock.now()))} />
        <DashedDivider />
        <DetailRow isTotal label={t`To repay`} value={formatXof(getRepaymentXof(offer))} />
      </SurfaceCard>
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  option: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
