import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../../constants/design-tokens';
import { useThemeTokens } from '../../hooks/use-theme-tokens';
import FlexBox from './flex-box';
import PressableArea from './pressable-area';
import StyledText from './styled-text';
import ThemedIcon from './themed-icon';

const TONE_ICONS = {
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

/** A message with an optional bold `title` and an optional `action`, `{ label, onPress }`. */
export default function NoticeBanner({
  tone = 'primary',
  icon = TONE_ICONS[tone],
  title,
  action,
  children,
}) {
  const { colors } = useThemeTokens();
  return (
    <FlexBox isRow gap="md" style={[styles.banner, { backgroundColor: colors[`${tone}Surface`] }]}>
      <ThemedIcon icon={icon} color={tone} size={20} />
      <StyledText variant="small" color={tone} aria-live="polite" style={styles.text}>
        {title && (
          <StyledText variant="smallStrong" color={tone}>
            {title}
          </StyledText>
        )}
        {title && children ? ' ' : null}
        {children}
      </StyledText>
      {action && (
        <PressableArea label={action.label} onPress={action.onPress} hitSlop={SPACE.lg}>
          <StyledText variant="smallStrong" color={tone} style={styles.action}>
            {action.label}
          </StyledText>
        </PressableArea>
      )}
    </FlexBox>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.md, borderRadius: RADIUS.control },
  text: { flex: 1 },
  action: { textDecorationLine: 'underline' },
});
