import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import ListRow from '../../components/ui/list-row';
import StyledText from '../../components/ui/styled-text';
import ThemedIcon from '../../components/ui/themed-icon';
import { RADIUS, SPACE } from '../../constants/design-tokens';
import { createThemedStyles } from '../../hooks/use-theme-tokens';
import { formatXof } from '../../utils/format-values';

/** A radio button for a ticket tier or an e-card denomination. `availability` is optional text. */
export default function PriceOption({
  name,
  priceXof,
  availability,
  isSelected,
  isDisabled,
  onSelect,
}) {
  const styles = useStyles();
  const price = formatXof(priceXof);
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      label={[name, price, availability].filter(Boolean).join(', ')}
      leading={
        <ThemedIcon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'primary' : 'inputBorder'}
        />
      }
      title={name}
      subtitle={availability}
      trailing={<StyledText variant="title">{price}</StyledText>}
      isDisabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    minHeight: 56,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
}));
