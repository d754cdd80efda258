import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/design-tokens';
import ActionButton from './action-button';
import FlexBox from './flex-box';
import StyledText from './styled-text';

/** A heading with an optional link, `action`: `{ label, onPress }`. */
export default function SectionTitle({ title, action }) {
  return (
    <FlexBox isRow gap="md" style={styles.row}>
      <StyledText variant="title" role="heading" style={styles.title}>
        {title}
      </StyledText>
      {action && <ActionButton variant="link" style={styles.action} {...action} />}
    </FlexBox>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: -SPACE.xs },
  title: { flex: 1 },
  action: { marginVertical: -SPACE.md },
});
