import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/design-tokens';
import { useThemeTokens } from '../../hooks/use-theme-tokens';
import ActionButton from './action-button';
import FlexBox from './flex-box';
import IconBadge from './icon-badge';
import SoundRings from './sound-rings';
import StyledText from './styled-text';

/** An empty, error or blocked state. `action` holds the ActionButton props of the next step. */
export default function StateMessage({
  icon,
  tone = 'primary',
  title,
  message,
  action,
  isCompact,
  children,
}) {
  const { colors } = useThemeTokens();
  const size = isCompact ? 96 : 164;
  const badgeColors = tone === 'primary' ? { background: tone, color: 'onPrimary' } : { tone };
  return (
    <FlexBox
      align="center"
      justify="center"
      gap="sm"
      style={isCompact ? styles.compact : styles.full}
    >
      <FlexBox
        align="center"
        justify="center"
        style={{ width: size, height: size, marginBottom: SPACE.sm }}
      >
        <SoundRings size={size} color={colors[`${tone}Surface`]} />
        <IconBadge icon={icon} size={size * 0.5} {...badgeColors} />
      </FlexBox>
      <StyledText variant={isCompact ? 'title' : 'heading'} align="center" role="heading">
        {title}
      </StyledText>
      {message && (
        <StyledText color="textSecondary" align="center">
          {message}
        </StyledText>
      )}
      {children}
      {action && (
        <ActionButton
          variant={isCompact ? 'secondary' : 'primary'}
          style={styles.action}
          {...action}
        />
      )}
    </FlexBox>
  );
}

const styles = StyleSheet.create({
  full: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xxl },
  compact: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.lg },
  action: { alignSelf: 'stretch', marginTop: SPACE.sm },
});
