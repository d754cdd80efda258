import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import PressableArea from '../../../components/ui/pressable-area';
import SoundRings from '../../../components/ui/sound-rings';
import StyledText from '../../../components/ui/styled-text';
import { RADIUS, SPACE } from '../../../constants/design-tokens';
import { PROMOTION_COLORS } from '../../../constants/line-colors';
import { formatXof, localizeText } from '../../../utils/format-values';
import { formatPromotionEnd, getPassHeadline } from '../passes/pass-labels';

export default function PromotionSlide({ pass, width, onPress }) {
  const { background, highlight, ring } = PROMOTION_COLORS[pass.category];
  const contents = getPassHeadline(pass);
  const price = formatXof(pass.promoPriceXof);
  const regularPrice = formatXof(pass.priceXof);
  const name = localizeText(pass.name);
  const endDate = formatPromotionEnd(pass, 'd MMM');
  const title = t`${contents} for ${price} instead of ${regularPrice}`;
  const subtitle = t`${name} · until ${endDate}`;

  return (
    <PressableArea
      label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={[styles.slide, { width, backgroundColor: background }]}
    >
      <SoundRings size={180} color={ring} style={styles.rings} />
      <StyledText variant="title" color="onHeader" style={styles.title}>
        {title}
      </StyledText>
      <StyledText variant="small" color="onHeader">
        {subtitle}
      </StyledText>
      <View style={[styles.callToAction, { backgroundColor: highlight }]}>
        <StyledText variant="captionStrong" style={{ color: background }}>
          {t`Get the offer`}
        </StyledText>
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  slide: {
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  rings: { top: -28, right: -56 },
  title: { maxWidth: 210 },
  callToAction: {
    marginTop: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
  },
});
