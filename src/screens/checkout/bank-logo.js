import { StyleSheet, View } from 'react-native';

import StyledText from '../../components/ui/styled-text';
import { SPACE } from '../../constants/design-tokens';

export default function BankLogo({ bank }) {
  return (
    <View aria-hidden style={[styles.logo, { backgroundColor: bank.color }]}>
      <StyledText variant="bodyStrong" color="onHeader" allowFontScaling={false}>
        {bank.monogram}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: 40,
    height: 40,
    borderRadius: SPACE.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
