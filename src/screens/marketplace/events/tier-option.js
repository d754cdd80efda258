import { getTierAvailability } from '@tama/functions/domain/events';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import FlexBox from '../../../components/ui/flex-box';
import ListRow from '../../../components/ui/list-row';
import StyledText from '../../../components/ui/styled-text';
import ThemedIcon from '../../../components/ui/themed-icon';
import { RADIUS, SPACE } from '../../../constants/design-tokens';
import { createThemedStyles } from '../../../hooks/use-theme-tokens';
import { formatXof, localizeText } from '../../../utils/format-values';
import { describeAvailability } from './event-labels';

/** One ticket tier to choose. It is disabled when it is sold out or `isClosed`. */
export default function TierOption({ tier, isSelected, isClosed, onSelect }) {
  const styles = useStyles();
  const name = localizeText(tier.name);
  const price = formatXof(tier.priceXof);
  const availability = isClosed ? null : describeAvailability(tier);
  return (
    <ListRow
      role="radio"
      title={name}
      subtitle={availability}
      label={[name, price, availability].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      isDisabled={isClosed || getTierAvailability(tier) === 'sold_out'}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
      trailing={
        <FlexBox isRow gap="sm">
          {isSelected && <ThemedIcon icon={CircleCheck} size={18} />}
          <StyledText variant="title">{price}</StyledText>
        </FlexBox>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
}));
