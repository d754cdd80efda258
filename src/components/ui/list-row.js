import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/design-tokens';
import FlexBox from './flex-box';
import PressableArea from './pressable-area';
import StyledText from './styled-text';
import ThemedIcon from './themed-icon';

/** A row of a list. A row with `onPress` and no `trailing` element ends with a chevron. */
export default function ListRow({
  leading,
  title,
  titleLineCount = 2,
  subtitle,
  trailing,
  label,
  onPress,
  style,
  ...props
}) {
  const content = (
    <>
      {leading}
      <FlexBox isFlexible>
        <StyledText variant="bodyStrong" numberOfLines={titleLineCount}>
          {title}
        </StyledText>
        {subtitle ? (
          <StyledText variant="small" color="textSecondary">
            {subtitle}
          </StyledText>
        ) : null}
      </FlexBox>
      {trailing ?? (onPress && <ThemedIcon icon={ChevronRight} color="textSecondary" size={18} />)}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <PressableArea
      label={label ?? [title, subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, style]}
      {...props}
    >
      {content}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 62,
    paddingVertical: SPACE.sm,
  },
});
