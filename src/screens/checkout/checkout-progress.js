import { ActivityIndicator, StyleSheet } from 'react-native';

import FlexBox from '../../components/ui/flex-box';
import StyledText from '../../components/ui/styled-text';
import { useThemeTokens } from '../../hooks/use-theme-tokens';

/** Covers the area of the hosted page with a spinner and `label`. */
export default function CheckoutProgress({ label }) {
  const { colors } = useThemeTokens();
  return (
    <FlexBox
      accessible
      role="progressbar"
      aria-label={label}
      align="center"
      justify="center"
      gap="lg"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    >
      <ActivityIndicator size="large" color={colors.primary} />
      <StyledText color="textSecondary" align="center">
        {label}
      </StyledText>
    </FlexBox>
  );
}
