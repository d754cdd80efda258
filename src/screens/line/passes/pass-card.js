import { t } from '@lingui/core/macro';
import { getDiscountPercent, getPassPrice, isPromotionActive } from '@tama/functions/domain/passes';

import FlexBox from '../../../components/ui/flex-box';
import PressableArea from '../../../components/ui/pressable-area';
import StatusPill from '../../../components/ui/status-pill';
import StyledText from '../../../components/ui/styled-text';
import { RADIUS, SPACE } from '../../../constants/design-tokens';
import { createThemedStyles } from '../../../hooks/use-theme-tokens';
import { formatXof, localizeText } from '../../../utils/format-values';
import { formatPromotionEnd, formatValidity, getPassExtra, getPassHeadline } from './pass-labels';

function describePromotion(pass) {
  const percent = getDiscountPercent(pass);
  const endDate = formatPromotionEnd(pass, 'dd/MM');
  return t`−${percent}% until ${endDate}`;
}

export default function PassCard({ pass, nowMs, isDisabled, onPress }) {
  const styles = useStyles();
  const promotion = isPromotionActive(pass, nowMs) ? describePromotion(pass) : null;
  const headline = getPassHeadline(pass);
  const terms = [localizeText(pass.name), formatValidity(pass), getPassExtra(pass)].filter(Boolean);
  const price = formatXof(getPassPrice(pass, nowMs));

  return (
    <PressableArea
      label={[...terms, headline, price, promotion].filter(Boolean).join(', ')}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.card, promotion && styles.promotedCard]}
    >
      <FlexBox isFlexible>
        <FlexBox isRow style={styles.headline}>
          <StyledText variant="title" style={styles.headlineText}>
            {headline}
          </StyledText>
          {promotion && <StatusPill tone="warning" label={promotion} />}
        </FlexBox>
        <StyledText variant="small" color="textSecondary">
          {terms.join(' · ')}
        </StyledText>
        {pass.description && (
          <StyledText variant="caption" color="textSecondary" style={styles.description}>
            {localizeText(pass.description)}
          </StyledText>
        )}
      </FlexBox>
      <FlexBox align="flex-end">
        {promotion && (
          <StyledText variant="caption" color="textSecondary" style={styles.regularPrice}>
            {formatXof(pass.priceXof)}
          </StyledText>
        )}
        <StyledText variant="title" color="primary">
          {price}
        </StyledText>
      </FlexBox>
    </PressableArea>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  promotedCard: { borderColor: colors.accent },
  headline: { flexWrap: 'wrap', columnGap: SPACE.sm, rowGap: 2, marginBottom: 2 },
  headlineText: { flexShrink: 1, fontSize: 20, lineHeight: 26 },
  description: { marginTop: SPACE.xs },
  regularPrice: { textDecorationLine: 'line-through' },
}));
