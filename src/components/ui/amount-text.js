import { formatInteger } from '../../utils/format-values';
import StyledText from './styled-text';

/** A large amount with a smaller currency sign. */
export default function AmountText({ amountXof, variant = 'hero', color = 'text' }) {
  return (
    <StyledText
      variant={variant}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={{ flexShrink: 1, fontVariant: ['tabular-nums'] }}
    >
      {formatInteger(amountXof)}
      <StyledText
        variant={variant === 'hero' ? 'heading' : 'title'}
        color={color === 'onHeader' ? 'onHeaderSecondary' : 'textSecondary'}
        style={{ lineHeight: undefined }}
      >
        {'\u00a0F'}
      </StyledText>
    </StyledText>
  );
}
