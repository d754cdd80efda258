import { t } from '@lingui/core/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { RADIUS } from '../../constants/design-tokens';
import { createThemedStyles } from '../../hooks/use-theme-tokens';
import FlexBox from './flex-box';
import IconButton from './icon-button';
import StyledText from './styled-text';

/** Sets the quantity of `name` from 1 to `maxValue`. With `isRemovable`, it can also go to 0. */
export default function QuantityStepper({ name, value, maxValue, isRemovable, onChange }) {
  const styles = useStyles();
  const isRemoveShown = isRemovable && value === 1;
  return (
    <FlexBox isRow style={styles.frame}>
      <IconButton
        icon={isRemoveShown ? Trash2 : Minus}
        color="primary"
        label={isRemoveShown ? t`Remove ${name}` : t`One less: ${name}`}
        isDisabled={value === 1 && !isRemovable}
        onPress={() => onChange(value - 1)}
      />
      <StyledText
        variant="title"
        align="center"
        aria-label={t`Quantity: ${value}`}
        aria-live="polite"
        style={styles.value}
      >
        {value}
      </StyledText>
      <IconButton
        icon={Plus}
        color="primary"
        label={t`One more: ${name}`}
        isDisabled={value >= maxValue}
        onPress={() => onChange(value + 1)}
      />
    </FlexBox>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  value: { minWidth: 16, fontVariant: ['tabular-nums'] },
}));
