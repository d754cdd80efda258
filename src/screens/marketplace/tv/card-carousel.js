import { ScrollView, StyleSheet } from 'react-native';

import SectionTitle from '../../../components/ui/section-title';
import { SPACE } from '../../../constants/design-tokens';

/** A titled, scrolling row of `items` that extends to the screen's edges. It is absent if empty. */
export default function CardCarousel({ title, items, renderCard }) {
  if (items.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {items.map(renderCard)}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
});
