import { ScrollView, View } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '../../constants/design-tokens';
import { createThemedStyles } from '../../hooks/use-theme-tokens';
import PressableArea from './pressable-area';
import StyledText from './styled-text';

/** A scrolling row of `options`, each `{ value, label }`. It extends to the edges of the screen. */
export default function ChoicePills({ options, value, onChange, justify }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.content, { justifyContent: justify }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableArea
            key={option.label}
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <StyledText variant="smallStrong" color={isSelected ? 'primary' : 'textSecondary'}>
                {option.label}
              </StyledText>
            </View>
          </PressableArea>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg, marginVertical: -6 },
  content: { flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
}));
