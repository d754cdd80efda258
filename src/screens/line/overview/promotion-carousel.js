import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import FlexBox from '../../../components/ui/flex-box';
import { RADIUS, SPACE } from '../../../constants/design-tokens';
import { createThemedStyles } from '../../../hooks/use-theme-tokens';
import PromotionSlide from './promotion-slide';

/** One slide for each of the promoted `passes`. It moves only when swiped. */
export default function PromotionCarousel({ passes, onSelect }) {
  const styles = useStyles();
  const slideWidth = useWindowDimensions().width - 2 * SPACE.lg;
  const slideInterval = slideWidth + SPACE.sm;
  const [scrollIndex, setScrollIndex] = useState(0);
  if (passes.length === 0) return null;

  const activeIndex = Math.min(scrollIndex, passes.length - 1);
  return (
    <FlexBox gap="sm">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={slideInterval}
        decelerationRate="fast"
        disableIntervalMomentum
        onScroll={({ nativeEvent }) =>
          setScrollIndex(Math.round(nativeEvent.contentOffset.x / slideInterval))
        }
        scrollEventThrottle={50}
        style={styles.scroller}
        contentContainerStyle={styles.slides}
      >
        {passes.map((pass) => (
          <PromotionSlide
            key={pass.id}
            pass={pass}
            width={slideWidth}
            onPress={() => onSelect(pass)}
          />
        ))}
      </ScrollView>
      {passes.length > 1 && (
        <FlexBox isRow justify="center" gap="xs" aria-hidden style={styles.dots}>
          {passes.map(({ id }, index) => (
            <View key={id} style={[styles.dot, index === activeIndex && styles.activeDot]} />
          ))}
        </FlexBox>
      )}
    </FlexBox>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroller: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  slides: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  dots: { marginBottom: -SPACE.sm },
  dot: {
    width: 6,
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inputBorder,
    opacity: 0.5,
  },
  activeDot: { width: 18, backgroundColor: colors.primary, opacity: 1 },
}));
