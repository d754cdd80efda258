import { RADIUS, SPACE } from '../constants/design-tokens';
import { createThemedStyles } from '../hooks/use-theme-tokens';
import CopyButton from './copy-button';
import FlexBox from './ui/flex-box';
import StyledText from './ui/styled-text';

/** A `code` that the user enters elsewhere. `displayText` can group it for reading. */
export default function CodePanel({ label, code, displayText = code }) {
  const styles = useStyles();
  return (
    <FlexBox align="center" gap="xs" style={styles.panel}>
      <StyledText variant="small" color="textSecondary" align="center">
        {label}
      </StyledText>
      <StyledText variant="title" align="center" selectable style={styles.code}>
        {displayText}
      </StyledText>
      <CopyButton text={code} style={styles.button} />
    </FlexBox>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primarySurface,
  },
  code: { fontVariant: ['tabular-nums'] },
  button: { marginVertical: -SPACE.md },
}));
