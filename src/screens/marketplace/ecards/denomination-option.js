import { t } from '@lingui/core/macro';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import PressableArea from '../../../components/ui/pressable-area';
import StyledText from '../../../components/ui/styled-text';
import ThemedIcon from '../../../components/ui/themed-icon';
import { BUTTON_HEIGHT, RADIUS, SPACE } from '../../../constants/design-tokens';
import { createThemedStyles } from '../../../hooks/use-theme-tokens';
import { formatXof, localizeText } from '../../../utils/format-values';

export default function DenominationOption({ denomination, isSelected, onSelect }) {
  const styles = useStyles();
  const { denominationXof, label, isAvailable } = denomination;
  const amount = formatXof(denominationXof);
  const name = label ? localizeText(label) : t`${amount} card`;
  const price = isAvailable ? amount : t`Sold out`;
  return (
    <PressableArea
      role="radio"
      aria-checked={isSelected}
      label={`${name}, ${price}`}
      isDisabled={!isAvailable}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <ThemedIcon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'primary' : 'inputBorder'}
      />
      <StyledText variant="bodyStrong" style={styles.name}>
        {name}
      </StyledText>
      <StyledText variant={isAvailable ? 'title' : 'small'}>{price}</StyledText>
    </PressableArea>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
  name: { flex: 1 },
}));
