import { StyleSheet } from 'react-native';

import FlexBox from './flex-box';
import StyledText from './styled-text';

/** A label and its value, read as one item by a screen reader. */
export default function DetailRow({ label, value, isTotal }) {
  return (
    <FlexBox isRow gap="lg" align="baseline" accessible aria-label={`${label}: ${value}`}>
      <StyledText
        variant={isTotal ? 'bodyStrong' : 'body'}
        color={isTotal ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </StyledText>
      <StyledText variant={isTotal ? 'heading' : 'bodyStrong'} align="right" style={styles.value}>
        {value}
      </StyledText>
    </FlexBox>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});
