import { View } from 'react-native';

import SoundRings from '../../components/ui/sound-rings';
import StyledText from '../../components/ui/styled-text';
import { RADIUS, SPACE } from '../../constants/design-tokens';
import { createThemedStyles, useThemeTokens } from '../../hooks/use-theme-tokens';

/** A drawing of a printed document, `children`, that highlights where its `identifier` is. */
export default function DocumentIllustration({ label, identifier, children }) {
  const styles = useStyles();
  const { colors } = useThemeTokens();
  return (
    <View aria-hidden style={styles.backdrop}>
      <SoundRings size={380} color={colors.primarySurface} />
      <View style={styles.document}>
        {children}
        <View style={styles.highlight}>
          <StyledText variant="caption" color="warning" allowFontScaling={false}>
            {label}
          </StyledText>
          <StyledText variant="title" allowFontScaling={false}>
            {identifier}
          </StyledText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xl,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  document: {
    width: 184,
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlight: {
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    borderRadius: SPACE.sm,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.warningSurface,
  },
}));
